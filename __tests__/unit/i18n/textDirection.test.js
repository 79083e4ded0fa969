import {I18nManager} from 'react-native';
import {createI18n} from '../../../src/i18n/createI18n';
import {joinDetails} from '../../../src/utils/joinDetails';

jest.mock('react-native', () => ({I18nManager: {}}));

describe('interpolation', () => {
  test.each([
    ['ar', 'Maya K.', 'بواسطة \u2068Maya K.\u2069'],
    ['ar', 'maya@example.org', 'بواسطة maya@example.org'],
    ['en', 'Maya K.', 'By Maya K.'],
    ['en', '<Tom & Jo/>', 'By <Tom & Jo/>'],
  ])('in %s of %j gives %j', (language, name, expectedText) => {
    const {t} = createI18n(language);

    expect(t('admin.audit.byAdmin', {name})).toBe(expectedText);
  });
});

describe('joinDetails', () => {
  test.each([
    [false, ['Li Wei', null, '07:43'], 'Li Wei · 07:43'],
    [
      true,
      ['Li Wei', '07:43 م'],
      '\u200F\u2068Li Wei\u2069 · \u206807:43 م\u2069',
    ],
    [true, [null, false], ''],
  ])('with isRTL %s joins %j as %j', (isRTL, parts, expectedText) => {
    I18nManager.isRTL = isRTL;

    expect(joinDetails(...parts)).toBe(expectedText);
  });
});
