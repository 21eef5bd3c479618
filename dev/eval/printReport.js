import {getEncoding} from 'js-tiktoken';
import {getMedian} from '../../benchmarks/statistics';

function countOutcomes(scores) {
  const countsByField = {};
  for (const {field, outcome} of scores) {
    countsByField[field] ??= {
      total: 0,
      exact: 0,
      wrong: 0,
      early: 0,
      late: 0,
      missing: 0,
    };
    countsByField[field].total += 1;
    countsByField[field][outcome] += 1;
  }
  return countsByField;
}

function printDistribution(label, values) {
  if (values.length > 0) {
    console.log(
      `${label}: median ${Math.round(getMedian(values))}, maximum ${Math.round(Math.max(...values))}`,
    );
  }
}

/** Each of `results` is `{file, analysis, scores, durationMs}` or `{file, error}`. */
export function printReport(results, {isLive}) {
  const completed = results.filter(({analysis}) => analysis);
  const scores = completed.flatMap(result =>
    result.scores.map(score => ({file: result.file, ...score})),
  );
  const mismatches = scores.filter(({outcome}) => outcome !== 'exact');
  const documents = completed.filter(
    ({analysis}) => analysis.category === 'document',
  );
  const encoding = getEncoding('o200k_base');
  const countTokens = ({analysis}) => encoding.encode(analysis.bodyJson).length;

  console.log(`${completed.length} of ${results.length} files were analyzed`);
  for (const {file, error} of results.filter(result => result.error)) {
    console.log(`${file}: ${error.code ?? error.message}`);
  }
  console.table(countOutcomes(scores));
  if (mismatches.length > 0) {
    console.table(mismatches);
  }
  console.log(
    `Wrong values marked verified: ${mismatches.filter(({isVerified}) => isVerified).length}`,
  );
  printDistribution('Output tokens (o200k_base)', completed.map(countTokens));
  printDistribution('Output tokens of documents', documents.map(countTokens));
  if (isLive) {
    printDistribution(
      'Request latency in ms',
      completed.map(({durationMs}) => durationMs),
    );
  }
}
