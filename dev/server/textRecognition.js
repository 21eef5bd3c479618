import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import german from '@tesseract.js-data/deu';
import english from '@tesseract.js-data/eng';
import {createWorker, OEM} from 'tesseract.js';

const LANGUAGE_PACKAGES = [german, english];

/** Resolves a tesseract.js worker that reads the packaged language data and downloads nothing. */
export async function createRecognitionWorker() {
  // tesseract.js reads all languages from one directory.
  const langPath = await fs.mkdtemp(path.join(os.tmpdir(), 'klarvo-tessdata-'));
  for (const languagePackage of LANGUAGE_PACKAGES) {
    await fs.cp(languagePackage.langPath, langPath, {recursive: true});
  }
  const worker = await createWorker(
    LANGUAGE_PACKAGES.map(({code}) => code),
    OEM.LSTM_ONLY,
    {
      langPath,
      cacheMethod: 'none',
      // Without a handler, a rejected job also throws and ends the process.
      errorHandler: console.error,
    },
  );
  await worker.setParameters({
    user_defined_dpi: '200',
  });
  await fs.rm(langPath, {recursive: true});
  return worker;
}
