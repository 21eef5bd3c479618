/** `launchFilesPromise` resolves further base64 files that were shared while the app was closed. */
export function createFakeShareReceiver(
  device,
  fileSystem,
  launchFilesPromise = Promise.resolve([]),
) {
  const queuedFiles = [];
  let subscriber = null;

  function shareFile(base64) {
    if (!subscriber) {
      queuedFiles.push(base64);
      return;
    }
    device.setState({inputSampleId: null});
    subscriber({uri: fileSystem.addTemporaryFile(base64)});
  }

  async function claimQueuedFiles() {
    const launchFiles = await launchFilesPromise;
    [...launchFiles.splice(0), ...queuedFiles.splice(0)].forEach(shareFile);
  }

  return {
    subscribe(onShare) {
      subscriber = onShare;
      return {
        initialShareClaimed: claimQueuedFiles(),
        unsubscribe() {
          subscriber = null;
        },
      };
    },

    // For the preview and for tests; not part of the service.
    shareFile,
    failShare: () =>
      subscriber({error: new Error('EACCES: permission denied')}),
  };
}
