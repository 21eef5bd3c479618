import {AnalysisError} from '@klarvo/contract';
import {buildAnalysisRecord} from '../domain/analysisRecord';
import {buildImportPath} from '../domain/pdfFiles';
import {createAnalysisId} from './analysisId';
import {assertNotAborted, rejectOnAbort} from './cancellation';
import {requestReply} from './requestReply';
import {savePdf} from './savePdf';

/** Resolves null when the write fails: the user has the original, and the reply is kept without it. */
async function saveImportedPdf(analysisId, base64, {fileSystem, signal}) {
  const pdfPath = buildImportPath(analysisId);
  try {
    await savePdf(pdfPath, base64, {fileSystem, signal});
    return pdfPath;
  } catch {
    assertNotAborted(signal);
    return null;
  }
}

/** Sends a prepared input, saves the result and resolves its record. */
export async function analyzeInput(
  input,
  {category, language, services, stores, signal, waitForConsent, onStep},
) {
  const {analysisClient, fileSystem, network} = services;

  if (await network.checkIsOffline()) {
    throw new AnalysisError('offline', 'the device has no network connection');
  }
  await rejectOnAbort(waitForConsent(), signal);

  onStep('explaining');
  const reply = await requestReply(
    {pages: input.pages, category, language},
    {analysisClient, signal},
  );

  onStep('checking');
  const analysisId = input.analysisId ?? createAnalysisId();
  const pdfPath = input.pdfBase64
    ? await saveImportedPdf(analysisId, input.pdfBase64, {fileSystem, signal})
    : input.pdfPath;
  const analysis = buildAnalysisRecord({
    id: analysisId,
    now: new Date(),
    input: {...input, pdfPath},
    reply,
    language,
    leadDays: stores.settingsStore.getState().defaultLeadDays,
  });
  // Result opens from memory; the write queue reports and retries a failed write.
  stores.analysisStore.getState().saveAnalysis(analysis);
  // If that write never succeeds, the next launch finds the scan pending again.
  if (input.sourceType === 'scan') {
    stores.pendingScanStore.getState().removePendingScan(analysisId);
  }
  return analysis;
}
