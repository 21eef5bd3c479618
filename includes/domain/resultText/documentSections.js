import {buildDocumentFacts} from '../document/documentFacts';
import {
  describeAmountHeading,
  describeMainAmount,
  describePaymentDetails,
  describePaymentInstruction,
  describeReplyNotes,
  describeReplyVersion,
  describeWarning,
} from '../document/documentText';
import {getLanguageCode} from '../languages';
import {
  buildField,
  buildList,
  buildNotice,
  buildParagraph,
  buildQuote,
  buildSection,
} from './blocks';
import {buildVerificationNotice, describeComparison} from './cautions';
import {buildDeadlineSection} from './deadlineSection';

function buildWarningSection(facts, {translate}) {
  return buildSection(null, [
    buildNotice(
      'danger',
      facts.warnings.map(warning => describeWarning(warning, translate)),
      translate('documentResult.warningsTitle'),
    ),
    buildVerificationNotice(facts, translate),
  ]);
}

function buildAmountSection(facts, {translate, formatters}) {
  const {amount, payment} = facts;
  return buildSection(null, [
    amount &&
      buildField({
        label: describeAmountHeading(facts, translate),
        value: describeMainAmount(facts, formatters),
        variant: 'figure',
        notes: [amount.label],
        warnings: [describeComparison(amount.verification, 'page', translate)],
      }),
    !payment.isTransferDue &&
      buildNotice('primary', [describePaymentInstruction(facts, translate)]),
  ]);
}

function buildPaymentSection(facts, {translate}) {
  const fields = describePaymentDetails(facts, translate).map(
    ({label, text, error, verification}) =>
      buildField({
        label,
        value: text,
        variant: 'identifier',
        warnings: [error, describeComparison(verification, 'page', translate)],
      }),
  );
  if (!facts.payment.isTransferDue) {
    return buildSection(translate('payment.detailsTitle'), fields);
  }
  return buildSection(translate('payment.transferTitle'), [
    buildParagraph(describePaymentInstruction(facts, translate)),
    ...fields,
  ]);
}

function buildReplySection(facts, {analysis, reply, translate}) {
  const {suggestedReply, documentLanguage} = reply.details;
  if (!suggestedReply) {
    return null;
  }
  const {purpose, isOptional, text, translation} = suggestedReply;

  function buildVersion(version, versionText, language) {
    const label = describeReplyVersion(version, language, translate);
    return buildQuote({label, text: versionText, language});
  }

  return buildSection(translate('suggestedReply.title'), [
    isOptional &&
      buildParagraph(translate('suggestedReply.optional'), 'caption'),
    buildParagraph(purpose),
    buildNotice(
      'warning',
      describeReplyNotes(suggestedReply, facts, translate),
    ),
    buildVersion('toSend', text, getLanguageCode(documentLanguage)),
    buildVersion('toRead', translation, analysis.language),
  ]);
}

function buildOtherAmountSection({otherAmounts}, {translate, formatters}) {
  return buildSection(
    translate('payment.otherAmounts'),
    otherAmounts.map(amount =>
      buildField({
        label: amount.label,
        value: formatters.formatAmount(amount),
        warnings: [describeComparison(amount.verification, 'page', translate)],
      }),
    ),
  );
}

export function buildDocumentSections(context) {
  const {analysis, reply, now, translate, formatters} = context;
  const {actionSteps, keyPoints} = reply.details;
  const facts = buildDocumentFacts(analysis, now);
  return [
    buildWarningSection(facts, context),
    buildAmountSection(facts, context),
    buildDeadlineSection(facts.deadlines, context),
    buildSection(translate('documentResult.actionSteps'), [
      buildList(actionSteps, formatters.formatNumber),
    ]),
    buildPaymentSection(facts, context),
    buildReplySection(facts, context),
    buildSection(translate('documentResult.keyPoints'), [buildList(keyPoints)]),
    buildOtherAmountSection(facts, context),
  ];
}
