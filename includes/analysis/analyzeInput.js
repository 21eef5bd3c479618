import {AnalysisError} from '@klarvo/contract';
import {customAlphabet} from 'nanoid/non-secure';
import {buildAnalysisRecord} from '../domain/analysisRecord';
import {rejectOnAbort} from './cancellation';
import {requestReply} from './requestReply';

const createId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 16);

/** Sends a prepared input, saves the result and resolves its record. */
export async function analyzeInput(
  input,
  {category, language, services, stores, signal, waitForConsent, onStep},
) {
  const {analysisClient, network} = services;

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
  const analysis = buildAnalysisRecord({
    id: createId(),
    now: new Date(),
    input,
    reply,
    language,
    leadDays: stores.settingsStore.getState().defaultLeadDays,
  });
  // Result opens from memory; the write queue reports and retries a failed write.
  stores.analysisStore.getState().saveAnalysis(analysis);
  return analysis;
}
