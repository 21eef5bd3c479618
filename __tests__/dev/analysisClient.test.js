import {createStore} from 'zustand/vanilla';
import {createFakeAnalysisClient} from '../../dev/fakes/analysisClient';

const REQUEST = {
  pages: [{image: null, text: 'Rechnung'}],
  category: 'auto',
  language: 'en',
};
const INVOICE_REPLY = {title: 'A bill for your bike repair'};

function createFixture(scenario, inputSampleId = 'invoice') {
  const device = createStore(() => ({
    scenario,
    inputSampleId,
    analysisRequests: [],
  }));
  const client = createFakeAnalysisClient(device);
  const controller = new AbortController();
  const sendRequest = () =>
    client.analyze(REQUEST, {signal: controller.signal});
  return {device, controller, sendRequest};
}

describe('fake analysis client', () => {
  beforeEach(() => {
    jest.useFakeTimers();
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  it('resolves the reply of the sample selected at call time', async () => {
    const {device, sendRequest} = createFixture('success');
    device.setState({inputSampleId: 'parcel'});

    expect(await sendRequest()).toMatchObject({title: 'A UPS parcel'});
  });

  it('records every request, including failed ones', async () => {
    const {device, sendRequest} = createFixture('refusal');
    await Promise.allSettled([sendRequest(), sendRequest()]);

    expect(device.getState().analysisRequests).toEqual([REQUEST, REQUEST]);
  });

  it('resolves the unknown category in the unknown scenario', async () => {
    const {sendRequest} = createFixture('unknown');

    expect(await sendRequest()).toMatchObject({details: {category: 'unknown'}});
  });

  it.each(['success', 'unknown'])(
    'gives no sample reply without an inputSampleId in %s',
    async scenario => {
      const {sendRequest} = createFixture(scenario, null);

      expect(await sendRequest()).toMatchObject({
        title: 'No model is configured',
      });
    },
  );

  it('resolves truncated JSON in invalid_json', async () => {
    const body = await createFixture('invalid_json').sendRequest();

    expect(body).toMatch(/^\{"title":/);
    expect(() => JSON.parse(body)).toThrow(SyntaxError);
  });

  it('fails the first request of each analysis in invalid_json_once', async () => {
    const {sendRequest} = createFixture('invalid_json_once');

    expect(await sendRequest()).toEqual(expect.any(String));
    expect(await sendRequest()).toMatchObject(INVOICE_REPLY);
    expect(await sendRequest()).toEqual(expect.any(String));
  });

  it.each([
    ['refusal', 'refused'],
    ['rate_limited', 'rate_limited'],
    ['server_error', 'model_unavailable'],
    ['network_error', 'network_error'],
  ])('rejects in %s with code %s', async (scenario, code) => {
    await expect(createFixture(scenario).sendRequest()).rejects.toMatchObject({
      name: 'AnalysisError',
      code,
    });
  });

  it('delays a slow reply by 35 seconds', async () => {
    const handleReply = jest.fn();
    createFixture('slow').sendRequest().then(handleReply);

    await jest.advanceTimersByTimeAsync(34999);
    expect(handleReply).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(handleReply).toHaveBeenCalledTimes(1);
  });

  it('cancels a slow reply and its timer on abort', async () => {
    const {controller, sendRequest} = createFixture('slow');
    const pendingReply = sendRequest();
    controller.abort();

    await expect(pendingReply).rejects.toMatchObject({code: 'network_error'});
    expect(jest.getTimerCount()).toBe(0);
  });

  it('rejects when the signal is already aborted', async () => {
    const {controller, sendRequest} = createFixture('success');
    controller.abort();

    await expect(sendRequest()).rejects.toMatchObject({code: 'network_error'});
  });
});
