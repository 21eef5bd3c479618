import {AnalysisError} from '@klarvo/contract';
import {rejectOnAbort} from './cancellation';

const RECOGNITION_IMAGE = {maxDimension: 3000, quality: 0.9};
const UPLOAD_IMAGE = {maxDimension: 1600, quality: 0.7};

// Both models also read Latin text.
const RECOGNITION_SCRIPT_BY_LANGUAGE = {zh: 'Chinese', hi: 'Devanagari'};

/** Resolves the request page `{image, text}`. Deletes the files it creates, but not `imageUri`. */
export async function prepareImagePage(imageUri, {services, language, signal}) {
  const {fileSystem, imageResizer, textRecognizer} = services;

  async function readResizedImage(uri, options, readFile) {
    const resizedUri = await imageResizer.resizeImage(uri, options);
    try {
      return await rejectOnAbort(readFile(resizedUri), signal);
    } finally {
      await fileSystem.deleteTemporaryFile(resizedUri);
    }
  }

  async function readPage(uprightUri) {
    const script = RECOGNITION_SCRIPT_BY_LANGUAGE[language] ?? 'Latin';
    const [text, image] = await Promise.all([
      // Without text the model still reads the image; values are then shown as unchecked.
      textRecognizer.recognizeText(uprightUri, script).catch(() => ''),
      readResizedImage(uprightUri, UPLOAD_IMAGE, fileSystem.readBase64),
    ]);
    return {image, text};
  }

  try {
    return await readResizedImage(imageUri, RECOGNITION_IMAGE, readPage);
  } catch (error) {
    throw new AnalysisError(
      'unreadable_image',
      `imageUri could not be converted: ${error.message}`,
    );
  }
}
