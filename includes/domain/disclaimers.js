const DISCLAIMER_KEY_BY_CATEGORY = {
  document: 'disclaimer.legal',
  medicine: 'disclaimer.medical',
};

/** Returns the fixed disclaimer of `category`, or null when it has none. */
export function getDisclaimer(category, translate) {
  const key = DISCLAIMER_KEY_BY_CATEGORY[category];
  return key ? translate(key) : null;
}
