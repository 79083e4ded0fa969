import fs from 'node:fs';
import path from 'node:path';
import {ERROR_REASONS, LANGUAGES} from '@tidypin/domain';
import {createI18n} from '../../../src/i18n/createI18n';
import {translateError} from '../../../src/i18n/translateError';
import {translations} from '../../../src/i18n/translations';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function readSourceCode(relativeDirectory) {
  const directory = path.join(__dirname, '../../..', relativeDirectory);
  return fs
    .readdirSync(directory, {recursive: true})
    .filter(fileName => fileName.endsWith('.js'))
    .map(fileName => fs.readFileSync(path.join(directory, fileName), 'utf8'))
    .join('\n');
}

function flattenEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenEntries(value, `${prefix}${name}.`),
  );
}

function getCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

/** A plural form may spell its number out, as Arabic does for one and two, so `count` is optional. */
function getPlaceholders(text) {
  return [...new Set(getCaptures(text, /{{(.+?)}}/g))]
    .filter(name => !/^count\b/.test(name))
    .sort();
}

const getBaseKey = key => key.replace(PLURAL_SUFFIX, '');
const appCode = readSourceCode('src');
const englishEntries = flattenEntries(translations.en);
const englishTexts = new Map(
  englishEntries.map(([key, text]) => [getBaseKey(key), text]),
);

describe.each(LANGUAGES)('%s', language => {
  const entries = flattenEntries(translations[language]);

  test('has exactly the English keys, each plural in every form of the language', () => {
    const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = englishEntries.flatMap(([key]) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map(form => `${getBaseKey(key)}_${form}`)
        : key,
    );

    expect(entries.map(([key]) => key).sort()).toEqual(
      [...new Set(expectedKeys)].sort(),
    );
  });

  test('has the placeholders of the English text', () => {
    const mismatches = entries.filter(
      ([key, text]) =>
        String(getPlaceholders(text)) !==
        String(getPlaceholders(englishTexts.get(getBaseKey(key)))),
    );

    expect(mismatches).toEqual([]);
  });

  test('has no empty text', () => {
    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

test('every key that the app names exists', () => {
  const namedKeys = getCaptures(appCode, /(?:\bt\(|Key:)\s*'(\w+\.[\w.-]+)'/g);

  expect(namedKeys.filter(key => !englishTexts.has(key))).toEqual([]);
});

test('every key is named by the app, whole or through a template literal', () => {
  const templatePatterns = getCaptures(
    appCode,
    /`(\w+\.[\w.-]*\$\{[^`]+)`/g,
  ).map(
    template =>
      new RegExp(
        `^${template.replace(/\$\{.+?\}/g, '[\\w-]+').replaceAll('.', '\\.')}$`,
      ),
  );

  const unusedKeys = [...englishTexts.keys()].filter(
    key =>
      !appCode.includes(`'${key}'`) &&
      !templatePatterns.some(pattern => pattern.test(key)),
  );

  expect(unusedKeys).toEqual([]);
});

test('every translated error reason is raised somewhere', () => {
  const reasons = getCaptures(
    [...englishTexts.keys()].join('\n'),
    /\berrors\.([\w-]+)$/gm,
  );

  expect(
    reasons.filter(
      reason => !(reason in ERROR_REASONS) && !appCode.includes(`'${reason}'`),
    ),
  ).toEqual([]);
});

test('every refusal of the server has its own sentence', () => {
  const {t} = createI18n('en');

  const untranslatedReasons = Object.keys(ERROR_REASONS).filter(
    reason => translateError(t, {details: {reason}}) === t('errors.unknown'),
  );

  expect(untranslatedReasons).toEqual([]);
});

test("a user's text is neither escaped nor interpreted", () => {
  const {t} = createI18n('en');
  const name = '<b>$t(common.back) {{name}} & $&';

  expect(t('report.shownAs', {name})).toBe(`Others will see: ${name}`);
});
