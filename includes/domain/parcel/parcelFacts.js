import {parseReply} from '../analysisRecord';
import {checkIdentifier, getPageText} from '../verification';
import {buildTrackingUrl} from './carriers';
import {findTrackingNumbers} from './findTrackingNumbers';
import {parseTrackingNumber} from './trackingNumber';

const MISSING_NUMBER = {
  trackingNumber: null,
  checkDigitStatus: 'unknown',
  trackingUrl: null,
  verification: null,
};

/**
 * Derives what Result, History, copy, share and export show about a parcel.
 * Returns null for any other category.
 *
 * {
 *   carrier,
 *   trackingNumber,           // normalized; null when missing or outside 8–35 characters
 *   checkDigitStatus,         // 'valid' | 'invalid' | 'unknown'
 *   trackingUrl,              // null without a number or for an unknown carrier
 *   verification,             // null without a number
 *   alternative,              // the four fields above for the label's only valid
 *                             // number when `checkDigitStatus` is 'invalid'; else null
 *   isVerificationAvailable,
 *   needsComparison,
 * }
 */
export function buildParcelFacts(analysis) {
  if (analysis.category !== 'parcel') {
    return null;
  }
  const {details} = parseReply(analysis);
  const {carrier} = details;
  const pageText = getPageText(analysis, details);

  function buildNumberFacts(text) {
    const parsed = parseTrackingNumber(carrier, text);
    if (!parsed) {
      return MISSING_NUMBER;
    }
    const {trackingNumber} = parsed;
    return {
      ...parsed,
      trackingUrl: buildTrackingUrl(carrier, trackingNumber, analysis.language),
      verification: checkIdentifier(trackingNumber, pageText),
    };
  }

  const numberFacts = buildNumberFacts(details.trackingNumber);
  const isInvalid = numberFacts.checkDigitStatus === 'invalid';
  const validNumbers =
    isInvalid && pageText ? findTrackingNumbers(carrier, pageText) : [];

  return {
    carrier,
    ...numberFacts,
    alternative:
      validNumbers.length === 1 ? buildNumberFacts(validNumbers[0]) : null,
    isVerificationAvailable: pageText !== null,
    needsComparison:
      isInvalid || numberFacts.verification?.status === 'unverified',
  };
}
