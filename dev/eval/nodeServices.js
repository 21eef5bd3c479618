import sharp from 'sharp';
import {createAnalysisClient} from '../../includes/api/analysisClient';
import {createFakeDevice} from '../fakes/device';
import {createFakeFileSystem} from '../fakes/fileSystem';
import {createFakeStorage} from '../fakes/storage';
import {renderPdfPage} from '../server/pdfRendering';

/** The services that the pipeline needs, doing their real work in Node. */
export function createNodeServices({backendUrl, recognitionWorker}) {
  const fileSystem = createFakeFileSystem();

  async function readBuffer(uri) {
    return Buffer.from(await fileSystem.readBase64(uri), 'base64');
  }

  async function resizeImage(uri, {maxDimension, quality}) {
    const jpeg = await sharp(await readBuffer(uri))
      .autoOrient()
      .flatten({background: 'white'})
      .resize(maxDimension, maxDimension, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .jpeg({quality: Math.round(quality * 100)})
      .toBuffer();
    return fileSystem.addTemporaryFile(jpeg.toString('base64'));
  }

  async function recognizeText(uri) {
    const {data} = await recognitionWorker.recognize(await readBuffer(uri));
    return data.text;
  }

  async function renderPage(uri, pageIndex, options) {
    const pdf = await fileSystem.readBase64(uri);
    return fileSystem.addTemporaryFile(
      await renderPdfPage(pdf, pageIndex, options),
    );
  }

  return {
    analysisClient: createAnalysisClient(backendUrl),
    fileSystem,
    imageResizer: {resizeImage},
    network: {checkIsOffline: async () => false},
    pdfRenderer: {renderPage},
    storage: createFakeStorage(createFakeDevice()),
    textRecognizer: {recognizeText},
  };
}
