import moment from 'moment';
import {buildDocumentFacts} from '../../includes/domain/document/documentFacts';
import {buildParcelFacts} from '../../includes/domain/parcel/parcelFacts';

// Entries of this category test file handling and have no expected category.
const FORMATS_CATEGORY = 'formats';

function buildScore(field, {expected, actual, isExact, verification}) {
  return {
    field,
    outcome: isExact ? 'exact' : 'wrong',
    expected,
    actual,
    isVerified: verification?.status === 'verified',
  };
}

/** `expected.amount` is the payable amount; `expected.amounts` are unsigned candidates for it. */
function scoreAmount(expected, amount) {
  const actual = amount?.value;
  const verification = amount?.verification;
  if (expected.amount !== undefined) {
    const isExact =
      actual === expected.amount &&
      (!expected.currency || amount.currency === expected.currency);
    return [
      buildScore('amount', {
        expected: expected.amount,
        actual,
        isExact,
        verification,
      }),
    ];
  }
  if (expected.amounts?.length > 0) {
    const isExact = expected.amounts.includes(Math.abs(actual));
    return [
      buildScore('amount', {
        expected: expected.amounts.join(' or '),
        actual,
        isExact,
        verification,
      }),
    ];
  }
  return [];
}

function scoreTrackingNumber(expected, parcel) {
  if (!expected.trackingNumber) {
    return [];
  }
  const actual = parcel?.trackingNumber;
  // A DPD number is the same with and without its check character.
  const comparable =
    parcel?.carrier === 'dpd'
      ? actual?.slice(0, expected.trackingNumber.length)
      : actual;
  const isExact =
    comparable === expected.trackingNumber &&
    parcel.carrier === expected.carrier;
  return [
    buildScore('trackingNumber', {
      expected: expected.trackingNumber,
      actual,
      isExact,
      verification: parcel?.verification,
    }),
  ];
}

function getDeadlineOutcome(expected, actual) {
  if (!actual) {
    return 'missing';
  }
  if (actual === expected) {
    return 'exact';
  }
  return actual < expected ? 'early' : 'late';
}

/** Compares each expected date with the nearest deadline that is not another expected date. */
function scoreDeadlines(expected, deadlines = []) {
  const expectedDates = (expected.deadlines ?? [expected])
    .map(({dueDate}) => dueDate)
    .filter(Boolean);
  return expectedDates.map(expectedDate => {
    const getDistance = ({dueDate}) =>
      Math.abs(moment(dueDate).diff(expectedDate));
    const [nearest] = deadlines
      .filter(
        ({dueDate}) =>
          dueDate === expectedDate ||
          (dueDate && !expectedDates.includes(dueDate)),
      )
      .sort((first, second) => getDistance(first) - getDistance(second));
    return {
      ...buildScore('deadline', {
        expected: expectedDate,
        actual: nearest?.dueDate,
        verification: nearest?.verification,
      }),
      outcome: getDeadlineOutcome(expectedDate, nearest?.dueDate),
    };
  });
}

/** Returns one `{field, outcome, expected, actual, isVerified}` per label of a manifest entry. */
export function scoreAnalysis(analysis, {category, expected = {}}) {
  const documentFacts = buildDocumentFacts(analysis);
  const categoryScore = buildScore('category', {
    expected: category,
    actual: analysis.category,
    isExact: analysis.category === category,
  });
  return [
    ...(category === FORMATS_CATEGORY ? [] : [categoryScore]),
    ...scoreAmount(expected, documentFacts?.amount),
    ...scoreTrackingNumber(expected, buildParcelFacts(analysis)),
    ...scoreDeadlines(expected, documentFacts?.deadlines),
  ];
}
