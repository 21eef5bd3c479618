import {readAnalyses} from '../../includes/stores/analysisStorage';
import storageVersion1 from '../fixtures/storageVersion1.json';
import {buildRecord, createTestStores} from './createTestStores';

const serializeRecord = changes =>
  JSON.stringify({...buildRecord('corrupt'), ...changes});
const [DEADLINE] = buildRecord('corrupt').deadlines;

it('loads format version 1', async () => {
  const {storage} = await createTestStores();
  for (const [key, record] of Object.entries(storageVersion1)) {
    await storage.setItem(key, JSON.stringify(record));
  }

  expect(await readAnalyses(storage)).toEqual({
    analyses: Object.values(storageVersion1),
    unreadableIds: [],
  });
});

it('reloads 300 saved analyses of 8 KB whole', async () => {
  const {storage, saveAnalysis} = await createTestStores();
  const records = Array.from({length: 300}, (_, index) => ({
    ...buildRecord(`record${index}`, -index),
    fullText: `${index} `.padEnd(8192, 'Gebühr '),
  }));
  await Promise.all(records.map(saveAnalysis));

  expect((await readAnalyses(storage)).analyses).toEqual(records);
});

it.each([
  ['truncated JSON', serializeRecord().slice(0, 100)],
  ['an empty value', ''],
  ['JSON null', 'null'],
  ['a JSON array', '[]'],
  ['missing fields', '{"schemaVersion":1,"id":"corrupt"}'],
  ['a newer schemaVersion', serializeRecord({schemaVersion: 2})],
  ['a malformed bodyJson', serializeRecord({bodyJson: '{'})],
  ['a bodyJson of the wrong shape', serializeRecord({bodyJson: '{}'})],
  ['an invalid createdAt', serializeRecord({createdAt: 'yesterday'})],
  ['an id that differs from its key', serializeRecord({id: 'valid'})],
  [
    'a category that differs from its reply',
    serializeRecord({category: 'wine'}),
  ],
  [
    'a deadline without a rule',
    serializeRecord({deadlines: [DEADLINE, DEADLINE]}),
  ],
  [
    'a size that rejects the batch',
    serializeRecord({fullText: 'x'.repeat(3e6)}),
  ],
])('reports a record with %s and reads the others', async (_, value) => {
  const {storage} = await createTestStores([buildRecord('valid')]);
  await storage.setItem('analysis/corrupt', value);

  expect(await readAnalyses(storage)).toEqual({
    analyses: [buildRecord('valid')],
    unreadableIds: ['corrupt'],
  });
});

it('does not report a record that was removed after its key was listed', async () => {
  const {storage} = await createTestStores();
  jest.spyOn(storage, 'getAllKeys').mockResolvedValue(['analysis/removed']);

  expect(await readAnalyses(storage)).toEqual({
    analyses: [],
    unreadableIds: [],
  });
});

it('rejects when storage answers no read', async () => {
  const {storage} = await createTestStores([buildRecord('valid')]);
  jest
    .spyOn(storage, 'multiGet')
    .mockRejectedValue(new Error('Database Error'));
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('Database Error'));

  await expect(readAnalyses(storage)).rejects.toThrow('Database Error');
});
