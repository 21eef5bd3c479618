import {
  buildPageText,
  checkAmount,
  checkDate,
  isVerified,
} from '../verification';
import {getDecimalCount} from '../verification/currencies';
import {findAmounts} from '../verification/findAmounts';
import {findDates} from '../verification/findDates';
import {normalizeText} from '../verification/normalizeText';

function hasUnverifiedAmount(replyText, amounts, pageText) {
  const unverifiedValues = amounts
    .filter(({verification}) => !isVerified(verification))
    .map(({value}) => Math.abs(value));
  const documentCurrency = amounts[0]?.currency;
  const isPrinted = ({value, currencies: [codes]}, quote) => {
    const currency = codes.includes(documentCurrency)
      ? documentCurrency
      : codes[0];
    // A negative value matches either sign: a reply names a credit without its minus.
    return isVerified(checkAmount({value: -value, currency, quote}, pageText));
  };
  return replyText.lines.some(line =>
    findAmounts(line, getDecimalCount(documentCurrency)).some(
      quoted =>
        unverifiedValues.includes(quoted.value) ||
        (quoted.currencies.length > 0 && !isPrinted(quoted, line)),
    ),
  );
}

function hasUnverifiedDate(replyText, deadlines, pageText) {
  return findDates(replyText.text).some(({text, readings}) => {
    const deadline = deadlines.find(({dueDate}) => readings.includes(dueDate));
    return deadline
      ? deadline.needsComparison
      : !readings.some(date =>
          isVerified(checkDate({date, quote: text}, pageText)),
        );
  });
}

function hasUnverifiedIdentifier(replyText, {iban, reference}) {
  const compactReply = replyText.text.replace(/\s/g, '');
  return [iban, reference].some(
    identifier =>
      identifier !== null &&
      !isVerified(identifier.verification) &&
      compactReply.includes(normalizeText(identifier.value).replace(/\s/g, '')),
  );
}

/**
 * True when `suggestedReply` quotes an unverified amount, due date, IBAN or
 * reference, or names an amount or date of its own that the page does not print.
 */
export function hasUnverifiedReplyValue(
  suggestedReply,
  {amounts, deadlines, payment},
  pageText,
) {
  const replyText = buildPageText(suggestedReply?.text);
  if (!replyText || !pageText) {
    return false;
  }
  return (
    hasUnverifiedIdentifier(replyText, payment) ||
    hasUnverifiedAmount(replyText, amounts, pageText) ||
    hasUnverifiedDate(replyText, deadlines, pageText)
  );
}
