import {friendlyFormatIBAN, isValidIBAN} from 'ibantools';
import {normalizeDigits} from '../digits';
import {checkIdentifier} from '../verification';

function buildIban(printedIban, isTransferDue, pageText) {
  // ibantools' own normalizer keeps no-break spaces.
  const value = normalizeDigits(printedIban ?? '')
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '')
    .replace(/^IBAN/, '');
  if (value === '') {
    return null;
  }
  const isValid = isValidIBAN(value);
  return {
    value,
    formatted: friendlyFormatIBAN(value),
    isValid,
    isCopyable: isTransferDue && isValid,
    verification: checkIdentifier(value, pageText),
  };
}

function buildReference(printedReference, isTransferDue, pageText) {
  const value = printedReference?.trim();
  if (!value) {
    return null;
  }
  return {
    value,
    isCopyable: isTransferDue,
    verification: checkIdentifier(value, pageText),
  };
}

/** Returns the `payment` of `buildDocumentFacts`. */
export function buildPaymentFacts(
  {amount, paymentMethod, iban, reference},
  pageText,
) {
  // A negative amount is a refund even when the sender pays it by transfer.
  const method = amount?.value < 0 ? 'refund' : paymentMethod;
  const isTransferDue = method === 'transfer' && amount?.value !== 0;
  return {
    method,
    isTransferDue,
    iban: buildIban(iban, isTransferDue, pageText),
    reference: buildReference(reference, isTransferDue, pageText),
  };
}
