import {checkIdentifier, isVerified} from '../verification';
import {
  MAX_TRACKING_NUMBER_LENGTH,
  parseTrackingNumber,
} from './trackingNumber';

// One in seven phone or customer numbers passes a check digit by chance.
const OTHER_NUMBER =
  /\b(?:tel|telefon|telephone|phone|fax|postnummer)\b[\d .:+()/-]*/g;

/** Returns each concatenation of consecutive character groups in a normalized `line`. */
function listCandidates(line) {
  const groups = line.replace(OTHER_NUMBER, ' ').match(/[a-z\d]+/g) ?? [];
  return groups.flatMap((_, startIndex) => {
    const candidates = [];
    let candidate = '';
    for (let index = startIndex; index < groups.length; index++) {
      candidate += groups[index];
      if (candidate.length > MAX_TRACKING_NUMBER_LENGTH) {
        break;
      }
      candidates.push(candidate);
    }
    return candidates;
  });
}

/** Returns the distinct whole numbers in `pageText` whose check digit is valid for `carrier`. */
export function findTrackingNumbers(carrier, pageText) {
  const trackingNumbers = pageText.lines
    .flatMap(listCandidates)
    .map(candidate => parseTrackingNumber(carrier, candidate))
    .filter(parsed => parsed?.checkDigitStatus === 'valid')
    .map(parsed => parsed.trackingNumber);
  return [...new Set(trackingNumbers)].filter(trackingNumber =>
    isVerified(checkIdentifier(trackingNumber, pageText)),
  );
}
