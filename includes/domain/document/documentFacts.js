import {parseReply} from '../analysisRecord';
import {checkAmount, getPageText} from '../verification';
import {buildDeadlineFacts, selectPrimaryDeadline} from './deadlineFacts';
import {buildPaymentFacts} from './paymentFacts';
import {hasUnverifiedReplyValue} from './replyValues';

/** A refund is negative, also when the model reports it without its sign. */
function getSignedAmount({amount, paymentMethod}) {
  return paymentMethod === 'refund' && amount.value > 0
    ? {...amount, value: -amount.value}
    : amount;
}

function buildWarnings({pageCount}, details, {iban}) {
  const {printedPageCount} = details;
  const warnings = details.warnings
    .filter(text => text.trim() !== '')
    .map(text => ({code: 'model_warning', text}));
  if (iban && !iban.isValid) {
    warnings.push({code: 'invalid_iban'});
  }
  if (printedPageCount > pageCount) {
    warnings.push({code: 'missing_pages', pageCount, printedPageCount});
  }
  return warnings;
}

/**
 * Derives what Result, History, copy, share and export show about a document.
 * Returns null for any other category. Dates are `YYYY-MM-DD`. A `verification`
 * is `{status: 'verified' | 'unverified' | 'unavailable', excerpt}`. Deadline
 * states are those at the Date `now`, or the stored ones when it is omitted.
 *
 * {
 *   isVerificationAvailable,  // false: one note replaces the per-value marks
 *   amount: {label, value, currency, quote, verification} | null,
 *   otherAmounts: [same shape as amount],
 *   payment: {
 *     method,                 // `paymentMethod`; `refund` for a negative amount
 *     isTransferDue,
 *     iban: {value, formatted, isValid, isCopyable, verification} | null,
 *     reference: {value, isCopyable, verification} | null,
 *   },
 *   deadlines: [{
 *     ...rule,                // deadlineType, quote, time, calculationBasis, ...
 *     ...storedDeadline,      // id, label, dueDate, state, receiptDate, ...
 *     ruleDueDate,            // the date before any edit by the user, or null
 *     isCalculated,
 *     calculationSteps,       // see `computeDueDate`; empty unless calculated
 *     ambiguousDates,         // [earlier, later] readings of the printed date, or null
 *     canEnterReceiptDate,
 *     verification,           // never `verified` when calculated or edited
 *     inputVerifications,     // {referenceDate, period} when calculated, else null;
 *                             // `referenceDate` is null after a receipt date is entered
 *     areInputsVerified,
 *     needsComparison,        // show "Please compare with the page"
 *   }],
 *   primaryDeadline,          // an element of `deadlines`, or null
 *   warnings: [
 *     {code: 'model_warning', text} | {code: 'invalid_iban'} |
 *     {code: 'missing_pages', pageCount, printedPageCount}
 *   ],
 *   hasUnverifiedReplyValue,  // the suggested reply needs the comparison warning
 *   needsComparison,          // the amount or primary deadline needs it (History row)
 * }
 */
export function buildDocumentFacts(analysis, now) {
  if (analysis.category !== 'document') {
    return null;
  }
  const {details} = parseReply(analysis);
  const pageText = getPageText(analysis, details);
  const addVerification = entry => ({
    ...entry,
    verification: checkAmount(entry, pageText),
  });

  const amount = details.amount && addVerification(getSignedAmount(details));
  const otherAmounts = details.otherAmounts.map(addVerification);
  const amounts = [amount, ...otherAmounts].filter(Boolean);
  const payment = buildPaymentFacts(details, pageText);
  const deadlines = buildDeadlineFacts(analysis, details, pageText, now);
  const primaryDeadline = selectPrimaryDeadline(deadlines);

  return {
    isVerificationAvailable: pageText !== null,
    amount,
    otherAmounts,
    payment,
    deadlines,
    primaryDeadline,
    warnings: buildWarnings(analysis, details, payment),
    hasUnverifiedReplyValue: hasUnverifiedReplyValue(
      details.suggestedReply,
      {amounts, deadlines, payment},
      pageText,
    ),
    needsComparison:
      amount?.verification.status === 'unverified' ||
      Boolean(primaryDeadline?.needsComparison),
  };
}
