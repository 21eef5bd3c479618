import {
  formatTrackingNumber,
  parseTrackingNumber,
} from '../../../includes/domain/parcel/trackingNumber';

describe('normalization', () => {
  it.each([
    ['1z 999 aa1 01 2345 6784', '1Z999AA10123456784'],
    ['(00) 3404-3383.6442', '00340433836442'],
    ['١٢٣٤٥٦٧٨', '12345678'],
    ['ＪＤ１２３４５６', 'JD123456'],
    ['1234&x=5678#', '1234X5678'],
  ])('normalizes %s to %s', (text, expected) => {
    expect(parseTrackingNumber('unknown', text).trackingNumber).toBe(expected);
  });

  it.each([8, 35])('accepts %i characters', length => {
    expect(parseTrackingNumber('dhl', '1'.repeat(length))).not.toBeNull();
  });

  it.each([0, 7, 36])('rejects %i characters', length => {
    expect(parseTrackingNumber('dhl', '1 '.repeat(length))).toBeNull();
  });

  it('rejects null', () => {
    expect(parseTrackingNumber('dhl', null)).toBeNull();
  });
});

describe.each([
  ['dhl', '00340433836442636597', '00340433836442636598'],
  ['dhl', '140318792527', '140318792537'],
  ['dhl', '1234567891', '1234567892'],
  ['dhl', 'RR123456785DE', 'RR123456784DE'],
  ['dpd', '012345678901233', '012345678901243'],
  ['gls', '552502000716', '552502000717'],
  ['hermes', '12345678901231', '12345678901232'],
  ['ups', '1Z999AA10123456784', '1Z999AB10123456784'],
  ['ups', 'K1234567895', 'K1234567896'],
])('check digit of %s %s', (carrier, validNumber, invalidNumber) => {
  it('is valid', () => {
    expect(parseTrackingNumber(carrier, validNumber).checkDigitStatus).toBe(
      'valid',
    );
  });

  it('is invalid after one character changes', () => {
    expect(parseTrackingNumber(carrier, invalidNumber).checkDigitStatus).toBe(
      'invalid',
    );
  });
});

it.each([
  ['dhl', 'JJD000390007882823450'],
  ['dpd', '01234567890123'],
  ['gls', 'ZABC12DE'],
  ['hermes', 'H1000000000000000001'],
  ['unknown', '1Z999AA10123456784'],
])('knows no check digit for %s %s', (carrier, text) => {
  expect(parseTrackingNumber(carrier, text).checkDigitStatus).toBe('unknown');
});

it.each([
  ['1Z999AA10123456784', '1Z 999 AA1 01 2345 6784'],
  ['12345678901231', '1234 5678 9012 31'],
])('formats %s as %s', (trackingNumber, expected) => {
  expect(formatTrackingNumber(trackingNumber)).toBe(expected);
});
