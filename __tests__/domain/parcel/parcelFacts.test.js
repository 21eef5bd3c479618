import {buildSampleAnalysis} from '../../../dev/sampleAnalyses';
import {buildParcelFacts} from '../../../includes/domain/parcel/parcelFacts';

const VALID_NUMBER = '140318792527';
const MISREAD_NUMBER = '140318792537';

function buildDhlFacts(trackingNumber, text) {
  return buildParcelFacts(
    buildSampleAnalysis('parcel', {
      details: {carrier: 'dhl', trackingNumber},
      text,
    }),
  );
}

it('returns null for another category', () => {
  expect(buildParcelFacts(buildSampleAnalysis('wine'))).toBeNull();
});

it('treats a number that is too short as missing', () => {
  expect(buildDhlFacts('ABC123', 'ABC123')).toMatchObject({
    trackingNumber: null,
    trackingUrl: null,
  });
});

describe('needsComparison', () => {
  it.each([
    [false, 'a valid, printed number', VALID_NUMBER, '14.0318 792.527'],
    [true, 'a valid number that is not printed', VALID_NUMBER, 'DHL Paket'],
    [
      true,
      'a printed number with a wrong check digit',
      MISREAD_NUMBER,
      MISREAD_NUMBER,
    ],
    [false, 'a valid number without recognized text', VALID_NUMBER, ''],
    [false, 'a missing number', null, 'DHL Paket'],
  ])('is %s for %s', (expected, _, trackingNumber, text) => {
    expect(buildDhlFacts(trackingNumber, text).needsComparison).toBe(expected);
  });
});

describe('alternative', () => {
  it.each([
    ['printed in groups after a label', 'Sendungsnr.: 14.0318 792.527'],
    ['printed twice', '140318792527\n1403 1879 2527'],
    [
      'beside a phone number that passes by chance',
      'Tel. 1234567891\n140318792527',
    ],
  ])('is the valid number %s', (_, text) => {
    expect(buildDhlFacts(MISREAD_NUMBER, text).alternative.trackingNumber).toBe(
      '140318792527',
    );
  });

  it.each([
    ['two numbers pass', '140318792527\n00340433836442636597'],
    ['the valid digits are part of a longer number', '77 1403 1879 2527 123'],
    ['the number passes only for another carrier', '1Z999AA10123456784'],
    ['no text was recognized', ''],
  ])('is null when %s', (_, text) => {
    expect(buildDhlFacts(MISREAD_NUMBER, text).alternative).toBeNull();
  });

  it("is null when the model's number is valid", () => {
    expect(
      buildDhlFacts(VALID_NUMBER, '00340433836442636597').alternative,
    ).toBeNull();
  });

  it("does not replace the model's number", () => {
    expect(buildDhlFacts(MISREAD_NUMBER, VALID_NUMBER).trackingNumber).toBe(
      '140318792537',
    );
  });
});
