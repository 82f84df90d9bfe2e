import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { LANGUAGES } from '#core';

const source = new URL('../../app/src/', import.meta.url);
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const read = (code) =>
  new Map(flatten(JSON.parse(readFileSync(new URL(`locales/${code}.json`, source)))));
const placeholders = (text) => [...new Set(text.match(/\{+[^{}]*\}+|[{}]/g))].sort();
const english = read('en');

/** Whether a plural form stands for one number only, so that it can say it in a word. */
function isSingleNumber(code, form) {
  const rules = new Intl.PluralRules(code);
  return (
    Array.from({ length: 400 }, (_, count) => rules.select(count)).filter((one) => one === form)
      .length === 1
  );
}

for (const code of Object.keys(LANGUAGES)) {
  test(`${code} has every key, plural form and placeholder, and is translated`, () => {
    const text = read(code);
    const forms = new Intl.PluralRules(code).resolvedOptions().pluralCategories;
    const wanted = [...english.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key) ? forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)) : key,
    );
    assert.deepEqual(
      wanted.filter((key) => !text.get(key)?.trim()),
      [],
      'missing keys',
    );
    assert.deepEqual(
      [...text.keys()].filter((key) => !wanted.includes(key)),
      [],
      'unknown keys',
    );

    for (const [key, value] of text) {
      const original = english.get(key.replace(PLURAL_SUFFIX, '_other'));
      const form = key.match(PLURAL_SUFFIX)?.[1];
      const counted = form && isSingleNumber(code, form) ? `${value}{{count}}` : value;
      assert.deepEqual(placeholders(counted), placeholders(original), `placeholders of ${key}`);
      if (code !== 'en' && original.replace(/{{\w+}}/g, '').length > 32)
        assert.notEqual(value, original, `${key} is still English`);
    }

    // Other letters in a pattern are moment's tokens, and would print something else.
    for (const key of ['weekdayDate', 'fullDate', 'longDate', 'month', 'dateTime']) {
      assert.doesNotMatch(
        text.get(`format.${key}`).replace(/\[[^\]]*\]|YYYY|M{1,4}|DD?|d{2,4}|HH?|mm/g, ''),
        /[A-Za-z]/,
        key,
      );
    }
  });
}

test('every key that the app names exists', () => {
  const code = readdirSync(source, { recursive: true })
    .filter((name) => name.endsWith('.js') && !name.startsWith('generated'))
    .map((name) => readFileSync(new URL(name, source), 'utf8'))
    .join('\n');
  const sections = [...new Set([...english.keys()].map((key) => key.split('.')[0]))];
  const named = [...code.matchAll(new RegExp(`'((?:${sections.join('|')})\\.[\\w.]+)'`, 'g'))].map(
    ([, key]) => key,
  );
  assert.ok(named.length > 200);
  assert.deepEqual(
    named.filter((key) => !english.has(key) && !english.has(`${key}_other`)),
    [],
  );
});
