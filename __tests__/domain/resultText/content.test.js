import {buildAnalysis, buildOutputs} from './support';

describe.each(['plainText', 'speechText', 'html'])('%s', outputName => {
  function buildOutput(sampleId, overrides, recordChanges) {
    return buildOutputs({
      ...buildAnalysis(sampleId, overrides),
      ...recordChanges,
    })[outputName];
  }

  it.each([
    ['payment-reminder', '€148.20'],
    ['payment-reminder', '20 January 2027'],
    ['payment-reminder', 'This does not replace legal advice.'],
    ['payment-reminder', 'A reminder that a payment is late.'],
    ['notice', 'Counts as received: 8 January 2027'],
    ['notice', 'An objection may need a signed letter.'],
    ['direct-debit', 'Do not transfer.'],
    ['refund', 'You get back'],
    ['suspicious-demand', 'It tells you not to talk to your bank.'],
    ['suspicious-demand', 'The sender asks for'],
    ['suspicious-demand', 'This IBAN is not valid'],
    ['parcel', 'UPS'],
    ['medicine', 'This does not replace medical advice.'],
    ['medicine', 'at most 3 tablets a day'],
    ['landmark', 'Its history'],
    ['wine', 'Goes well with'],
    ['quiz', 'B · Carbon dioxide'],
    ['quiz', 'Likely'],
    ['nature', 'Never eat this based on a photo'],
    ['unknown', 'What this shows'],
    ['unreadable', 'Please take a new photo'],
  ])('of %s has "%s"', (sampleId, expected) => {
    expect(buildOutput(sampleId)).toContain(expected);
  });

  it.each([
    ['amount', '148,20'],
    ['due date', '20.01.2027'],
    ['IBAN', '3704 0044'],
    ['reference', '4471 0926'],
    ['other amount', '143,20'],
  ])('warns about an unverified %s', (_, printedValue) => {
    const text = buildAnalysis('payment-reminder').fullText.replaceAll(
      printedValue,
      '',
    );

    expect(
      buildOutput('payment-reminder', {text}).match(
        /Please compare with the page/g,
      ),
    ).toHaveLength(1);
  });

  it('has no comparison warning when every value is verified', () => {
    expect(buildOutput('payment-reminder')).not.toContain('Please compare');
  });

  it.each([
    ['payment-reminder', 'Please compare the numbers and dates in this reply'],
    ['medicine', 'Please compare with the package'],
    ['parcel', 'Please compare with the label'],
  ])('of an unverified %s has "%s"', (sampleId, expected) => {
    expect(buildOutput(sampleId, {text: 'Unrelated'})).toContain(expected);
  });

  it.each(['invoice', 'medicine', 'parcel'])(
    'of %s without recognized text says that nothing was checked',
    sampleId => {
      expect(buildOutput(sampleId, {text: ''})).toContain(
        'nothing here was checked',
      );
    },
  );

  it.each([
    ['landmark', 'This may be a different place.'],
    ['nature', 'This may be a different species.'],
    ['quiz', 'This answer may be wrong.'],
  ])('of an uncertain %s has "%s"', (sampleId, expected) => {
    expect(buildOutput(sampleId, {reply: {confidence: 'uncertain'}})).toContain(
      expected,
    );
  });

  it('says which pages were read', () => {
    expect(
      buildOutput('contract', {}, {pageCount: 12, analyzedPageCount: 5}),
    ).toContain('Pages 1–5 of 12 were read.');
  });

  it('says that a page was truncated', () => {
    expect(buildOutput('contract', {}, {isTextTruncated: true})).toContain(
      'only its first part was read',
    );
  });

  it('says that a calculated deadline may have passed', () => {
    const outputs = buildOutputs(
      buildAnalysis('notice'),
      new Date('2027-02-09T12:00:00'),
    );

    expect(outputs[outputName]).toContain('This deadline may have passed.');
  });

  it('names both numbers when the check digit fails', () => {
    const output = buildOutput('parcel', {
      details: {carrier: 'dhl', trackingNumber: '140318792537'},
      text: '140318792527',
    });

    expect(output.replace(/[ ,]/g, '')).toMatch(
      /140318792537.*doesnotmatch.*140318792527/s,
    );
  });

  it('does not present missing side effects as none', () => {
    expect(buildOutput('medicine', {details: {sideEffects: []}})).toContain(
      'Klarvo has no information on this.',
    );
  });

  it('omits unverified dosing', () => {
    expect(buildOutput('medicine', {text: 'Ibuprofen 400 mg'})).not.toMatch(
      /3 tablet/i,
    );
  });

  it("omits a direct debit's IBAN", () => {
    expect(buildOutput('direct-debit')).not.toMatch(/IBAN|D ?E ?5 ?5/);
  });

  it('omits the days left, which become wrong', () => {
    expect(buildOutput('payment-reminder')).not.toContain('10 days');
  });
});
