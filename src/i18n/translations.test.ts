import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { en } from './en';
import { he } from './he';

const PLURAL_SUFFIX = /_(zero|one|two|other)$/;

function flattenEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

const englishTexts = Object.fromEntries(flattenEntries(en));
const hebrewTexts = Object.fromEntries(flattenEntries(he));

function getBaseKeys(texts) {
  return [...new Set(Object.keys(texts).map((key) => key.replace(PLURAL_SUFFIX, '')))].sort();
}

function getPlaceholders(text) {
  return [...text.matchAll(/{{(\w+)/g)].map((match) => match[1]).sort();
}

test('English and Hebrew have the same keys', () => {
  expect(getBaseKeys(hebrewTexts)).toEqual(getBaseKeys(englishTexts));
});

test.each([
  ['English', englishTexts, ['one', 'other']],
  ['Hebrew', hebrewTexts, ['one', 'two', 'other']],
])('every %s plural has all of its forms', (_language, texts, forms) => {
  const missingKeys = Object.keys(englishTexts)
    .filter((key) => key.endsWith('_other'))
    .flatMap((key) => forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)))
    .filter((key) => !(key in texts));

  expect(missingKeys).toEqual([]);
});

test('each Hebrew text has the placeholders of its English text', () => {
  const mismatchedKeys = Object.keys(englishTexts)
    .filter((key) => !/_(zero|one)$/.test(key))
    .filter(
      (key) => `${getPlaceholders(englishTexts[key])}` !== `${getPlaceholders(hebrewTexts[key])}`,
    );

  expect(mismatchedKeys).toEqual([]);
});

/** A pattern for each key in the source. A `${…}` stands for one segment. */
function listKeyPatterns() {
  const sourceDirectory = path.join(__dirname, '..');
  const source = readdirSync(sourceDirectory, { recursive: true })
    .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
    .map((name) => readFileSync(path.join(sourceDirectory, name), 'utf8'))
    .join('\n')
    .replace(/\$\{[^}(]+\}/g, '*');
  const keys = source.match(/(?<=['`])[a-z]\w+\.[\w.*]+(?=['`])/g);
  return [...new Set(keys)].map((key) => new RegExp(`^${key.replaceAll('*', '\\w+')}$`));
}

test('every text is used', () => {
  const patterns = listKeyPatterns();
  const unusedKeys = getBaseKeys(englishTexts)
    // The server's error codes select these, and a legal document shows all of its sections.
    .filter((key) => !/\.(errors|sections)\./.test(key))
    .filter((key) => !patterns.some((pattern) => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});
