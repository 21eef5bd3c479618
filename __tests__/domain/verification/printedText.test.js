import {
  buildPageText,
  checkIdentifier,
  checkPhrase,
  checkStrength,
} from '../../../includes/domain/verification';

describe('checkIdentifier', () => {
  it.each([
    ['DE89370400440532013000', 'IBAN DE89 3704 0044 0532 0130 00 BIC COBADEFF'],
    ['RE-2027-42', 'Rechnung re-2027-42.'],
    ['12 345', 'Nr.12345 15.03.2027'],
    ['140318792527', '14.031 879.252 7'],
    ['48213', 'رقم ٤٨٢١٣'],
  ])('finds %s in "%s"', (identifier, text) => {
    expect(checkIdentifier(identifier, buildPageText(text)).status).toBe(
      'verified',
    );
  });

  it.each([
    ['DE893704004405320130', 'DE89 3704 0044 0532 0130 00'],
    ['0532013000', 'DE89 3704 0044 0532 0130 00'],
    ['2027-42', 'RE-2027-42'],
    ['RE-2027', 'RE-2027-42'],
    ['2345', '12345'],
    ['123', '123,45 €'],
    ['', 'Rechnung'],
  ])('does not find "%s" in "%s"', (identifier, text) => {
    expect(checkIdentifier(identifier, buildPageText(text)).status).toBe(
      'unverified',
    );
  });
});

describe('checkStrength', () => {
  it.each([
    ['2.5 mg', 'Ramipril 2,5mg Tabletten'],
    ['100 mcg', '100 µg'],
    ['500 mg', '500 мг'],
    ['250 mg/5 ml', '250 mg / 5 ml'],
    ['1000 IU', 'Vitamin D3 1.000 I.E.'],
    ['160 mg', '160/12,5 mg'],
    ['125 mg', '875 mg/125 mg'],
    ['0,1 %', 'Spray 0,1%'],
    ['500 µg', 'B12 500 µg'],
  ])('finds %s in "%s"', (strength, text) => {
    expect(checkStrength(strength, buildPageText(text)).status).toBe(
      'verified',
    );
  });

  it.each([
    ['25 mg', '2,5 mg'],
    ['5 mg', '2,5 mg'],
    ['5 mg', '2, 5 mg'],
    ['5 mg', 'O,5 mg'],
    ['100 mg', '100 µg'],
    ['25 mg', '25 mg/ml'],
    ['250 mg/ml', '250 mg/5 ml'],
    ['1 mg', '1.000 mg'],
    ['500 mg', '1 500 mg'],
    ['5/10 mg', '10/5 mg'],
    ['20 mg', '20 Tabletten'],
    ['20', '20'],
  ])('does not find %s in "%s"', (strength, text) => {
    expect(checkStrength(strength, buildPageText(text)).status).toBe(
      'unverified',
    );
  });
});

describe('checkPhrase', () => {
  it.each([
    ['Ibuflam', 'IBUFLAM® 400'],
    ['3-mal täglich 1 Tablette.', '3-mal täg-\nlich 1\nTablette'],
    ['一次1片', '口服一次1片一日3次'],
  ])('finds "%s" in %j', (phrase, text) => {
    expect(checkPhrase(phrase, buildPageText(text)).status).toBe('verified');
  });

  it.each([
    ['Ibu', 'Ibuflam'],
    ['2 Tabletten', '1-2 Tabletten'],
    ['12 Tabletten', '1-\n2 Tabletten'],
    ['2 Tabletten', '1/2 Tabletten'],
    ['5 ml täglich', '2,5 ml täglich'],
    ['täglich 1', 'täglich 1,5'],
    ['1 Tablette stündlich', '1 Tablette täglich'],
    ['.', 'Ibuflam.'],
  ])('does not find "%s" in %j', (phrase, text) => {
    expect(checkPhrase(phrase, buildPageText(text)).status).toBe('unverified');
  });

  it('returns every line of the phrase as the excerpt', () => {
    const pageText = buildPageText(
      'Ibuflam\nErwachsene: täglich\n1 Tablette\nPZN',
    );
    expect(checkPhrase('täglich 1 Tablette', pageText).excerpt).toBe(
      'Erwachsene: täglich 1 Tablette',
    );
  });
});
