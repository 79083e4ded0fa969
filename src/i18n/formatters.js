import {MINUTE_MS} from '@tidypin/domain';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import {ar} from 'date-fns/locale/ar';
import {de} from 'date-fns/locale/de';
import {enUS} from 'date-fns/locale/en-US';
import {es} from 'date-fns/locale/es';
import {fr} from 'date-fns/locale/fr';
import {it} from 'date-fns/locale/it';
import {ptBR} from 'date-fns/locale/pt-BR';
import {zhCN} from 'date-fns/locale/zh-CN';
import {getCountryName} from './countries';

// Hermes has no Intl.RelativeTimeFormat, so date-fns words relative times.
const DATE_FNS_LOCALES = {en: enUS, fr, es, de, it, pt: ptBR, ar, zh: zhCN};

// date-fns writes Latin digits in Arabic, so Intl does too.
const INTL_LOCALES = {en: 'en-GB', ar: 'ar-u-nu-latn'};

const intlFormats = new Map();

/** Constructing a format is a slow native call on Hermes, so each is kept. */
function getIntlFormat(constructorName, language, options) {
  // A date format keeps the time zone in which it was constructed.
  const utcOffset = new Date().getTimezoneOffset();
  const key = JSON.stringify([constructorName, language, options, utcOffset]);
  if (!intlFormats.has(key)) {
    const locale = INTL_LOCALES[language] ?? language;
    intlFormats.set(key, new Intl[constructorName](locale, options));
  }
  return intlFormats.get(key);
}

export function formatNumber(value, language, options) {
  return getIntlFormat('NumberFormat', language, options).format(value);
}

/** Dates are Date objects, ISO 8601 strings or epoch milliseconds, shown in the phone's time zone. */
export function createFormatters(t, language) {
  function formatDate(
    date,
    options = {day: 'numeric', month: 'short', year: 'numeric'},
  ) {
    return getIntlFormat('DateTimeFormat', language, options).format(
      new Date(date),
    );
  }

  function formatTime(date) {
    return formatDate(date, {hour: '2-digit', minute: '2-digit'});
  }

  function formatDay(date) {
    const dayCount = differenceInCalendarDays(Date.now(), date);
    if (dayCount === 0) {
      return t('common.today');
    }
    return dayCount === 1 ? t('common.yesterday') : formatDate(date);
  }

  function formatRelativeTime(date) {
    const now = Date.now();
    if (now - new Date(date) < MINUTE_MS) {
      return t('common.justNow');
    }
    const text = formatDistanceStrict(date, now, {
      addSuffix: true,
      roundingMethod: 'trunc',
      locale: DATE_FNS_LOCALES[language],
    });
    // date-fns leaves the Arabic dual in the nominative, but "ago" governs the genitive.
    return language === 'ar' ? text.replace(/ان$/, 'ين') : text;
  }

  function formatDistance(distanceMeters) {
    const roundedMeters = Math.round(distanceMeters);
    if (roundedMeters < 1000) {
      return t('common.meters', {value: formatNumber(roundedMeters, language)});
    }
    const maximumFractionDigits = roundedMeters < 10_000 ? 1 : 0;
    return t('common.kilometers', {
      value: formatNumber(roundedMeters / 1000, language, {
        maximumFractionDigits,
      }),
    });
  }

  return {
    formatDate,
    formatTime,
    formatDay,
    formatRelativeTime,
    formatDistance,
    formatDateTime: date =>
      t('common.dayAndTime', {day: formatDay(date), time: formatTime(date)}),
    formatNumber: (value, options) => formatNumber(value, language, options),
    formatPercent: fraction =>
      formatNumber(fraction, language, {style: 'percent'}),
    formatCountry: countryCode => getCountryName(countryCode, language),
    formatList: texts => texts.join(t('common.listSeparator')),
  };
}
