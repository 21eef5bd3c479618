import {getLocalDate} from '../../domain/deadlines/deadlineState';
import {normalizeSearchText} from '../../domain/history/searchText';

const MAX_SLUG_LENGTH = 40;
const NON_ASCII_LETTER = /(?![a-z])\p{L}/u;

/** Returns an empty string for a `title` in another script than Latin. */
function buildSlug(title) {
  const foldedTitle = normalizeSearchText(title);
  if (NON_ASCII_LETTER.test(foldedTitle)) {
    return '';
  }
  return foldedTitle
    .replace(/[^a-z\d]+/g, '-')
    .slice(0, MAX_SLUG_LENGTH)
    .replace(/^-|-$/g, '');
}

/** Returns an ASCII name, which every mail client and file system accepts. */
export function buildExportFileName({title, category, createdAt}) {
  const date = getLocalDate(new Date(createdAt));
  return `Klarvo-${date}-${buildSlug(title) || category}.pdf`;
}
