import {parseReply} from '../analysisRecord';
import {getDeadlineState} from '../deadlines/deadlineState';
import {describeTimeLeft} from '../deadlines/deadlineText';
import {selectPrimaryDeadline} from '../document/deadlineFacts';
import {buildDocumentFacts} from '../document/documentFacts';
import {joinLabels} from '../labels';
import {buildMedicineFacts} from '../medicine/medicineFacts';
import {buildParcelFacts} from '../parcel/parcelFacts';

const IDENTIFIED_CATEGORIES = ['landmark', 'nature', 'quiz'];

// Tracking numbers and scientific names read left to right in every language.
const LATIN_SCRIPT_LANGUAGE = 'en';

function describeDocument(docType, {amount, payment}, options) {
  const {translate, formatAmount} = options;
  const documentType = translate(`documentType.${docType}`);
  if (!amount) {
    return documentType;
  }
  return translate('history.row.amount', {
    context: payment.method,
    documentType,
    // A refund is negative, and its wording says so in place of the sign.
    amount: formatAmount({...amount, value: Math.abs(amount.value)}),
  });
}

function describeDeadline(deadline, {now, translate}) {
  const timeLeft = describeTimeLeft(deadline, now, translate);
  const isCountdown = !['dismissed', 'expired'].includes(deadline.state);
  return {
    state: deadline.state,
    label:
      deadline.isCalculated && isCountdown
        ? translate('history.row.calculatedDeadline', {timeLeft})
        : timeLeft,
  };
}

function listComparisonWarnings(needsComparison, medium, translate) {
  return needsComparison
    ? [translate('verification.unverified', {context: medium})]
    : [];
}

function buildDocumentRow(analysis, {docType}, options) {
  const {now, translate, language} = options;
  const facts = buildDocumentFacts(analysis);
  // The stored state can be out of date, so the clock selects the deadline.
  const deadline = selectPrimaryDeadline(
    facts.deadlines.map(entry => ({
      ...entry,
      state: getDeadlineState(entry, now),
    })),
  );
  const needsComparison = facts.needsComparison || deadline?.needsComparison;
  return {
    subtitle: describeDocument(docType, facts, options),
    subtitleLanguage: language,
    deadline: deadline && describeDeadline(deadline, options),
    warnings: [
      ...(facts.warnings.length > 0
        ? [translate('history.row.hasWarning')]
        : []),
      ...listComparisonWarnings(needsComparison, 'page', translate),
    ],
  };
}

function buildCategoryRow(analysis, details, options) {
  const {translate} = options;
  switch (details.category) {
    case 'document':
      return buildDocumentRow(analysis, details, options);
    case 'parcel': {
      const {trackingNumber, needsComparison} = buildParcelFacts(analysis);
      return {
        subtitle: trackingNumber,
        subtitleLanguage: LATIN_SCRIPT_LANGUAGE,
        warnings: listComparisonWarnings(needsComparison, 'label', translate),
      };
    }
    case 'medicine': {
      const {use, needsComparison} = buildMedicineFacts(analysis);
      return {
        subtitle: use,
        warnings: listComparisonWarnings(needsComparison, 'package', translate),
      };
    }
    case 'landmark':
      return {
        subtitle: joinLabels(
          [details.location, details.constructionPeriod],
          translate,
        ),
      };
    case 'wine':
      return {
        subtitle: joinLabels([details.name, details.vintage], translate),
      };
    case 'quiz':
      return {subtitle: details.answer};
    case 'nature':
      return {
        subtitle: details.scientificName,
        subtitleLanguage: LATIN_SCRIPT_LANGUAGE,
      };
    default:
      return {subtitle: analysis.summary};
  }
}

/**
 * Returns what a History row shows below its title: `{subtitle, subtitleLanguage,
 * deadline: {state, label} | null, warnings}`. `options` is `{now, translate,
 * formatAmount, language}`, in the interface's language.
 */
export function buildRowFacts(analysis, options) {
  const {details, confidence} = parseReply(analysis);
  const isUncertain =
    confidence === 'uncertain' &&
    IDENTIFIED_CATEGORIES.includes(details.category);
  return {
    subtitleLanguage: analysis.language,
    deadline: null,
    warnings: isUncertain ? [options.translate('history.row.uncertain')] : [],
    ...buildCategoryRow(analysis, details, options),
  };
}
