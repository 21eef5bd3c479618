import {
  buildPageText,
  checkDate,
  checkPeriod,
  checkTime,
} from '../../../includes/domain/verification';

describe('checkDate', () => {
  const date = '2027-04-03';

  it.each([
    '03.04.2027',
    '3. 4. 2027',
    '03.04.27',
    '2027-04-03',
    '03/04/2027',
    '03-Apr-2027',
    '03-Apr-27',
    'April 3rd, 2027',
    '3. April 2027',
    '3 avril 2027',
    '3 de abril de 2027',
    '3 aprile 2027',
    '3 kwietnia 2027 r.',
    '3 aprilie 2027',
    '3 NİSAN 2027',
    '«3» апреля 2027 г.',
    '3 квітня 2027',
    '٣ أبريل ٢٠٢٧',
    '۳ آوریل ۲۰۲۷',
    '2027年4月3日',
    '३ अप्रैल २०२७',
    'ngày 3 tháng 4 năm 2027',
    '01.03.2027-03.04.2027',
  ])('verifies "%s"', quote => {
    expect(checkDate({date, quote}, buildPageText(quote)).status).toBe(
      'verified',
    );
  });

  it('reads a two-word Levantine month name', () => {
    const quote = '٣ تشرين الثاني ٢٠٢٧';
    expect(
      checkDate({date: '2027-11-03', quote}, buildPageText(quote)).status,
    ).toBe('verified');
  });

  it.each([
    '13.04.2027',
    '23. April 2027',
    '03.04.2028',
    '3. April',
    'Az. 7.03.04.2027',
    '2027-04-03-118',
    '04/03/2027',
  ])('does not find 3 April 2027 in "%s"', text => {
    expect(
      checkDate({date, quote: '3 April 2027'}, buildPageText(text)).status,
    ).toBe('unverified');
  });

  it('rejects a printed date that differs from its quote', () => {
    expect(
      checkDate(
        {date, quote: '02.03.2027'},
        buildPageText('02.03.2027\n03.04.2027'),
      ).status,
    ).toBe('unverified');
  });

  it('returns both lines of a wrapped date as the excerpt', () => {
    expect(
      checkDate(
        {date, quote: '3. April 2027'},
        buildPageText('bis zum 3.\nApril 2027'),
      ).excerpt,
    ).toBe('bis zum 3. April 2027');
  });
});

describe('checkTime', () => {
  it.each([
    ['09:30', 'um 9.30 Uhr'],
    ['09:00', 'um 9 Uhr'],
    ['14:30', 'at 2:30 p.m.'],
    ['14:30', 'à 14h30'],
  ])('finds %s in "%s"', (time, text) => {
    expect(checkTime(time, buildPageText(text)).status).toBe('verified');
  });

  it.each([
    ['09:30', '19:30'],
    ['02:30', '2:30 pm'],
    ['10:03', '10.03.2027'],
    ['10:00', 'Fee 10.00 EUR'],
    ['09:00', '9:30 Uhr'],
  ])('does not find %s in "%s"', (time, text) => {
    expect(checkTime(time, buildPageText(text)).status).toBe('unverified');
  });
});

describe('checkPeriod', () => {
  it.each([
    ['innerhalb eines Monats', 1, 'months'],
    ['binnen zwei\nWochen', 2, 'weeks'],
    ['drei Monate vor Ablauf', -3, 'months'],
    ['binnen 10 Werktagen', 10, 'mon_sat_days'],
    ['7 Arbeitstage', 7, 'mon_fri_days'],
    ['within thirty (30) calendar days', 30, 'days'],
    ['dans un délai d’un mois', 1, 'months'],
    ['quince días hábiles', 15, 'mon_fri_days'],
    ['entro sessanta giorni', 60, 'days'],
    ['duas semanas', 2, 'weeks'],
    ['w terminie czternastu dni', 14, 'days'],
    ['în 30 de zile', 30, 'days'],
    ['on beş gün içinde', 15, 'days'],
    ['в течение трёх месяцев', 3, 'months'],
    ['протягом п’яти днів', 5, 'days'],
    ['خلال أسبوعين', 2, 'weeks'],
    ['ظرف یک ماه', 1, 'months'],
    ['请在十五日内', 15, 'days'],
    ['10个工作日内', 10, 'mon_fri_days'],
    ['तीस दिनों के भीतर', 30, 'days'],
    ['trong mười lăm ngày', 15, 'days'],
  ])('verifies %j as %d %s', (quote, periodCount, periodUnit) => {
    expect(
      checkPeriod({quote, periodCount, periodUnit}, buildPageText(quote))
        .status,
    ).toBe('verified');
  });

  it.each([
    ['14 Tage', 4, 'days'],
    ['zwei Wochen', 2, 'months'],
    ['10 Tage', 10, 'mon_fri_days'],
    ['10 Werktage', 10, 'mon_fri_days'],
    ['twenty-one days', 1, 'days'],
    ['cuarenta y cinco días', 5, 'days'],
    ['on beş gün', 5, 'days'],
    ['on days off', 10, 'days'],
    ['3月15日', 15, 'days'],
  ])('does not verify "%s" as %d %s', (quote, periodCount, periodUnit) => {
    expect(
      checkPeriod({quote, periodCount, periodUnit}, buildPageText(quote))
        .status,
    ).toBe('unverified');
  });

  it('rejects a quoted period that the page does not print', () => {
    const rule = {quote: 'drei Wochen', periodCount: 3, periodUnit: 'weeks'};
    expect(checkPeriod(rule, buildPageText('zwei Wochen')).status).toBe(
      'unverified',
    );
  });
});
