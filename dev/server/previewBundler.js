import {createConnectMiddleware, loadConfig} from 'metro';

export const PREVIEW_BUNDLE_PATH = '/dev/preview/index.bundle';

const PROGRESS_INTERVAL_MS = 3000;

function createProgressReporter() {
  let lastReportTime = 0;
  return {
    update(event) {
      if (event.type === 'bundling_error') {
        console.error(event.error.message);
      }
      if (
        event.type === 'bundle_transform_progressed' &&
        Date.now() - lastReportTime > PROGRESS_INTERVAL_MS
      ) {
        lastReportTime = Date.now();
        console.log(
          `Bundling the preview: ${event.transformedFileCount} of ${event.totalFileCount} modules`,
        );
      }
    },
  };
}

/** Resolves the middleware that serves the preview's bundle and its image assets. */
export async function createBundlerMiddleware() {
  const config = await loadConfig({
    config: require.resolve('../preview/metro.config.js'),
  });
  const {middleware} = await createConnectMiddleware({
    ...config,
    reporter: createProgressReporter(),
  });
  return middleware;
}
