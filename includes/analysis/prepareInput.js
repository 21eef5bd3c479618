import {MAX_PAGE_TEXT_LENGTH} from '@klarvo/contract';
import {runWithTimeout} from './cancellation';
import {prepareImagePage} from './prepareImagePage';

const PREPARATION_TIMEOUT_MS = 60000;

/** Reads `source` into memory and deletes its temporary file, whatever the outcome. */
export async function prepareInput(source, {services, language, signal}) {
  try {
    const page = await runWithTimeout(
      taskSignal =>
        prepareImagePage(source.uri, {services, language, signal: taskSignal}),
      {
        signal,
        timeoutMs: PREPARATION_TIMEOUT_MS,
        timeoutCode: 'preparation_timeout',
      },
    );
    return {
      sourceType: source.sourceType,
      pages: [{...page, text: page.text.slice(0, MAX_PAGE_TEXT_LENGTH)}],
      pageCount: 1,
      isTextTruncated: page.text.length > MAX_PAGE_TEXT_LENGTH,
      pdfPath: null,
    };
  } finally {
    await services.fileSystem.deleteTemporaryFile(source.uri);
  }
}
