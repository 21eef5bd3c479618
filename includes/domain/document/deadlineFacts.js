import {getDeadlineState} from '../deadlines/deadlineState';
import {computeDueDate} from '../deadlines/dueDate';
import {resolveReferenceDate} from '../deadlines/referenceDate';
import {
  buildPageText,
  checkDate,
  checkPeriod,
  checkTime,
  isVerified,
  UNAVAILABLE,
  UNVERIFIED,
} from '../verification';
import {findQuotedDates} from '../verification/dates';

/** True when a `due_date` rule also holds a period before that date, or quotes another date. */
function isContradictory({
  calculationBasis,
  periodCount,
  quote,
  referenceDate,
}) {
  if (calculationBasis !== 'due_date') {
    return false;
  }
  const quotedDates = findQuotedDates(quote).flatMap(({readings}) => readings);
  return (
    periodCount < 0 ||
    (quotedDates.length > 0 && !quotedDates.includes(referenceDate))
  );
}

function checkReferenceDate(rule, pageText) {
  if (!pageText) {
    return UNAVAILABLE;
  }
  // The mark stands beside date and time, so it has to hold for both.
  if (
    rule.ambiguousDates ||
    isContradictory(rule) ||
    (rule.time && !isVerified(checkTime(rule.time, pageText)))
  ) {
    return UNVERIFIED;
  }
  return checkDate(
    {date: rule.referenceDate, quote: rule.dateQuote?.trim() || rule.quote},
    pageText,
  );
}

function checkInputs(rule, {receiptDate}, pageText) {
  return {
    // A receipt date comes from the user and replaces the printed date.
    referenceDate: receiptDate ? null : checkReferenceDate(rule, pageText),
    period: checkPeriod(rule, pageText),
  };
}

function mergeDeadline(deadline, rule, details, pageText) {
  const {dueDate, receiptDate, isDateEdited} = deadline;
  const computed = computeDueDate({...rule, receiptDate}, details);
  const isFromRule =
    dueDate !== null && !isDateEdited && dueDate === computed.dueDate;
  const isCalculated = isFromRule && computed.calculationSteps.length > 0;
  const isPrinted = isFromRule && !isCalculated;

  const defaultVerification = pageText ? UNVERIFIED : UNAVAILABLE;
  const verification = isPrinted
    ? checkReferenceDate(rule, pageText)
    : defaultVerification;
  const inputVerifications = isCalculated
    ? checkInputs(rule, deadline, pageText)
    : null;
  const areInputsVerified =
    isCalculated &&
    Object.values(inputVerifications).filter(Boolean).every(isVerified);

  return {
    ...rule,
    ...deadline,
    ruleDueDate: computed.dueDate,
    isCalculated,
    calculationSteps: isCalculated ? computed.calculationSteps : [],
    ambiguousDates: isFromRule && !receiptDate ? rule.ambiguousDates : null,
    canEnterReceiptDate: rule.calculationBasis === 'receipt_date',
    verification,
    inputVerifications,
    areInputsVerified,
    needsComparison:
      verification.status === 'unverified' &&
      dueDate !== null &&
      !isDateEdited &&
      !areInputsVerified,
  };
}

/** Returns the `deadlines` of `buildDocumentFacts`, in stored order. */
export function buildDeadlineFacts(analysis, details, pageText, now) {
  // The stored date was resolved against `fullText` even where that verifies nothing.
  const resolutionText = pageText ?? buildPageText(analysis.fullText);
  return analysis.deadlines.map((deadline, index) => {
    const rule = details.deadlines[index];
    const resolvedRule = {
      ...rule,
      ...resolveReferenceDate(rule, details, resolutionText),
    };
    const state = now ? getDeadlineState(deadline, now) : deadline.state;
    return mergeDeadline({...deadline, state}, resolvedRule, details, pageText);
  });
}

/**
 * Returns the earliest open deadline with a date; failing that the latest expired
 * one, an open one without a date, or a dismissed one. Null without deadlines.
 */
export function selectPrimaryDeadline(deadlines) {
  const pending = deadlines.filter(({state}) => state !== 'dismissed');
  const dated = pending
    .filter(({dueDate}) => dueDate !== null)
    .sort(
      (first, second) => Date.parse(first.dueDate) - Date.parse(second.dueDate),
    );
  return (
    dated.find(({state}) => state !== 'expired') ??
    dated.at(-1) ??
    pending[0] ??
    deadlines[0] ??
    null
  );
}
