import {createHash} from 'node:crypto';
import {buildStubReply} from '../samples/stubReply';

const MAX_REGISTRATION_COUNT = 100;

function hashPages(pages) {
  // Arrays make the hash independent of each page's key order.
  const content = JSON.stringify(pages.map(({image, text}) => [image, text]));
  return createHash('sha256').update(content).digest('hex');
}

/** Replaces the model client. Only registered pages get a sample's reply. */
export function createStubModel() {
  const sampleIdByHash = new Map();

  function registerSample({sampleId, pages}) {
    const hash = hashPages(pages);
    // A Map iterates in insertion order; reinserting makes the entry the newest.
    sampleIdByHash.delete(hash);
    sampleIdByHash.set(hash, sampleId);
    if (sampleIdByHash.size > MAX_REGISTRATION_COUNT) {
      const oldestHash = sampleIdByHash.keys().next().value;
      sampleIdByHash.delete(oldestHash);
    }
  }

  async function generateReply({pages, language}) {
    const sampleId = sampleIdByHash.get(hashPages(pages)) ?? null;
    const reply = buildStubReply({sampleId, pages, language});
    return {content: JSON.stringify(reply)};
  }

  return {registerSample, generateReply};
}
