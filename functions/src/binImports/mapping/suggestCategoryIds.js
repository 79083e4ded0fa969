import {normalizeText, splitWords} from '../parsing/columnNames.js';

const PACKAGING_TERMS = [
  'packaging',
  'emballage',
  'envases',
  'verpackung',
  'imballaggi',
  'embalage',
];

// Terms that waste departments use besides a category's own labels, by category key.
const SYNONYMS = {
  plastic: [...PACKAGING_TERMS, 'kunststoff'],
  glass: ['bottle bank', 'altglas'],
  metal: [...PACKAGING_TERMS, 'cans', 'alumin'],
  paper: ['cardboard', 'carton', 'karton', 'altpapier'],
  organic: [
    'food',
    'compost',
    'kompost',
    'bioabf',
    'biodechet',
    'biomull',
    'biotonne',
    'biowaste',
    'bio waste',
  ],
  electronic: ['electric', 'elektro', 'batter', 'weee'],
  hazardous: ['biohazard', 'sonderabf'],
};

function containsTerm(words, term) {
  // Chinese has no spaces between words. Elsewhere a term must start a word: "Plastics", not "Douglas".
  return words.includes(/\p{Script=Han}/u.test(term) ? term : ` ${term}`);
}

/** Returns the ids of the categories that a cell names, in any of the app's languages. */
export function suggestCategoryIds(cell, categories) {
  const words = ` ${splitWords(cell).join(' ')}`;
  return categories
    .filter(({key, labels}) =>
      [
        ...Object.values(labels),
        ...(Object.hasOwn(SYNONYMS, key) ? SYNONYMS[key] : []),
      ].some(term => containsTerm(words, normalizeText(term))),
    )
    .map(category => category.id);
}
