import {customAlphabet} from 'nanoid/non-secure';

/** The id also names the record's PDF, so it has only digits and lowercase letters. */
export const createAnalysisId = customAlphabet(
  '0123456789abcdefghijklmnopqrstuvwxyz',
  16,
);
