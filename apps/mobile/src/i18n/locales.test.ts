import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { createI18n, TRANSLATIONS } from '.';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const PLURAL = /_(zero|one|two|few|many|other)$/;
const english = new Map(flatten(TRANSLATIONS.en));
const placeholdersOf = (text) => [...new Set(text.match(/{{[^}]*}}/g))].sort();

describe.each(Object.keys(TRANSLATIONS))('%s', (language) => {
  const texts = flatten(TRANSLATIONS[language]);

  test('has every key, with exactly the plural forms of its grammar', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const wanted = [...english.keys()].flatMap((key) =>
      PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : key,
    );
    expect(texts.map(([key]) => key).sort()).toEqual([...new Set(wanted)].sort());
  });

  test('has no blank text, and the placeholders that English has', () => {
    const faulty = texts.filter(
      ([key, text]) =>
        !text.trim() ||
        String(placeholdersOf(text)) !==
          String(placeholdersOf(english.get(key.replace(PLURAL, '_other')) ?? '')),
    );
    expect(faulty).toEqual([]);
  });

  test('gives each top-level key to one file, since a second would replace it', () => {
    const folder = join(import.meta.dirname, 'locales', language);
    const files = readdirSync(folder).filter((name) => name.endsWith('.json'));
    const keys = files.flatMap((name) => Object.keys(JSON.parse(readFileSync(join(folder, name), 'utf8'))));
    expect(keys.sort()).toEqual(Object.keys(TRANSLATIONS[language]).sort());
  });
});

test('every key is used', () => {
  const folders = [
    'app',
    'components',
    'constants',
    'hooks',
    'src',
    'widgets',
    '../../packages/core/src',
  ].map((name) => join(import.meta.dirname, '../..', name));
  const source = folders
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name)))
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
  const names = new Set(source.match(/[\w-]+/g));
  // A key built in a template counts when what fills the gap is named somewhere in the source.
  const templates = [...source.matchAll(/`(\w+\.[^`\n]*\${[^`\n]*)`/g)].map(
    ([, template]) =>
      new RegExp(
        `^${template
          .split(/\${[^}]*}/)
          .map((part) => part.replace(/\W/g, '\\$&'))
          .join('([\\w-]+)')}$`,
      ),
  );
  const isUsed = (key) =>
    source.includes(`'${key}'`) ||
    (source.includes(`'${key.split('.')[0]}', { returnObjects`) && names.has(key.split('.').at(-1))) ||
    templates.some((template) =>
      template
        .exec(key)
        ?.slice(1)
        .every((gap) => names.has(gap)),
    );
  expect([...english.keys()].map((key) => key.replace(PLURAL, '')).filter((key) => !isUsed(key))).toEqual([]);
});

test('a user’s text is never read as a placeholder or a nested key', () => {
  const saved = '{{target}} $t(common.save) <b>&';
  expect(createI18n().t('goals.savedOf', { saved, target: '$&' })).toBe(`${saved} of $&`);
});
