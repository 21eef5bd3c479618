import {
  buildPageText,
  checkAmount,
  verifyAmount,
} from '../../../includes/domain/verification';

describe('verifyAmount', () => {
  it.each([
    ['1.471,60 €', 1471.6, 'EUR'],
    ['$1,471.60', 1471.6, 'USD'],
    ['1\u202f471,60\u00a0€', 1471.6, 'EUR'],
    ['CHF 1’471.60', 1471.6, 'CHF'],
    ['R$ 1.471,60', 1471.6, 'BRL'],
    ['1 471,60 zł', 1471.6, 'PLN'],
    ['1.471,60 lei', 1471.6, 'RON'],
    ['₺1.471,60', 1471.6, 'TRY'],
    ['1 471 руб.', 1471, 'RUB'],
    ['1 471 руб. 60 коп.', 1471.6, 'RUB'],
    ['850 грн 05 коп.', 850.05, 'UAH'],
    ['12€50', 12.5, 'EUR'],
    ['850 грн', 850, 'UAH'],
    ['١٬٤٧١٫٦٠ ر.س', 1471.6, 'SAR'],
    ['۱٬۵۰۰٬۰۰۰ ریال', 1500000, 'IRR'],
    ['۱۲/۵۰ یورو', 12.5, 'EUR'],
    ['应付金额１４７１元', 1471, 'CNY'],
    ['₹१,२३,४५६', 123456, 'INR'],
    ['Rs.500/-', 500, 'INR'],
    ['1.500.000đ', 1500000, 'VND'],
    ['KD 1.471', 1.471, 'KWD'],
    ['1.471 €', 1471, 'EUR'],
    ['75,- €', 75, 'EUR'],
    ['75,– €', 75, 'EUR'],
    ['EUR75', 75, 'EUR'],
    ['Gebühr - 75,00 €', 75, 'EUR'],
    ['Guthaben 8,79 €', -8.79, 'EUR'],
    ['−8,79 €', -8.79, 'EUR'],
    ['£8.79CR', -8.79, 'GBP'],
    ['0,05', 0.05, null],
  ])('verifies "%s" as %d %s', (quote, value, currency) => {
    expect(verifyAmount({value, currency, quote}, `Total: ${quote}`)).toBe(
      true,
    );
  });

  it.each([
    ['1.471,60', 1.471, 'EUR'],
    ['1.471,60', 1471, 'EUR'],
    ['1.471 €', 1.471, 'EUR'],
    ['KD 1.471', 1471, 'KWD'],
    ['1 471 руб. 60 коп.', 1471, 'RUB'],
    ['12€50', 50, 'EUR'],
    ['75,00 $', 75, 'EUR'],
    ['75,00 UZS', 75, 'EUR'],
    ['75,00 лв.', 75, 'EUR'],
    ['$75.00 CAD', 75, 'USD'],
    ['۵۰۰ تومان', 500, 'IRR'],
    ['-8,79 €', 8.79, 'EUR'],
    ['-€8.79', 8.79, 'EUR'],
    ['8,79- €', 8.79, 'EUR'],
    ['8,79 €-', 8.79, 'EUR'],
    ['£8.79 CR', 8.79, 'GBP'],
    ['1,5 Mio. €', 1.5, 'EUR'],
    ['Tel. 555 300', 555300, 'EUR'],
  ])('does not verify "%s" as %d %s', (quote, value, currency) => {
    expect(verifyAmount({value, currency, quote}, quote)).toBe(false);
  });

  it.each([
    [10, '110,00 €'],
    [215, '2 15,00'],
    [471.6, '1 471,60 €'],
    [471.6, '1. 471,60 €'],
    [50, '75, 50 €'],
    [75, '€ 75, 50'],
    [5, '1O5,00 €'],
    [15.03, 'am 15.03.2027'],
    [15.03, 'bis 15.03. zahlen'],
    [2027, '15. März 2027 EUR'],
    [3704, 'DE89 3704 0044 0532 0130 00'],
    [139.99, 'Telefon 1 139,99 €'],
    [67.89, 'Tel. 01.23.45.67.89'],
    [300, '+49 6221 555 300'],
    [19, 'MwSt. 19,00 %'],
    [18, 'KDV %18,00'],
    [10.3, 'um 10.30 Uhr'],
    [30, 'innerhalb 30 Tagen'],
    [12, 'Hauptstraße 12'],
    [2, '2 € 9,99'],
    [75, '75,00 CHF'],
    [42.1, 'Az. 12/42.10'],
    [1471, '1\n471,00 €'],
  ])('does not find %d EUR in %j', (value, text) => {
    const quote = `${value.toFixed(2)} €`;
    expect(verifyAmount({value, currency: 'EUR', quote}, text)).toBe(false);
  });

  it.each([
    [15, '2 15,00'],
    [150, '2\t150,00'],
    [20, '10,00 $ 20,00 €'],
    [9.99, '2 € 9,99'],
    [39.99, 'Phone 39.99'],
    [1139.99, 'Telefon 1 139,99 €'],
    [75, '19 % 75,00'],
    [150, '15.03.2027 150,00 €'],
    [75, 'DE89 3704 0044 0532 0130 00 75,00 €'],
  ])('finds %d EUR beside other numbers in %j', (value, text) => {
    const quote = `${value.toFixed(2)} €`;
    expect(verifyAmount({value, currency: 'EUR', quote}, text)).toBe(true);
  });

  it('verifies a bare integer by the label in its quote', () => {
    expect(
      verifyAmount(
        {value: 75, currency: 'EUR', quote: 'Betrag: 75'},
        'Betrag: 75',
      ),
    ).toBe(true);
  });

  it('rejects a printed value that differs from its quote', () => {
    expect(
      verifyAmount(
        {value: 5, currency: 'EUR', quote: '75,00 €'},
        '75,00 €\n5,00 €',
      ),
    ).toBe(false);
  });
});

describe('checkAmount', () => {
  const amount = {value: 75, currency: 'EUR', quote: '75,00 €'};

  it('returns the original line as the excerpt', () => {
    const pageText = buildPageText('Mahnung\r\n Bußgeld: 75,00 €\r\nDanke');
    expect(checkAmount(amount, pageText)).toEqual({
      status: 'verified',
      excerpt: 'Bußgeld: 75,00 €',
    });
  });

  it('is unavailable without recognized text', () => {
    expect(checkAmount(amount, buildPageText(' \n'))).toEqual({
      status: 'unavailable',
      excerpt: null,
    });
  });
});
