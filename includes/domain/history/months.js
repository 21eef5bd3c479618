import {RESULT_CATEGORIES} from '@klarvo/contract';
import moment from 'moment';
import {findPartitionIndex} from './binarySearch';

// `analyses` is newest first throughout, so a month is one contiguous range.

/** Returns the month of a Date or timestamp as its first local day, `YYYY-MM-01`. */
export function getMonth(date) {
  return moment(date).format('YYYY-MM-01');
}

/** Returns UTC timestamps that compare with `createdAt`; `end` is exclusive. */
export function getMonthRange(month) {
  return {
    start: moment(month).toISOString(),
    end: moment(month).add(1, 'month').startOf('month').toISOString(),
  };
}

function findFirstIndexBefore(analyses, timestamp) {
  return findPartitionIndex(analyses, ({createdAt}) => createdAt >= timestamp);
}

function selectMonth(analyses, month) {
  const {start, end} = getMonthRange(month);
  return analyses.slice(
    findFirstIndexBefore(analyses, end),
    findFirstIndexBefore(analyses, start),
  );
}

/** Returns the months that have an analysis, newest first. */
export function listMonths(analyses) {
  const months = [];
  let index = 0;
  while (index < analyses.length) {
    const month = getMonth(analyses[index].createdAt);
    months.push(month);
    index = findFirstIndexBefore(analyses, getMonthRange(month).start);
  }
  return months;
}

/** Returns `[{category, count}]`; `unknown` is included only when it has a count. */
export function countByCategory(analyses, month) {
  const counts = {};
  for (const {category} of selectMonth(analyses, month)) {
    counts[category] = (counts[category] ?? 0) + 1;
  }
  return RESULT_CATEGORIES.map(category => ({
    category,
    count: counts[category] ?? 0,
  })).filter(({category, count}) => category !== 'unknown' || count > 0);
}
