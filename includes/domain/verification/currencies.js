import {createWordLookup} from './vocabulary';

// As printed in practice: ISO 4217 gives some of these an unused minor unit.
const ZERO_DECIMAL_CODES =
  'AFN CLP COP HUF IDR IQD IRR IRT ISK JPY KRW LBP PYG SYP UGX UZS VND XAF XOF'.split(
    ' ',
  );
const THREE_DECIMAL_CODES = 'BHD JOD KWD LYD OMR TND'.split(' ');
const TWO_DECIMAL_CODES =
  'AED AMD ARS AUD AZN BAM BDT BGN BRL BYN CAD CHF CNY CZK DKK DZD EGP ETB EUR GBP GEL GHS HKD ILS INR KES KGS KZT LKR MAD MDL MKD MXN MYR NGN NOK NPR NZD PHP PKR PLN QAR RON RSD RUB SAR SEK SGD THB TJS TRY TWD TZS UAH USD UYU YER ZAR'.split(
    ' ',
  );
const KNOWN_CODES = [
  ...TWO_DECIMAL_CODES,
  ...ZERO_DECIMAL_CODES,
  ...THREE_DECIMAL_CODES,
];

// A key lists every ISO 4217 code that its symbols can stand for.
const getCodeList = createWordLookup({
  EUR: '€ euro euros avro евро євро يورو 欧元 यूरो',
  'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU':
    '$ dollar dollars dólares dolar долларов доларів دولار دولارا دلار डॉलर',
  USD: 'us$ 美元',
  CAD: 'c$ ca$',
  AUD: 'a$ au$',
  HKD: 'hk$ 港元 港币',
  BRL: 'r$ reais',
  'MXN ARS CLP COP UYU PHP': 'peso pesos',
  'GBP EGP': '£ pound pounds جنيه جنيها 英镑',
  EGP: 'ج.م',
  CHF: 'fr sfr franken francs franchi',
  PLN: 'zł zl złoty złote złotych',
  'RON MDL': 'lei',
  TRY: '₺ tl lira',
  'RUB BYN': '₽ р руб рубль рубля рублей',
  UAH: '₴ грн гривня гривні гривень',
  BGN: 'лв лева',
  CZK: 'kč',
  HUF: 'ft',
  'SEK NOK DKK ISK': 'kr',
  'CNY JPY': '¥',
  'CNY TWD HKD': '元',
  CNY: 'rmb 人民币',
  JPY: '円 日元 yen',
  KRW: '₩',
  ILS: '₪',
  INR: '₹',
  'INR PKR NPR LKR': 'rs rupees रु रू रुपये रुपए रुपया',
  VND: '₫ đ vnđ đồng',
  'IRR SAR QAR OMR YER': 'ريال ريالا rial rials riyal',
  // A toman is ten rials, so it never verifies the same number in IRR.
  IRT: 'تومان toman',
  SAR: 'ر.س',
  'AED MAD': 'درهم درهما dirham dirhams dh',
  AED: 'د.إ',
  'KWD BHD JOD TND LYD IQD DZD RSD': 'دينار دينارا دنانير dinar dinars',
  KWD: 'د.ك kd',
  TND: 'د.ت dt',
});

/** Returns the codes that a normalized symbol, name or code can stand for, or null. */
export function getCurrencyCodes(symbol) {
  const code = symbol.toUpperCase();
  return KNOWN_CODES.includes(code)
    ? [code]
    : (getCodeList(symbol)?.split(' ') ?? null);
}

export function getDecimalCount(currency) {
  if (ZERO_DECIMAL_CODES.includes(currency)) {
    return 0;
  }
  return THREE_DECIMAL_CODES.includes(currency) ? 3 : 2;
}
