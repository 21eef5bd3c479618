import {nanoid} from 'nanoid/non-secure';
import {AppState, Linking, Platform} from 'react-native';
import RNFS from 'react-native-fs';
import ReceiveSharingIntent from 'react-native-receive-sharing-intent';

// Both values must match ios/ShareExtension/ShareInbox.swift.
const APP_GROUP_ID = 'group.app.klarvo';
const APP_GROUP_INBOX_PATH = 'Library/Caches/ShareInbox';

let subscriber = null;
// Android keeps JavaScript running while it recreates the activity, so a share
// can arrive between two subscriptions.
const pendingShares = [];
// Claims run sequentially, so that two events never claim the same file.
let claimQueue = Promise.resolve();

function enqueueClaim(claimShares) {
  claimQueue = claimQueue.then(claimShares, claimShares);
  return claimQueue;
}

function deliverShare(share) {
  if (subscriber) {
    subscriber(share);
  } else {
    pendingShares.push(share);
  }
}

function deleteFileIfPresent(path) {
  return RNFS.unlink(path).catch(() => {});
}

function createCachePath() {
  return `${RNFS.CachesDirectoryPath}/klarvo-share-${nanoid()}`;
}

async function copyContentUri(contentUri) {
  // A file: URI from another app could name one of this app's private files.
  if (!contentUri?.startsWith('content://')) {
    return {error: new Error('The shared item must be a content: URI')};
  }
  const cachePath = createCachePath();
  try {
    await RNFS.copyFile(contentUri, cachePath);
    return {uri: `file://${cachePath}`};
  } catch (error) {
    await deleteFileIfPresent(cachePath);
    return {error};
  }
}

/** `file` is undefined when the activity's intent is not a share. */
async function claimIntentFile(file) {
  if (file) {
    // ACTION_SEND sets `contentUri`; ACTION_VIEW sets `weblink`.
    deliverShare(await copyContentUri(file.contentUri ?? file.weblink));
  }
}

/**
 * The library reads the intent now and on each foreground. Its listener cannot
 * be removed, but a duplicate is harmless: the first read consumes the intent.
 */
function watchAndroidIntents() {
  const initialShareClaimed = new Promise(resolve => {
    ReceiveSharingIntent.getReceivedFiles(
      ([file]) => resolve(enqueueClaim(() => claimIntentFile(file))),
      error => resolve(enqueueClaim(() => deliverShare({error}))),
    );
  });
  return {initialShareClaimed, subscriptions: []};
}

/**
 * Lists the copies made by "Open in" and by the Share Extension, whose file
 * names start with a timestamp.
 */
async function listInboxFiles() {
  // An inbox directory does not exist before its first share.
  const fileLists = await Promise.all([
    RNFS.pathForGroup(APP_GROUP_ID)
      .then(groupPath => RNFS.readDir(`${groupPath}/${APP_GROUP_INBOX_PATH}`))
      .catch(() => []),
    RNFS.readDir(`${RNFS.DocumentDirectoryPath}/Inbox`).catch(() => []),
  ]);
  return fileLists
    .flat()
    .filter(entry => entry.isFile())
    .sort((first, second) => first.name.localeCompare(second.name));
}

async function moveInboxFile(inboxPath) {
  const cachePath = createCachePath();
  try {
    await RNFS.moveFile(inboxPath, cachePath);
    return {uri: `file://${cachePath}`};
  } catch (error) {
    await deleteFileIfPresent(inboxPath);
    return {error};
  }
}

async function claimInboxFiles() {
  for (const {path} of await listInboxFiles()) {
    deliverShare(await moveInboxFile(path));
  }
}

/**
 * The inboxes are read directly, because the library finds a share only through
 * its URL: iOS replays the launch URL after a bundle reload, and sends none
 * when it refuses to let the Share Extension open the app.
 */
function watchIosInboxes() {
  const checkInboxes = () => enqueueClaim(claimInboxFiles);
  const subscriptions = [
    Linking.addEventListener('url', checkInboxes),
    AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        checkInboxes();
      }
    }),
  ];
  return {initialShareClaimed: checkInboxes(), subscriptions};
}

export const shareReceiver = {
  /**
   * Calls `onShare` once per shared file: with `{uri}`, the app's own copy in
   * the cache directory, or with `{error}`. `initialShareClaimed` resolves after
   * a cold-start share, if any, was delivered. Supports one subscriber at a time.
   */
  subscribe(onShare) {
    subscriber = onShare;
    enqueueClaim(() => pendingShares.splice(0).forEach(deliverShare));
    const {initialShareClaimed, subscriptions} =
      Platform.OS === 'ios' ? watchIosInboxes() : watchAndroidIntents();

    function unsubscribe() {
      subscriptions.forEach(subscription => subscription.remove());
      if (subscriber === onShare) {
        subscriber = null;
      }
    }

    return {initialShareClaimed, unsubscribe};
  },
};
