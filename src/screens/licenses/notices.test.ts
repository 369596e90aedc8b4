import { readFileSync } from 'node:fs';

import { dependencies } from '../../../package.json';
import notices from './notices.json';

// `npm run generate:licenses` updates notices.json.

const findNotice = name =>
  [...notices.assets, ...notices.packages].find(notice => notice.names.includes(name));

test.each(Object.keys(dependencies))('the notices list %s under its license', name => {
  const { license } = JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8'));

  expect(findNotice(name)).toMatchObject({ license });
});

test('the notices list only installed packages', () => {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  const installedNames = Object.keys(packages).map(path => path.split('node_modules/').pop());

  expect(installedNames).toEqual(
    expect.arrayContaining(notices.packages.flatMap(notice => notice.names)),
  );
});

test.each([
  ['Manrope', 'The Manrope Project Authors', 'SIL OPEN FONT LICENSE Version 1.1'],
  ['CMU ARCTIC SLT voice', 'Carnegie Mellon University', 'Any modifications must be clearly'],
  ['react-native', 'Meta Platforms', 'Permission is hereby granted'],
  ['heroui-native', 'NextUI', 'Grant of Patent License'],
])('the notice of %s has its copyright and its terms', (name, holder, phrase) => {
  const { copyright, termsIndex } = findNotice(name);

  expect(copyright).toContain(holder);
  expect(notices.terms[termsIndex]).toContain(phrase);
});
