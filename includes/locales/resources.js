import ar from './ar.json';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fa from './fa.json';
import fr from './fr.json';
import hi from './hi.json';
import it from './it.json';
import pl from './pl.json';
import pt from './pt.json';
import ro from './ro.json';
import ru from './ru.json';
import tr from './tr.json';
import uk from './uk.json';
import vi from './vi.json';
import zh from './zh.json';

const TRANSLATIONS_BY_LANGUAGE = {
  ar,
  de,
  en,
  es,
  fa,
  fr,
  hi,
  it,
  pl,
  pt,
  ro,
  ru,
  tr,
  uk,
  vi,
  zh,
};

export const RESOURCES = Object.fromEntries(
  Object.entries(TRANSLATIONS_BY_LANGUAGE).map(([language, translation]) => [
    language,
    {translation},
  ]),
);
