import {parseReply} from './analysisRecord';
import {getCarrierName} from './parcel/carriers';
import {buildParcelFacts} from './parcel/parcelFacts';

const INSERT_SEARCH_URL_BY_COUNTRY = {
  DE: 'https://www.gelbe-liste.de/suche?term=',
  ES: 'https://cima.aemps.es/cima/publico/lista.html?multiple=',
  FR: 'https://base-donnees-publique.medicaments.gouv.fr/?choixRecherche=medicament&txtCaracteres=',
  GB: 'https://www.medicines.org.uk/emc/search?q=',
  PL: 'https://rejestry.ezdrowie.gov.pl/rpl/search?name=',
};
const DAILYMED_SEARCH_URL =
  'https://dailymed.nlm.nih.gov/dailymed/search.cfm?labeltype=all&query=';

// A strength in the query often empties the results.
const STRENGTH_SUFFIX = /\s\d[\d.,/]*\s?(?:(?:mg|mcg|µg|g|ml)\b|%).*/i;
// Spain's database rejects `&=%` even when encoded, and encodeURIComponent
// throws on a lone surrogate.
const UNSUPPORTED_CHARACTERS = /[&=%\ud800-\udfff]/gu;

function encodeQuery(text, separator = '%20') {
  return text
    .replace(UNSUPPORTED_CHARACTERS, ' ')
    .trim()
    .split(/\s+/)
    .map(encodeURIComponent)
    .join(separator);
}

function findNonBlank(...texts) {
  return texts.find(text => text.trim() !== '');
}

function buildParcelLinks(analysis, translate) {
  const {carrier, trackingUrl} = buildParcelFacts(analysis);
  if (!trackingUrl) {
    return [];
  }
  const label = translate('links.tracking', {
    carrier: getCarrierName(carrier, translate),
  });
  return [{kind: 'tracking', label, url: trackingUrl}];
}

function buildMedicineLinks(analysis, translate) {
  const {productName, country, activeIngredients} =
    parseReply(analysis).details;
  const englishNames = activeIngredients
    .map(({englishName}) => englishName)
    .join(' ');
  const databases = [
    {
      label: translate('links.insert'),
      searchUrl: INSERT_SEARCH_URL_BY_COUNTRY[country],
      query: findNonBlank(productName, englishNames, analysis.title),
    },
    {
      label: translate('links.dailyMed'),
      searchUrl: DAILYMED_SEARCH_URL,
      query: findNonBlank(englishNames, productName, analysis.title),
    },
  ];
  return databases
    .filter(({searchUrl}) => searchUrl)
    .map(({label, searchUrl, query}) => ({
      kind: 'insert',
      label,
      url: searchUrl + encodeQuery(query.replace(STRENGTH_SUFFIX, '')),
    }));
}

function buildLandmarkLinks(analysis, translate) {
  const {name, coordinates} = parseReply(analysis).details;
  const query = encodeQuery(findNonBlank(name, analysis.title));
  const links = [
    {
      kind: 'encyclopedia',
      label: translate('links.encyclopedia'),
      url: `https://${analysis.language}.wikipedia.org/w/index.php?search=${query}`,
    },
  ];
  if (coordinates) {
    links.unshift({
      kind: 'map',
      label: translate('links.map'),
      url: `https://www.google.com/maps/search/?api=1&query=${coordinates.latitude}%2C${coordinates.longitude}`,
    });
  }
  return links;
}

function buildWineLinks(analysis, translate) {
  const name = findNonBlank(parseReply(analysis).details.name, analysis.title);
  return [
    {
      kind: 'wine_rating',
      label: translate('links.wineRating', {site: 'Vivino'}),
      url: `https://www.vivino.com/search/wines?q=${encodeQuery(name)}`,
    },
    {
      kind: 'wine_rating',
      label: translate('links.wineRating', {site: 'Wine-Searcher'}),
      url: `https://www.wine-searcher.com/find/${encodeQuery(name, '+')}`,
    },
  ];
}

const LINK_BUILDER_BY_CATEGORY = {
  parcel: buildParcelLinks,
  medicine: buildMedicineLinks,
  landmark: buildLandmarkLinks,
  wine: buildWineLinks,
};

/** Returns `[{id, analysisId, kind, label, url}]`. URLs come from templates, never from the model. */
export function buildLinks(analysis, translate) {
  const links =
    LINK_BUILDER_BY_CATEGORY[analysis.category]?.(analysis, translate) ?? [];
  return links.map((link, index) => ({
    id: `${analysis.id}-link-${index}`,
    analysisId: analysis.id,
    ...link,
  }));
}

/** Returns the host of a link's `url` without `www.`. */
export function getLinkHost(url) {
  return url.split('/')[2].replace(/^www\./, '');
}
