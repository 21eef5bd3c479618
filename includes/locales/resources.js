import capture from './en/capture.json';
import categories from './en/categories.json';
import common from './en/common.json';
import documents from './en/documents.json';
import history from './en/history.json';
import output from './en/output.json';
import settings from './en/settings.json';

export const RESOURCES = {
  en: {
    translation: {
      ...common,
      ...capture,
      ...categories,
      ...documents,
      ...history,
      ...output,
      ...settings,
    },
  },
};
