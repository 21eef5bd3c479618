import {createWordLookup} from './vocabulary';

// Per month: Latin, Cyrillic, Arabic and Devanagari script, with the genitive
// forms and abbreviations. Chinese and Vietnamese number their months.
const MONTH_NAMES = [
  [
    'january jan januar jänner janvier janv enero ene gennaio gen janeiro styczeń stycznia sty ianuarie ian ocak oca',
    'январь января янв січень січня січ',
    'يناير كانون_الثاني جانفي ژانویه',
    'जनवरी',
  ],
  [
    'february feb februar febr feber février févr fév febrero febbraio fevereiro luty lutego lut februarie şubat şub',
    'февраль февраля фев февр лютий лютого лют',
    'فبراير شباط فيفري فوریه',
    'फ़रवरी',
  ],
  [
    'march mar märz maerz mrz mars marzo março marzec marca martie mart',
    'март марта мар березень березня бер',
    'مارس آذار',
    'मार्च',
  ],
  [
    'april apr avril avr abril abr aprile kwiecień kwietnia kwi aprilie nisan nis',
    'апрель апреля апр квітень квітня квіт',
    'أبريل نيسان أفريل آوریل',
    'अप्रैल',
  ],
  [
    'may mai mayo maggio mag maio maj maja mayıs',
    'май мая травень травня трав',
    'مايو أيار ماي مه می',
    'मई',
  ],
  [
    'june jun juni juin junio giugno giu junho czerwiec czerwca cze iunie iun haziran haz',
    'июнь июня июн червень червня черв',
    'يونيو يونيه حزيران جوان ژوئن',
    'जून',
  ],
  [
    'july jul juli juillet juil julio luglio lug julho lipiec lipca lip iulie iul temmuz tem',
    'июль июля июл липень липня лип',
    'يوليو يوليه يوليوز تموز جويلية ژوئیه جولای',
    'जुलाई',
  ],
  [
    'august aug août agosto ago sierpień sierpnia ağustos ağu',
    'август августа авг серпень серпня серп',
    'أغسطس آب غشت اوت آگوست',
    'अगस्त',
  ],
  [
    'september sep sept septembre septiembre setiembre settembre set setembro wrzesień września wrz septembrie eylül eyl',
    'сентябрь сентября сен сент вересень вересня вер',
    'سبتمبر أيلول شتنبر سپتامبر',
    'सितंबर सितम्बर',
  ],
  [
    'october oct oktober okt octobre octubre ottobre ott outubro out październik października paź octombrie ekim eki',
    'октябрь октября окт жовтень жовтня жовт',
    'أكتوبر تشرين_الأول اکتبر',
    'अक्टूबर अक्तूबर',
  ],
  [
    'november nov novembre noviembre novembro listopad listopada lis noiembrie kasım kas',
    'ноябрь ноября ноя нояб листопад листопада лист',
    'نوفمبر تشرين_الثاني نونبر نوامبر',
    'नवंबर नवम्बर',
  ],
  [
    'december dec dezember dez décembre diciembre dic dicembre dezembro grudzień grudnia gru decembrie aralık ara',
    'декабрь декабря дек грудень грудня груд',
    'ديسمبر كانون_الأول دجنبر دسامبر',
    'दिसंबर दिसम्बर',
  ],
];

/** Returns `'1'` to `'12'` for a normalized month name, or undefined. */
export const getMonthNumber = createWordLookup(
  Object.fromEntries(
    MONTH_NAMES.map((names, index) => [index + 1, names.join(' ')]),
  ),
);
