import {buildPageText} from '../verification/pageText';
import {computeDueDate} from './dueDate';
import {resolveReferenceDate} from './referenceDate';

/** Returns the due date (`YYYY-MM-DD` or null) that a new record stores for `rule`. */
export function computeInitialDueDate(rule, details, fullText) {
  const {referenceDate} = resolveReferenceDate(
    rule,
    details,
    buildPageText(fullText),
  );
  return computeDueDate({...rule, referenceDate}, details).dueDate;
}
