import {Linking} from 'react-native';
import {buildSampleAnalysis} from '../../../dev/sampleAnalyses';
import {parseReply} from '../../../includes/domain/analysisRecord';
import {pressButton, renderApp} from '../../support/renderApp';

beforeEach(() => {
  jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue();
});

/** Photographs a sample. `overrides` are the `reply`, `details` and `text` of `buildSampleAnalysis`. */
export async function openResult(sampleId, {device, ...overrides} = {}) {
  const analysis = buildSampleAnalysis(sampleId, overrides);
  const app = await renderApp({
    device: {sampleId, ...device},
    configureServices({analysisClient, textRecognizer}) {
      jest
        .spyOn(analysisClient, 'analyze')
        .mockResolvedValue(parseReply(analysis));
      jest
        .spyOn(textRecognizer, 'recognizeText')
        .mockResolvedValue(analysis.fullText);
    },
  });
  await pressButton('Take a photo');
  return app;
}
