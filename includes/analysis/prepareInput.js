import {MAX_PAGE_TEXT_LENGTH} from '@klarvo/contract';
import {runWithTimeout} from './cancellation';
import {readSource} from './readSource';

const PREPARATION_TIMEOUT_MS = 60000;

function truncatePageTexts(pages) {
  return {
    pages: pages.map(page => ({
      ...page,
      text: page.text.slice(0, MAX_PAGE_TEXT_LENGTH),
    })),
    isTextTruncated: pages.some(({text}) => text.length > MAX_PAGE_TEXT_LENGTH),
  };
}

/** Reads `source` into memory and deletes its temporary file, whatever the outcome. */
export async function prepareInput(source, {services, language, signal}) {
  try {
    const content = await runWithTimeout(
      taskSignal =>
        readSource(source, {services, language, signal: taskSignal}),
      {
        signal,
        timeoutMs: PREPARATION_TIMEOUT_MS,
        timeoutCode: 'preparation_timeout',
      },
    );
    return {pdfPath: null, ...content, ...truncatePageTexts(content.pages)};
  } finally {
    if (source.uri) {
      await services.fileSystem.deleteTemporaryFile(source.uri);
    }
  }
}
