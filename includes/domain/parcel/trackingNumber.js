import {normalizeDigits} from '../digits';
import {
  computeMod10,
  computeMod3736,
  computeMod7,
  computeS10,
  computeUpsMod10,
} from './checkDigits';

const MIN_TRACKING_NUMBER_LENGTH = 8;
export const MAX_TRACKING_NUMBER_LENGTH = 35;

// A pattern captures the payload and its check character. Formats overlap
// between carriers, so a format never identifies the carrier.
const CHECKED_FORMATS_BY_CARRIER = {
  dhl: [
    {
      pattern: /^(\d{19})(\d)$/,
      computeCheck: payload => computeMod10(payload, [3, 1]),
    },
    {
      pattern: /^(\d{11})(\d)$/,
      computeCheck: payload => computeMod10(payload, [4, 9]),
    },
    {pattern: /^(\d{9})(\d)$/, computeCheck: computeMod7},
    {pattern: /^[A-Z]{2}(\d{8})(\d)[A-Z]{2}$/, computeCheck: computeS10},
  ],
  dpd: [{pattern: /^(\d{14}|\d{27})(.)$/, computeCheck: computeMod3736}],
  gls: [
    {
      pattern: /^(\d{11})(\d)$/,
      computeCheck: payload => computeMod10(payload, [3, 1], 1),
    },
  ],
  hermes: [
    {
      pattern: /^(\d{13})(\d)$/,
      computeCheck: payload => computeMod10(payload, [3, 1]),
    },
  ],
  ups: [
    {pattern: /^1Z(.{15})(.)$/, computeCheck: computeUpsMod10},
    {pattern: /^[AHJKTV](\d{9})(\d)$/, computeCheck: computeUpsMod10},
  ],
};

const UPS_GROUPS = /^(1Z)(.{3})(.{3})(.{2})(.{4})(.{4})$/;

function getCheckDigitStatus(carrier, trackingNumber) {
  const format = CHECKED_FORMATS_BY_CARRIER[carrier]?.find(({pattern}) =>
    pattern.test(trackingNumber),
  );
  if (!format) {
    return 'unknown';
  }
  const [, payload, checkCharacter] = format.pattern.exec(trackingNumber);
  return format.computeCheck(payload) === checkCharacter ? 'valid' : 'invalid';
}

/**
 * Normalizes `text` to A–Z and 0–9. Returns `{trackingNumber, checkDigitStatus}`
 * with `valid`, `invalid` or `unknown`, or null outside 8–35 characters.
 */
export function parseTrackingNumber(carrier, text) {
  const trackingNumber = normalizeDigits((text ?? '').normalize('NFKC'))
    .replace(/[^A-Za-z0-9]/g, '')
    .toUpperCase();
  if (
    trackingNumber.length < MIN_TRACKING_NUMBER_LENGTH ||
    trackingNumber.length > MAX_TRACKING_NUMBER_LENGTH
  ) {
    return null;
  }
  return {
    trackingNumber,
    checkDigitStatus: getCheckDigitStatus(carrier, trackingNumber),
  };
}

/** Groups the characters for display: as UPS prints them, otherwise in fours. */
export function formatTrackingNumber(trackingNumber) {
  const groups =
    UPS_GROUPS.exec(trackingNumber)?.slice(1) ??
    trackingNumber.match(/.{1,4}/g);
  return groups.join(' ');
}
