import {CACHES, DOCUMENTS} from '../../support/mockFileManager';
import {createMockDevice} from './mockDevice';

const GROUP_INBOX = '/group.app.klarvo/Library/Caches/ShareInbox';

it('resolves initialShareClaimed when there is no share', async () => {
  const device = createMockDevice('ios');

  await device.subscribe().initialShareClaimed;

  expect(device.shares).toEqual([]);
});

describe.each([
  ['the Share Extension', `${GROUP_INBOX}/1-A`],
  ['"Open in"', `${DOCUMENTS}/Inbox/Bescheid März 100%.PDF`],
])('a cold-start share from %s', (sourceName, inboxPath) => {
  let device;

  beforeEach(async () => {
    device = createMockDevice('ios', {[inboxPath]: 'letter'});
    await device.subscribe().initialShareClaimed;
  });

  it('is delivered with its content', () => {
    expect(device.readSharedContents()).toEqual(['letter']);
  });

  it('leaves only the cache copy', () => {
    expect([...device.files.keys()]).toEqual([
      expect.stringMatching(`^${CACHES}/klarvo-share-[\\w-]+$`),
    ]);
  });

  it('is not delivered to a later subscription', async () => {
    await device.subscribe().initialShareClaimed;

    expect(device.shares).toHaveLength(1);
  });
});

it('delivers pending shares in order before initialShareClaimed resolves', async () => {
  const device = createMockDevice('ios', {
    [`${GROUP_INBOX}/2-A`]: 'second',
    [`${GROUP_INBOX}/1-B`]: 'first',
  });

  await device.subscribe().initialShareClaimed;

  expect(device.readSharedContents()).toEqual(['first', 'second']);
});

describe('while the app is running', () => {
  let device;
  let subscription;

  beforeEach(async () => {
    device = createMockDevice('ios');
    subscription = device.subscribe();
    await subscription.initialShareClaimed;
    device.files.set(`${GROUP_INBOX}/1-A`, 'letter');
  });

  it('delivers a share once when its URL and the foreground event coincide', async () => {
    await Promise.all([
      device.openUrl('klarvo://share'),
      device.enterForeground(),
    ]);

    expect(device.shares).toHaveLength(1);
  });

  it('delivers two shares in a row', async () => {
    await device.openUrl('klarvo://share');
    device.files.set(`${GROUP_INBOX}/2-B`, 'photo');
    await device.openUrl('klarvo://share');

    expect(device.readSharedContents()).toEqual(['letter', 'photo']);
  });

  it('delivers a share on foreground when no URL arrives', async () => {
    await device.enterForeground();

    expect(device.readSharedContents()).toEqual(['letter']);
  });

  it('does not move a file outside the inboxes that a URL names', async () => {
    device.files.set('/sender/original.pdf', 'original');

    await device.openUrl('file:///sender/original.pdf');

    expect(device.files.get('/sender/original.pdf')).toBe('original');
  });

  it('delivers the error when moving fails', async () => {
    device.fileManager.moveFile.mockRejectedValue(new Error('ENOSPC'));

    await device.enterForeground();

    expect(device.shares).toEqual([{error: new Error('ENOSPC')}]);
  });

  it('empties the inbox when moving fails', async () => {
    device.fileManager.moveFile.mockRejectedValue(new Error('ENOSPC'));

    await device.enterForeground();

    expect(device.files.size).toBe(0);
  });

  it('claims nothing after unsubscribe', async () => {
    subscription.unsubscribe();

    await device.enterForeground();

    expect([...device.files.keys()]).toEqual([`${GROUP_INBOX}/1-A`]);
  });
});
