import ar from './ar.json';
import de from './de.json';
import en from './en.json';

export const wordingByLanguage = {ar, de, en};
