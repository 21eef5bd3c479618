import {parseReply} from '../analysisRecord';
import {computeInitialDueDate} from './initialDueDate';

/**
 * Returns the changes `{receiptDate, dueDate, isDateEdited}` to store on a
 * deadline after the user enters `receiptDate`. Null restores the initial date.
 */
export function computeReceiptDateChanges(analysis, deadlineId, receiptDate) {
  const index = analysis.deadlines.findIndex(({id}) => id === deadlineId);
  if (index < 0) {
    throw new Error(
      `deadlineId "${deadlineId}" is not in analysis "${analysis.id}"`,
    );
  }
  const {details} = parseReply(analysis);
  const rule = {...details.deadlines[index], receiptDate};
  return {
    receiptDate,
    dueDate: computeInitialDueDate(rule, details, analysis.fullText),
    isDateEdited: false,
  };
}
