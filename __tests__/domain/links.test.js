import {buildSampleAnalysis} from '../../dev/sampleAnalyses';
import {buildLinks, getLinkHost} from '../../includes/domain/links';
import {createI18n} from '../../includes/locales';

const {t} = createI18n('en');

function listUrls(sampleId, details, language) {
  return buildLinks(buildSampleAnalysis(sampleId, {details, language}), t).map(
    ({url}) => url,
  );
}

describe('parcel', () => {
  it('builds a complete Link row', () => {
    expect(buildLinks(buildSampleAnalysis('parcel', {id: 'a1'}), t)).toEqual([
      {
        id: 'a1-link-0',
        analysisId: 'a1',
        kind: 'tracking',
        label: 'Track with UPS',
        url: 'https://www.ups.com/track?loc=en_US&tracknum=1Z999AA10123456784',
      },
    ]);
  });

  it.each([
    [
      'dhl',
      '140318792527',
      'https://www.dhl.de/de/privatkunden/dhl-sendungsverfolgung.html?piececode=140318792527',
    ],
    [
      'dhl',
      '12 3456 7891',
      'https://www.dhl.com/de-de/home/tracking.html?tracking-id=1234567891',
    ],
    [
      'dpd',
      '0123 4567 8901 23 3',
      'https://tracking.dpd.de/status/en_US/parcel/01234567890123',
    ],
    [
      'dpd',
      '0050667 01234567890123 101 276 X',
      'https://tracking.dpd.de/status/en_US/parcel/01234567890123',
    ],
    [
      'gls',
      '552502000716',
      'https://gls-group.eu/EU/en/parcel-tracking?match=552502000716',
    ],
    [
      'hermes',
      '12345678901231',
      'https://www.myhermes.de/empfangen/sendungsverfolgung/sendungsinformation#12345678901231',
    ],
  ])('links %s %s', (carrier, trackingNumber, expected) => {
    expect(listUrls('parcel', {carrier, trackingNumber})).toEqual([expected]);
  });

  it.each([{carrier: 'unknown'}, {trackingNumber: null}])(
    'has no link for %j',
    details => {
      expect(listUrls('parcel', details)).toEqual([]);
    },
  );
});

describe('medicine', () => {
  it("searches the country's database by product and DailyMed by ingredient", () => {
    expect(
      listUrls('medicine', {country: 'GB', productName: 'Nurofen'}),
    ).toEqual([
      'https://www.medicines.org.uk/emc/search?q=Nurofen',
      'https://dailymed.nlm.nih.gov/dailymed/search.cfm?labeltype=all&query=ibuprofen',
    ]);
  });

  it.each([null, 'US', 'TR'])('has only DailyMed for country %s', country => {
    expect(listUrls('medicine', {country}).map(getLinkHost)).toEqual([
      'dailymed.nlm.nih.gov',
    ]);
  });

  it('omits a strength from the query', () => {
    expect(
      listUrls('medicine', {productName: 'Vitamin B12 0,5 mg Tabletten'})[0],
    ).toBe('https://www.gelbe-liste.de/suche?term=Vitamin%20B12');
  });

  it('searches DailyMed by product when there is no ingredient', () => {
    expect(
      listUrls('medicine', {productName: 'Advil', activeIngredients: []})[1],
    ).toMatch(/query=Advil$/);
  });
});

describe('landmark', () => {
  it('links the map and the encyclopedia', () => {
    expect(listUrls('landmark')).toEqual([
      'https://www.google.com/maps/search/?api=1&query=50.9413%2C6.9583',
      'https://en.wikipedia.org/w/index.php?search=Cologne%20Cathedral',
    ]);
  });

  it("uses the encyclopedia of the result's language", () => {
    expect(listUrls('landmark', {}, 'ar').map(getLinkHost)).toContain(
      'ar.wikipedia.org',
    );
  });

  it('has no map link without coordinates', () => {
    expect(listUrls('landmark', {coordinates: null}).map(getLinkHost)).toEqual([
      'en.wikipedia.org',
    ]);
  });
});

describe('wine', () => {
  it('escapes the name in both rating links', () => {
    expect(listUrls('wine', {name: 'Moët & Fils a/b?#1'})).toEqual([
      'https://www.vivino.com/search/wines?q=Mo%C3%ABt%20Fils%20a%2Fb%3F%231',
      'https://www.wine-searcher.com/find/Mo%C3%ABt+Fils+a%2Fb%3F%231',
    ]);
  });

  it('drops a lone surrogate and keeps a surrogate pair', () => {
    expect(listUrls('wine', {name: '𠮷\ud83c'})[0]).toBe(
      'https://www.vivino.com/search/wines?q=%F0%A0%AE%B7',
    );
  });
});

it.each(['invoice', 'quiz', 'nature', 'unknown'])(
  'has no links for the %s sample',
  sampleId => {
    expect(listUrls(sampleId)).toEqual([]);
  },
);
