import {scoreAnalysis} from '../../dev/eval/scoreAnalysis';
import {buildSampleAnalysis} from '../../dev/sampleAnalyses';

// 148.20 EUR, due on 2027-01-20.
const PAYMENT_REMINDER = buildSampleAnalysis('payment-reminder', {
  now: new Date('2027-01-10T09:41:00'),
});

function scoreField(field, expected, analysis = PAYMENT_REMINDER) {
  return scoreAnalysis(analysis, {category: 'document', expected}).filter(
    score => score.field === field,
  );
}

describe('scoreAnalysis', () => {
  it.each([
    ['2027-01-20', 'exact'],
    ['2027-01-21', 'early'],
    ['2027-01-19', 'late'],
  ])('scores the deadline against %s as %s', (dueDate, outcome) => {
    expect(scoreField('deadline', {dueDate})).toMatchObject([{outcome}]);
  });

  it('reports a deadline that the reply omits', () => {
    const deadlines = [{dueDate: '2027-01-20'}, {dueDate: '2027-02-01'}];

    expect(scoreField('deadline', {deadlines})).toMatchObject([
      {outcome: 'exact'},
      {outcome: 'missing'},
    ]);
  });

  it('reports a wrong amount that is marked verified', () => {
    expect(scoreField('amount', {amount: 143.2})).toMatchObject([
      {outcome: 'wrong', isVerified: true},
    ]);
  });

  it('scores an amount in another currency as wrong', () => {
    expect(
      scoreField('amount', {amount: 148.2, currency: 'USD'}),
    ).toMatchObject([{outcome: 'wrong'}]);
  });

  it('scores a tracking number with another carrier as wrong', () => {
    const expected = {carrier: 'dhl', trackingNumber: '1Z999AA10123456784'};

    expect(
      scoreField('trackingNumber', expected, buildSampleAnalysis('parcel')),
    ).toMatchObject([{outcome: 'wrong'}]);
  });
});
