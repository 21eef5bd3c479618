import {screen} from '@testing-library/react-native';
import {getSample} from '../../dev/samples';
import {
  advanceTime,
  NOW,
  pressButton,
  readStoredAnalyses,
  renderApp,
  setAppState,
} from '../support/renderApp';

const RESULT_BADGE = 'Document · Payment reminder';

async function takePhoto(options) {
  const app = await renderApp(options);
  await pressButton('Take a photo');
  return app;
}

function resolveAfter(delayMs, value) {
  return new Promise(resolve => setTimeout(resolve, delayMs, value));
}

function stubService(serviceName, methodName, implementation) {
  return {
    configureServices: services =>
      jest
        .spyOn(services[serviceName], methodName)
        .mockImplementation(implementation),
  };
}

describe('acceptance check 4: offline capture', () => {
  it('shows the message and adds no record', async () => {
    const {device, services} = await takePhoto({device: {isOnline: false}});

    expect(screen.getByText('Analysis needs a connection')).toBeOnTheScreen();
    expect(device.getState().analysisRequests).toEqual([]);
    expect(await readStoredAnalyses(services)).toEqual([]);
  });
});

describe('progress', () => {
  it('shows the reading step during text recognition', async () => {
    await takePhoto(
      stubService('textRecognizer', 'recognizeText', () =>
        resolveAfter(5000, ''),
      ),
    );

    expect(
      screen.getByLabelText('Reading the text on your phone'),
    ).toBeOnTheScreen();
  });

  it('shows the writing step during the request', async () => {
    await takePhoto({device: {scenario: 'slow'}});

    expect(screen.getByLabelText('Writing your explanation')).toBeOnTheScreen();
  });
});

describe('consent', () => {
  const FIRST_LAUNCH = {settings: {hasConsented: false}};

  it('sends nothing before the user answers', async () => {
    const {device} = await takePhoto(FIRST_LAUNCH);

    expect(screen.getByText('Before your first analysis')).toBeOnTheScreen();
    expect(device.getState().analysisRequests).toEqual([]);
  });

  it('returns to Home and sends nothing when declined', async () => {
    const {device} = await takePhoto(FIRST_LAUNCH);

    await pressButton('Don’t send');

    expect(screen.getByRole('button', {name: 'Take a photo'})).toBeEnabled();
    expect(device.getState().analysisRequests).toEqual([]);
  });

  it('does not count reading the sheet toward the timeout', async () => {
    await takePhoto(FIRST_LAUNCH);

    await advanceTime(40000);
    await pressButton('Agree and continue');

    expect(screen.getByText(RESULT_BADGE)).toBeOnTheScreen();
  });

  it('is not asked again after a restart', async () => {
    const {restartApp} = await takePhoto(FIRST_LAUNCH);
    await pressButton('Agree and continue');

    await restartApp();
    await pressButton('Take a photo');

    expect(screen.getByText(RESULT_BADGE)).toBeOnTheScreen();
  });
});

describe('failures', () => {
  it.each([
    ['network_error', 'Klarvo could not be reached', 1],
    ['server_error', 'Analysis is not available right now', 1],
    ['rate_limited', 'Please try again shortly.', 1],
    ['refusal', 'Something went wrong', 1],
    ['invalid_json', 'Something went wrong', 2],
  ])(
    '%s shows "%s" after %i request(s)',
    async (scenario, message, requestCount) => {
      const {device} = await takePhoto({device: {scenario}});

      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(device.getState().analysisRequests).toHaveLength(requestCount);
    },
  );

  it('opens Result when the automatic retry is valid', async () => {
    await takePhoto({device: {scenario: 'invalid_json_once'}});

    expect(screen.getByText(RESULT_BADGE)).toBeOnTheScreen();
  });

  it('times out after 30 s', async () => {
    await takePhoto({device: {scenario: 'slow'}});

    await advanceTime(29000);
    expect(screen.getByText('Taking a close look')).toBeOnTheScreen();

    await advanceTime(1000);
    expect(screen.getByText('This is taking too long')).toBeOnTheScreen();
  });

  it('counts the automatic retry toward the same timeout', async () => {
    await takePhoto(
      stubService('analysisClient', 'analyze', () => resolveAfter(20000, '{')),
    );

    await advanceTime(30000);

    expect(screen.getByText('This is taking too long')).toBeOnTheScreen();
  });

  it('retries from memory after the image file is deleted', async () => {
    const {device, services} = await takePhoto({
      device: {scenario: 'server_error'},
    });
    expect(services.fileSystem.listTemporaryFiles()).toEqual([]);

    device.setState({scenario: 'success'});
    await pressButton('Retry');

    expect(screen.getByText(RESULT_BADGE)).toBeOnTheScreen();
  });

  it('sends the image without text when recognition fails', async () => {
    const {device} = await takePhoto(
      stubService('textRecognizer', 'recognizeText', () =>
        Promise.reject(new Error('recognition failed')),
      ),
    );

    expect(device.getState().analysisRequests[0].pages).toEqual([
      {image: expect.any(String), text: ''},
    ]);
  });

  it('names an undecodable image and offers no Retry', async () => {
    await takePhoto(
      stubService('imageResizer', 'resizeImage', () =>
        Promise.reject(new Error('decoding failed')),
      ),
    );

    expect(screen.getByText('This picture cannot be opened')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Retry'})).toBeNull();
  });
});

describe('Cancel', () => {
  it('aborts the request', async () => {
    const {services} = await takePhoto(
      stubService('analysisClient', 'analyze', () => resolveAfter(5000)),
    );

    await pressButton('Cancel');

    const [, {signal}] = services.analysisClient.analyze.mock.lastCall;
    expect(signal.aborted).toBe(true);
  });

  it('creates no record from a reply that arrives afterwards', async () => {
    const reply = getSample('invoice').buildReply('en', NOW);
    const {services} = await takePhoto(
      stubService('analysisClient', 'analyze', () => resolveAfter(5000, reply)),
    );

    await pressButton('Cancel');
    await advanceTime(5000);

    expect(await readStoredAnalyses(services)).toEqual([]);
  });
});

describe('saving the record', () => {
  async function takePhotoWithFullStorage() {
    const app = await renderApp();
    app.device.setState({isStorageFull: true});
    await pressButton('Take a photo');
    return app;
  }

  it('stores no image', async () => {
    const {device, services} = await takePhoto();

    const [{image}] = device.getState().analysisRequests[0].pages;
    const [analysis] = await readStoredAnalyses(services);
    expect(JSON.stringify(analysis)).not.toContain(image);
  });

  it('reports a failed write and keeps the Result', async () => {
    await takePhotoWithFullStorage();

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByText(RESULT_BADGE)).toBeOnTheScreen();
  });

  it('retries a failed write on the next foreground', async () => {
    const {device, services} = await takePhotoWithFullStorage();

    device.setState({isStorageFull: false});
    await setAppState('active');

    expect(await readStoredAnalyses(services)).toHaveLength(1);
  });
});
