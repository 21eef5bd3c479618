import {isVerified, UNVERIFIED} from '../verification';

// Wording derived from `buildDocumentFacts`, shared by Result and its text outputs.

/** With a warning, the app reports a demand and does not tell the user to pay it. */
function getPaymentKey({payment, warnings}) {
  if (payment.method !== 'transfer') {
    return payment.method;
  }
  if (!payment.isTransferDue) {
    return 'not_stated';
  }
  return warnings.length > 0 ? 'demanded' : 'transfer';
}

export function describeAmountHeading(facts, translate) {
  return translate(`payment.heading.${getPaymentKey(facts)}`);
}

/** Formats `facts.amount`. A refund has no minus sign: its heading gives the direction. */
export function describeMainAmount({amount}, {formatAmount}) {
  return formatAmount({...amount, value: Math.abs(amount.value)});
}

/** Null when the document does not say how to pay. */
export function describePaymentInstruction(facts, translate) {
  const key = getPaymentKey(facts);
  return key === 'not_stated' ? null : translate(`payment.instruction.${key}`);
}

/**
 * Returns the IBAN and reference to show, each as
 * `{type, label, text, value, error, isCopyable, verification}`.
 */
export function describePaymentDetails({payment}, translate) {
  const {iban, reference, isTransferDue, method} = payment;
  const details = [];
  // Beside a direct debit or a paid invoice, an IBAN invites a second payment.
  if (iban && (isTransferDue || method === 'not_stated')) {
    // "Found on the page" beside an invalid IBAN would read as approval.
    const isMarkMisleading = !iban.isValid && isVerified(iban.verification);
    details.push({
      ...iban,
      type: 'iban',
      label: translate('payment.iban'),
      text: iban.formatted,
      error: iban.isValid ? null : translate('payment.invalidIban'),
      verification: isMarkMisleading ? UNVERIFIED : iban.verification,
    });
  }
  if (reference) {
    details.push({
      ...reference,
      type: 'reference',
      label: translate('payment.reference'),
      text: reference.value,
      error: null,
    });
  }
  return details;
}

/** Takes an element of `facts.warnings`. A `model_warning` is in the result's language. */
export function describeWarning(warning, translate) {
  switch (warning.code) {
    case 'invalid_iban':
      return translate('documentResult.invalidIban');
    case 'missing_pages':
      return translate('documentResult.missingPages', {
        count: warning.printedPageCount,
        pageCount: warning.pageCount,
      });
    default:
      return warning.text;
  }
}

/** Returns the cautions that accompany `suggestedReply`. */
export function describeReplyNotes(suggestedReply, facts, translate) {
  return [
    facts.hasUnverifiedReplyValue && translate('suggestedReply.unverified'),
    suggestedReply.isObjection && translate('suggestedReply.objection'),
  ].filter(Boolean);
}

/** Returns the label of one version of the reply. `version` is `toSend` or `toRead`. */
export function describeReplyVersion(version, language, translate) {
  return translate(`suggestedReply.${version}`, {
    language: translate([`languageName.${language}`, 'languageName.unknown']),
  });
}
