import { readdirSync, readFileSync } from 'node:fs';

import { en } from '../../src/shared/i18n/locales/en';
import { tr } from '../../src/shared/i18n/locales/tr';

const flatten = (node, prefix = '') =>
  Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`)
  );

const source = readdirSync('src', { recursive: true })
  .filter((file) => /\.tsx?$/.test(file) && !/__tests__|locales/.test(file))
  .map((file) => readFileSync(`src/${file}`, 'utf8'))
  .join('\n');

test('both languages have the same keys, with the same placeholders', () => {
  const outline = (wording) =>
    flatten(wording).map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort()]);
  expect(outline(tr)).toEqual(outline(en));
});

test('every key is used', () => {
  // A key built in code, such as `gold.type.${type}`, uses every key under its fixed start.
  const starts = [...source.matchAll(/t\(\s*`([\w.]+)\$\{/g)].map(([, start]) => start);
  const unused = flatten(en)
    .map(([key]) => key.replace(/_(one|other)$/, ''))
    .filter(
      (key) => !source.includes(`'${key}'`) && !starts.some((start) => key.startsWith(start))
    );
  expect(unused).toEqual([]);
});
