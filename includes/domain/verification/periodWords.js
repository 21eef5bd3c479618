import {createWordLookup} from './vocabulary';

// The counts that `numbers` spells out in each language, in order and separated by `|`.
const COUNTS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 12, 14, 15, 20, 30, 40, 60, 90];

const WORDS_BY_LANGUAGE = {
  en: {
    units: {days: 'day days', weeks: 'week weeks', months: 'month months'},
    numbers:
      'one a|two|three|four|five|six|seven|eight|nine|ten|twelve|fourteen|fifteen|twenty|thirty|forty|sixty|ninety',
  },
  de: {
    units: {
      days: 'tag tage tagen tages',
      weeks: 'woche wochen',
      months: 'monat monate monaten monats monates',
    },
    numbers:
      'ein eine einem einen einer eines|zwei zweier|drei dreier|vier|fünf|sechs|sieben|acht|neun|zehn|zwölf|vierzehn|fünfzehn|zwanzig|dreißig|vierzig|sechzig|neunzig',
  },
  fr: {
    units: {days: 'jour jours', weeks: 'semaine semaines', months: 'mois'},
    numbers:
      'un une|deux|trois|quatre|cinq|six|sept|huit|neuf|dix|douze|quatorze|quinze|vingt|trente|quarante|soixante|quatre-vingt-dix',
  },
  es: {
    units: {days: 'día días', weeks: 'semana semanas', months: 'mes meses'},
    numbers:
      'un una|dos|tres|cuatro|cinco|seis|siete|ocho|nueve|diez|doce|catorce|quince|veinte|treinta|cuarenta|sesenta|noventa',
  },
  it: {
    units: {
      days: 'giorno giorni gg',
      weeks: 'settimana settimane',
      months: 'mese mesi',
    },
    numbers:
      'un una|due|tre|quattro|cinque|sei|sette|otto|nove|dieci|dodici|quattordici|quindici|venti|trenta|quaranta|sessanta|novanta',
  },
  pt: {
    units: {days: 'dia dias', weeks: 'semana semanas', months: 'mês meses'},
    numbers:
      'um uma|dois duas|três|quatro|cinco|seis|sete|oito|nove|dez|doze|catorze quatorze|quinze|vinte|trinta|quarenta|sessenta|noventa',
  },
  pl: {
    units: {
      days: 'dzień dni dnia',
      weeks: 'tydzień tygodnia tygodnie tygodni',
      months: 'miesiąc miesiąca miesiące miesięcy',
    },
    numbers:
      'jeden jednego|dwa dwóch|trzy trzech|cztery czterech|pięć pięciu|sześć sześciu|siedem siedmiu|osiem ośmiu|dziewięć dziewięciu|dziesięć dziesięciu|dwanaście dwunastu|czternaście czternastu|piętnaście piętnastu|dwadzieścia dwudziestu|trzydzieści trzydziestu|czterdzieści czterdziestu|sześćdziesiąt sześćdziesięciu|dziewięćdziesiąt dziewięćdziesięciu',
  },
  ro: {
    units: {days: 'zi zile', weeks: 'săptămână săptămâni', months: 'lună luni'},
    numbers:
      'o unei|două|trei|patru|cinci|șase|șapte|opt|nouă|zece|douăsprezece|paisprezece|cincisprezece|douăzeci|treizeci|patruzeci|șaizeci|nouăzeci',
  },
  tr: {
    units: {
      days: 'gün günü günde gündür günlük',
      weeks: 'hafta haftadır haftalık',
      months: 'ay aydır aylık',
    },
    numbers:
      'bir|iki|üç|dört|beş|altı|yedi|sekiz|dokuz|on|on_iki|on_dört ondört|on_beş onbeş|yirmi|otuz|kırk|altmış|doksan',
  },
  ru: {
    units: {
      days: 'день дня дней суток',
      weeks: 'неделя недели неделю недель',
      months: 'месяц месяца месяцев',
    },
    numbers:
      'один одного одна одной одну|два две двух|три трёх|четыре четырёх|пять пяти|шесть шести|семь семи|восемь восьми|девять девяти|десять десяти|двенадцать двенадцати|четырнадцать четырнадцати|пятнадцать пятнадцати|двадцать двадцати|тридцать тридцати|сорок сорока|шестьдесят шестидесяти|девяносто девяноста',
  },
  uk: {
    units: {
      days: 'день дня дні днів діб',
      weeks: 'тиждень тижня тижні тижнів',
      months: 'місяць місяця місяці місяців',
    },
    numbers:
      'один одного|два двох|три трьох|чотири чотирьох|п’ять п’яти|шість шести|сім семи|вісім восьми|дев’ять дев’яти|десять десяти|дванадцять дванадцяти|чотирнадцять чотирнадцяти|п’ятнадцять п’ятнадцяти|двадцять двадцяти|тридцять тридцяти|сорок сорока|шістдесят шістдесяти|дев’яносто дев’яноста',
  },
  ar: {
    units: {
      days: 'يوم يوما أيام',
      weeks: 'أسبوع أسبوعا أسابيع',
      months: 'شهر شهرا أشهر شهور',
    },
    numbers:
      'واحد|اثنين|ثلاثة|أربعة|خمسة|ستة|سبعة|ثمانية|تسعة|عشرة|اثني_عشر اثنا_عشر|أربعة_عشر|خمسة_عشر|عشرون عشرين|ثلاثون ثلاثين|أربعون أربعين|ستون ستين|تسعون تسعين',
  },
  fa: {
    units: {days: 'روز', weeks: 'هفته', months: 'ماه'},
    numbers:
      'یک|دو|سه|چهار|پنج|شش|هفت|هشت|نه|ده|دوازده|چهارده|پانزده|بیست|سی|چهل|شصت|نود',
  },
  zh: {
    units: {days: '天 日', weeks: '周 星期', months: '个月'},
    numbers:
      '一|二 两|三|四|五|六|七|八|九|十|十二|十四|十五|二十|三十|四十|六十|九十',
  },
  hi: {
    units: {
      days: 'दिन दिनों दिवस दिवसों',
      weeks: 'सप्ताह हफ़्ता हफ़्ते हफ़्तों',
      months: 'महीना महीने महीनों माह',
    },
    numbers:
      'एक|दो|तीन|चार|पाँच|छह छः|सात|आठ|नौ|दस|बारह|चौदह|पंद्रह|बीस|तीस|चालीस|साठ|नब्बे',
  },
  vi: {
    units: {days: 'ngày', weeks: 'tuần', months: 'tháng'},
    numbers:
      'một|hai|ba|bốn|năm|sáu|bảy|tám|chín|mười|mười_hai|mười_bốn|mười_lăm|hai_mươi|ba_mươi|bốn_mươi|sáu_mươi|chín_mươi',
  },
};

/**
 * One `{getUnit, getCount}` per language. A number word counts only before a
 * unit of its own language: `on` is 10 in `on gün`, but not in `on days`.
 */
export const PERIOD_VOCABULARIES = Object.values(WORDS_BY_LANGUAGE).map(
  ({units, numbers}) => ({
    getUnit: createWordLookup(units),
    getCount: createWordLookup(
      Object.fromEntries(
        numbers.split('|').map((words, index) => [COUNTS[index], words]),
      ),
    ),
  }),
);

/** Classifies a word that stands between a count and its unit, or after the unit. */
export const getQualifierType = createWordLookup({
  neutral:
    'calendar kalender weiteren de takvim календарных календарного календарних 个 自然',
  mon_sat_days: 'werk ouvrable ouvrables',
  mon_fri_days:
    'business working arbeits bankarbeits geschäfts ouvré ouvrés hábil hábiles laborables lavorativo lavorativi útil úteis robocze roboczych lucrătoare iş рабочих рабочего робочих робочого عمل کاری 工作 कार्य làm_việc',
});
