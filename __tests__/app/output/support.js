import {buildSampleAnalysis} from '../../../dev/sampleAnalyses';
import {pressButton, renderApp} from '../../support/renderApp';

/** Opens a stored sample from History. `overrides` are those of `buildSampleAnalysis`. */
export async function openStoredResult(sampleId, {device, ...overrides} = {}) {
  const analysis = buildSampleAnalysis(sampleId, overrides);
  const app = await renderApp({device, analyses: [analysis]});
  await pressButton('History');
  await pressButton(new RegExp(analysis.title));
  return app;
}
