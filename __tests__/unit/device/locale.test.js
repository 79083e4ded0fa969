import {I18nManager} from 'react-native';
import RNRestart from 'react-native-restart';
import {locale} from '../../../src/services/device/locale';

jest.mock('react-native-restart', () => ({restart: jest.fn()}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [
    {languageTag: 'ar-EG', languageCode: 'ar'},
    {languageTag: 'zh-Hans-CN', languageCode: 'zh'},
  ],
}));

test('lists languages without their region or script', () => {
  expect(locale.getPreferredLanguages()).toEqual(['ar', 'zh']);
});

test.each([true, false])(
  'sets both direction flags to %s before restarting',
  isRightToLeft => {
    const calls = [];
    jest
      .spyOn(I18nManager, 'allowRTL')
      .mockImplementation(value => calls.push(['allowRTL', value]));
    jest
      .spyOn(I18nManager, 'forceRTL')
      .mockImplementation(value => calls.push(['forceRTL', value]));
    RNRestart.restart.mockImplementation(() => calls.push(['restart']));

    locale.restartWithDirection(isRightToLeft);

    expect(calls).toEqual([
      ['allowRTL', isRightToLeft],
      ['forceRTL', isRightToLeft],
      ['restart'],
    ]);
  },
);
