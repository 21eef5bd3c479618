import {buildSampleAnalysis} from '../../dev/sampleAnalyses';
import {test} from './fixtures';

const LONG_NAME =
  'Donaudampfschifffahrtsgesellschaft Grand Réserve of the Upper Middle Rhine Valley';
const LONG_TEXT =
  'This sentence stands for a very long reply from the model. '.repeat(5);
const LONG_LIST = ['Short', LONG_NAME, 'Two words', LONG_TEXT];
const LONG_REPLY = {
  title: `About the ${LONG_NAME}`,
  glossaryTerms: [{term: LONG_NAME.slice(0, 34), definition: LONG_TEXT}],
};
const MINIMAL_REPLY = {confidence: 'uncertain', glossaryTerms: []};

const MINIMAL_DETAILS = {
  parcel: {carrier: 'unknown', trackingNumber: null},
  medicine: {
    productName: '',
    country: null,
    activeIngredients: [],
    use: '',
    sideEffects: [],
    printedDosing: null,
  },
  landmark: {
    location: null,
    constructionPeriod: null,
    history: '',
    coordinates: null,
  },
  wine: {
    origin: null,
    grapes: [],
    vintage: null,
    flavorProfile: '',
    pairings: [],
  },
  quiz: {question: '', explanation: '', answer: '4'},
  nature: {organismType: 'wild_plant', scientificName: null, facts: []},
  unknown: {explanation: ''},
  unreadable: {explanation: ''},
};

const LONG_DETAILS = {
  parcel: {carrier: 'dhl', trackingNumber: `JJD${'01234567'.repeat(4)}`},
  medicine: {
    productName: LONG_NAME,
    activeIngredients: [
      {name: LONG_NAME, englishName: 'ibuprofen', strength: '400 mg'},
      {name: 'Hydrochlorothiazide', englishName: '', strength: '12,5 mg/5 ml'},
      {name: 'Caffeine', englishName: 'caffeine', strength: null},
    ],
    use: LONG_TEXT,
    sideEffects: LONG_LIST,
  },
  landmark: {name: LONG_NAME, location: LONG_NAME, history: LONG_TEXT},
  wine: {
    name: LONG_NAME,
    grapes: ['Cabernet Sauvignon', 'Merlot', 'Cabernet Franc'],
    isGrapeInferred: true,
    flavorProfile: LONG_TEXT,
    pairings: LONG_LIST,
  },
  quiz: {question: LONG_TEXT, explanation: LONG_TEXT, answer: LONG_NAME},
  nature: {organismType: 'animal', name: LONG_NAME, facts: LONG_LIST},
  unknown: {explanation: LONG_TEXT},
  unreadable: {explanation: LONG_TEXT},
};

const STATES = [
  ['parcel', 'alternative', {trackingNumber: '1Z999AA10123456734'}],
  [
    'parcel',
    'invalid',
    {carrier: 'dhl', trackingNumber: '00340433836442636590'},
  ],
  ['parcel', 'unknown-carrier', {carrier: 'unknown'}],
  ['nature', 'cultivated', {organismType: 'cultivated_plant'}],
];

async function takePhoto({app, page}, sampleId, overrides) {
  const {bodyJson} = buildSampleAnalysis(sampleId, {
    language: app.language,
    ...overrides,
  });
  await page.route('/analyze', route =>
    route.fulfill({contentType: 'application/json', body: bodyJson}),
  );
  await app.press('common.takePhoto');
  await page.getByRole('button', {name: app.t('common.delete')}).waitFor();
  return JSON.parse(bodyJson);
}

for (const sampleId of Object.keys(MINIMAL_DETAILS)) {
  test(`Result: ${sampleId}`, async ({app, page}) => {
    await app.open({device: {sampleId}});
    const {summary} = await takePhoto({app, page}, sampleId);
    await app.captureFullHeight(`result-${sampleId}`);

    await app.press('common.back');
    await takePhoto({app, page}, sampleId, {
      reply: MINIMAL_REPLY,
      details: MINIMAL_DETAILS[sampleId],
    });
    await app.captureFullHeight(`result-${sampleId}-minimal`);

    await app.press('common.back');
    await takePhoto({app, page}, sampleId, {
      reply: {...LONG_REPLY, summary: `${summary} `.repeat(4)},
      details: LONG_DETAILS[sampleId],
    });
    await app.captureFullHeight(`result-${sampleId}-long`);
  });
}

for (const [sampleId, stateName, details] of STATES) {
  test(`Result state: ${sampleId}, ${stateName}`, async ({app, page}) => {
    await app.open({device: {sampleId}});
    await takePhoto({app, page}, sampleId, {details});
    await app.captureFullHeight(`result-${sampleId}-${stateName}`);
  });
}

for (const sampleId of ['parcel', 'medicine']) {
  test(`Result state: ${sampleId}, no recognized text`, async ({app, page}) => {
    await app.open({device: {sampleId: 'unknown'}});
    await takePhoto({app, page}, sampleId);
    await app.captureFullHeight(`result-${sampleId}-unchecked`);
  });
}

test('Map: loaded', async ({app, page}) => {
  await app.open({device: {sampleId: 'landmark'}});
  await takePhoto({app, page}, 'landmark');
  await app.press('landmark.map.show');
  await app.captureFullHeight('result-map-loaded');
});

test('Map: loading, then failed', async ({app, page}) => {
  await app.open({device: {sampleId: 'landmark', mapScenario: 'no_tiles'}});
  await takePhoto({app, page}, 'landmark');
  await app.press('landmark.map.show');
  await app.captureFullHeight('result-map-loading');
  await app.waitForText('landmark.map.failed');
  await app.captureFullHeight('result-map-failed');
});

test('Map: no key', async ({app, page}) => {
  await app.open({device: {sampleId: 'landmark', mapScenario: 'no_key'}});
  await takePhoto({app, page}, 'landmark');
  await app.captureFullHeight('result-map-no-key');
});

test('Glossary sheet', async ({app, page}) => {
  await app.open({device: {sampleId: 'quiz'}});
  const {glossaryTerms} = await takePhoto({app, page}, 'quiz');
  await page.getByRole('link', {name: glossaryTerms[0].term}).click();
  await app.capture('result-glossary-sheet');
});
