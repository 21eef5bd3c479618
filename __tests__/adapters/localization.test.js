import {I18nManager, NativeModules} from 'react-native';

// The libraries read their native modules on import.
NativeModules.RNLocalize = {
  getLocales: () => [{languageTag: 'zh-Hans-CN'}, {languageTag: 'de-DE'}],
};
NativeModules.RNRestart = {restart: jest.fn(), getReason: jest.fn()};
const {localization} = require('../../includes/adapters/localization');

const {allowRTL, forceRTL} = NativeModules.I18nManager;
const {getReason, restart} = NativeModules.RNRestart;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.replaceProperty(I18nManager, 'isRTL', false);
});

describe('localization', () => {
  it('lists the system locales in order', () => {
    expect(localization.getSystemLocales()).toEqual(['zh-Hans-CN', 'de-DE']);
  });

  it.each([true, false])('locks both flags to isRTL %s', isRTL => {
    jest.replaceProperty(I18nManager, 'isRTL', isRTL);

    localization.lockLayoutDirection();

    expect(allowRTL).toHaveBeenCalledWith(isRTL);
    expect(forceRTL).toHaveBeenCalledWith(isRTL);
  });

  it.each([
    ['rtl', true],
    ['ltr', false],
  ])(
    'sets both flags for %s before it restarts',
    async (direction, expected) => {
      localization.restartInDirection(direction);

      expect(allowRTL).toHaveBeenCalledWith(expected);
      expect(forceRTL).toHaveBeenCalledWith(expected);
      expect(restart).not.toHaveBeenCalled();
      await jest.advanceTimersByTimeAsync(500);
      expect(restart).toHaveBeenCalledWith(direction);
    },
  );

  it.each([
    ['rtl', 'rtl'],
    [undefined, null],
  ])('maps the restart reason %s to %s', async (reason, expected) => {
    getReason.mockResolvedValue(reason);

    expect(await localization.getRestartDirection()).toBe(expected);
  });
});
