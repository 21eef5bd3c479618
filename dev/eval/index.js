import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {analyzeInput} from '../../includes/analysis/analyzeInput';
import {prepareInput} from '../../includes/analysis/prepareInput';
import {createStores} from '../../includes/stores';
import {readModelConfig} from '../../server/config';
import {loadEnvironment} from '../loadEnvironment';
import {createRecognitionWorker} from '../server/textRecognition';
import {createNodeServices} from './nodeServices';
import {printReport} from './printReport';
import {scoreAnalysis} from './scoreAnalysis';
import {startBackend, startReplayEndpoint} from './servers';

const USAGE =
  'usage: npm run eval -- <manifest>... [--language <code>] [--match <regex>] [--recordings <directory>]';

const OPTIONS = {
  language: {type: 'string', default: 'en'},
  match: {type: 'string', default: ''},
  recordings: {type: 'string'},
};

function readManifest(manifestPath) {
  const entries = JSON.parse(fs.readFileSync(manifestPath, 'utf8'));
  return entries.map(entry => ({
    ...entry,
    filePath: path.join(path.dirname(manifestPath), entry.file),
  }));
}

// Hashed, so that whoever writes a reply learns nothing from the file name.
function getCaseId({file}, language) {
  return `${language}-${createHash('sha256').update(file).digest('hex').slice(0, 8)}`;
}

async function evaluateEntry(entry, {services, language}) {
  const context = {services, language, signal: new AbortController().signal};
  const uri = services.fileSystem.addTemporaryFile(
    fs.readFileSync(entry.filePath, 'base64'),
  );
  const input = await prepareInput({sourceType: 'shared', uri}, context);

  const startTime = performance.now();
  const analysis = await analyzeInput(input, {
    ...context,
    category: 'auto',
    stores: createStores(services),
    waitForConsent: async () => {},
    onStep() {},
  });
  return {
    analysis,
    durationMs: performance.now() - startTime,
    scores: scoreAnalysis(analysis, entry),
  };
}

async function runEvaluation() {
  const {positionals: manifestPaths, values} = parseArgs({
    options: OPTIONS,
    allowPositionals: true,
  });
  if (manifestPaths.length === 0) {
    throw new Error(USAGE);
  }
  const {language, match, recordings} = values;
  const entries = manifestPaths
    .flatMap(readManifest)
    .filter(({file}) => new RegExp(match).test(file));

  let caseId;
  const modelConfig = recordings
    ? await startReplayEndpoint(() => path.join(recordings, caseId))
    : readModelConfig(loadEnvironment());
  const recognitionWorker = await createRecognitionWorker();
  const services = createNodeServices({
    backendUrl: await startBackend(modelConfig),
    recognitionWorker,
  });

  const results = [];
  for (const entry of entries) {
    caseId = getCaseId(entry, language);
    const result = await evaluateEntry(entry, {services, language}).catch(
      error => ({error}),
    );
    results.push({file: entry.file, ...result});
  }
  await recognitionWorker.terminate();
  printReport(results, {isLive: !recordings});
}

runEvaluation().catch(error => {
  console.error(error.message);
  process.exit(1);
});
