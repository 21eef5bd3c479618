const ORGANISM_TYPES_WITH_WARNING = ['fungus', 'wild_plant'];

/** Returns the fixed `{title, message}` for a fungus or wild plant, else null. */
export function getNeverEatWarning({organismType}, translate) {
  if (!ORGANISM_TYPES_WITH_WARNING.includes(organismType)) {
    return null;
  }
  return {
    title: translate('nature.neverEat.title'),
    message: translate('nature.neverEat.message'),
  };
}
