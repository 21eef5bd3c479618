const OTHER_SECTION = '#';
// Han characters have no initial letter, so they share one section.
const HAN_SECTION = '字';

/**
 * Returns the heading above a term. A letter with a diacritic has its own
 * section only where the locale's alphabet has that letter: Ç in Turkish, not Ä in German.
 */
export function getSectionLetter(sortKey, {collator, language}) {
  const [character = ''] = sortKey;
  if (!/\p{L}/u.test(character)) {
    return OTHER_SECTION;
  }
  if (/\p{Script=Han}/u.test(character)) {
    return HAN_SECTION;
  }
  const [baseCharacter] = character.normalize('NFD');
  const isSameLetter = collator.compare(baseCharacter, character) === 0;
  return (isSameLetter ? baseCharacter : character).toLocaleUpperCase(language);
}
