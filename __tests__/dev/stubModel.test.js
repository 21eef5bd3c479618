import {createStubModel} from '../../dev/server/stubModel';

const PAGES = [{image: 'aW52b2ljZQ==', text: 'Rechnung'}];
const INVOICE_TITLE = 'A bill for your bike repair';
const NO_MODEL_TITLE = 'No model is configured';

describe('stub model', () => {
  let model;

  beforeEach(() => {
    model = createStubModel();
    model.registerSample({sampleId: 'invoice', pages: PAGES});
  });

  async function generateTitle(pages, language = 'en') {
    const {content} = await model.generateReply(
      {pages, category: 'auto', language},
      {},
    );
    return JSON.parse(content).title;
  }

  function registerOtherPages(count) {
    for (let index = 0; index < count; index += 1) {
      model.registerSample({
        sampleId: 'quiz',
        pages: [{image: null, text: `${index}`}],
      });
    }
  }

  it('replies to registered pages in the requested language', async () => {
    expect(await generateTitle(PAGES, 'de')).toBe(
      'Rechnung für Ihre Fahrradreparatur',
    );
  });

  it('matches pages regardless of key order', async () => {
    expect(
      await generateTitle([{text: 'Rechnung', image: 'aW52b2ljZQ=='}]),
    ).toBe(INVOICE_TITLE);
  });

  it('gives no sample reply to another image with the same text', async () => {
    expect(await generateTitle([{image: 'b3RoZXI=', text: 'Rechnung'}])).toBe(
      NO_MODEL_TITLE,
    );
  });

  it('evicts a registration after 100 newer ones', async () => {
    registerOtherPages(100);

    expect(await generateTitle(PAGES)).toBe(NO_MODEL_TITLE);
  });

  it('treats a repeated registration as the newest', async () => {
    registerOtherPages(99);
    model.registerSample({sampleId: 'invoice', pages: PAGES});
    model.registerSample({
      sampleId: 'wine',
      pages: [{image: null, text: 'Riesling'}],
    });

    expect(await generateTitle(PAGES)).toBe(INVOICE_TITLE);
  });
});
