import {CACHES} from '../../support/mockFileManager';
import {createMockDevice} from './mockDevice';

const LETTER_URI = 'content://mail/Bescheid%20M%C3%A4rz%20100%25.PDF';

let device;

function setIntent(file) {
  device.getFileNames.mockResolvedValueOnce({
    0: {contentUri: null, weblink: null, ...file},
  });
}

beforeEach(() => {
  device = createMockDevice('android', {[LETTER_URI]: 'letter'});
});

it('resolves initialShareClaimed when there is no share', async () => {
  await device.subscribe().initialShareClaimed;

  expect(device.shares).toEqual([]);
});

it('delivers a cache copy of a cold-start share before initialShareClaimed resolves', async () => {
  setIntent({contentUri: LETTER_URI});

  await device.subscribe().initialShareClaimed;

  expect(device.shares).toEqual([
    {uri: expect.stringMatching(`^file://${CACHES}/klarvo-share-[\\w-]+$`)},
  ]);
});

it('delivers the file of a VIEW intent', async () => {
  setIntent({weblink: LETTER_URI});

  await device.subscribe().initialShareClaimed;

  expect(device.readSharedContents()).toEqual(['letter']);
});

it("leaves the sender's file unchanged", async () => {
  setIntent({contentUri: LETTER_URI});

  await device.subscribe().initialShareClaimed;

  expect(device.files.get(LETTER_URI)).toBe('letter');
});

it('delivers separate copies when one file is shared twice in a row', async () => {
  await device.subscribe().initialShareClaimed;

  setIntent({contentUri: LETTER_URI});
  await device.enterForeground();
  setIntent({contentUri: LETTER_URI});
  await device.enterForeground();

  expect(device.readSharedContents()).toEqual(['letter', 'letter']);
  expect(device.shares[0].uri).not.toBe(device.shares[1].uri);
});

it('delivers a share once after a second subscription', async () => {
  device.subscribe().unsubscribe();
  await device.subscribe().initialShareClaimed;

  setIntent({contentUri: LETTER_URI});
  await device.enterForeground();

  expect(device.readSharedContents()).toEqual(['letter']);
});

it('buffers a share that arrives between two subscriptions', async () => {
  device.subscribe().unsubscribe();
  setIntent({contentUri: LETTER_URI});
  await device.enterForeground();
  expect(device.shares).toEqual([]);

  await device.subscribe().initialShareClaimed;

  expect(device.readSharedContents()).toEqual(['letter']);
});

it('rejects a file: URI', async () => {
  device.files.set('/documents/private.pdf', 'private');
  setIntent({contentUri: 'file:///documents/private.pdf'});

  await device.subscribe().initialShareClaimed;

  expect(device.shares).toEqual([
    {error: new Error('The shared item must be a content: URI')},
  ]);
});

it('delivers an error when the intent cannot be read', async () => {
  device.getFileNames.mockRejectedValueOnce(
    new Error('EXTRA_STREAM is missing'),
  );

  await device.subscribe().initialShareClaimed;

  expect(device.shares).toEqual([
    {error: new Error('EXTRA_STREAM is missing')},
  ]);
});

describe('when copying fails', () => {
  beforeEach(async () => {
    device.fileManager.copyFile.mockImplementationOnce(
      async (sourcePath, destinationPath) => {
        device.files.set(destinationPath, 'partial');
        throw new Error('ENOSPC');
      },
    );
    setIntent({contentUri: LETTER_URI});
    await device.subscribe().initialShareClaimed;
  });

  it('delivers the error', () => {
    expect(device.shares).toEqual([{error: new Error('ENOSPC')}]);
  });

  it('deletes the partial copy', () => {
    expect([...device.files.keys()]).toEqual([LETTER_URI]);
  });
});
