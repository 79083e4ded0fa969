import {isCalledByApp} from './isCalledByApp';

/** For APIs that firebase-admin or the functions, which seed the tests, may need. */
function hideFromApp(owner, name) {
  const implementation = owner[name];
  Object.defineProperty(owner, name, {
    configurable: true,
    get: function getImplementation() {
      return isCalledByApp(getImplementation) ? undefined : implementation;
    },
  });
}

hideFromApp(Array.prototype, 'toSorted');
hideFromApp(global, 'structuredClone');
hideFromApp(global, 'TextDecoder');

delete Array.fromAsync;
delete Map.groupBy;
delete Object.groupBy;
delete Intl.DisplayNames;
delete Intl.ListFormat;
delete Intl.Locale;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.Segmenter;
