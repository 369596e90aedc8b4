// Writes the notices that the Licenses screen shows. It lists the direct dependencies and every
// package in the source maps of `npm run export:native`, and stores equal terms once.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const BUNDLE_DIRECTORY = 'dist/_expo/static/js';
const OUTPUT_PATH = 'src/screens/licenses/notices.json';

const TERMS_START =
  /Permission is hereby|Permission to use|Redistribution and use|Apache License|This Font Software/;
const APACHE_TERMS_END = 'END OF TERMS AND CONDITIONS';

const readText = path => readFileSync(path, 'utf8').replaceAll('\r\n', '\n');
const readJson = path => JSON.parse(readText(path));

function listPackageDirectories() {
  const bundledDirectories = readdirSync(BUNDLE_DIRECTORY, { recursive: true })
    .filter(path => path.endsWith('.map'))
    .flatMap(path => readJson(join(BUNDLE_DIRECTORY, path)).sources)
    .flatMap(source => source.match(/(node_modules\/(@[^/]+\/)?[^/]+\/)+/)?.[0] ?? []);
  const directDirectories = Object.keys(readJson('package.json').dependencies).map(
    name => `node_modules/${name}/`,
  );
  return [...new Set([...directDirectories, ...bundledDirectories.sort()])];
}

/** Joins the lines of each paragraph, so that the text wraps to the screen. */
function reflowText(text) {
  return text
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/-{3,}/g, '').replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

/** The copyright lines precede the terms, except in the appendix of the Apache license. */
function parseLicenseFile(path) {
  const text = readText(path);
  const termsIndex = text.search(TERMS_START);
  if (termsIndex === -1) throw new Error(`TERMS_START does not match the license in ${path}`);
  const [terms, appendix = ''] = text.slice(termsIndex).split(APACHE_TERMS_END);
  const headerParagraphs = reflowText(text.slice(0, termsIndex)).split('\n\n');
  const copyrights = [
    ...headerParagraphs.filter(paragraph => /copyright|©/i.test(paragraph)),
    ...(appendix.match(/Copyright .*/g) ?? []),
  ];
  return { copyright: copyrights.join('\n'), terms: reflowText(terms) };
}

function readPackage(directory) {
  const { name, license, author = '' } = readJson(join(directory, 'package.json'));
  const fileName = readdirSync(directory).find(entry => /^(mit-)?licen[sc]e/i.test(entry));
  if (fileName) return { name, license, ...parseLicenseFile(join(directory, fileName)) };
  const authorName = (author.name ?? author).replace(/\s*[<(].*/, '');
  return { name, license, copyright: authorName && `By ${authorName}`, terms: null };
}

/** Parses Debian's copyright format, leaving out the stanza about the Debian packaging. */
function parseVoiceLicense(path) {
  const stanzas = readText(path)
    .split('\n\n')
    .filter(stanza => !stanza.startsWith('Files: debian/'));
  const holders = stanzas.flatMap(
    stanza => stanza.match(/^Copyright:([^]*?)\nLicense:/m)?.[1].split('\n') ?? [],
  );
  const terms = stanzas.filter(stanza => stanza.startsWith('License:')).join('\n\n');
  return {
    copyright: [...new Set(holders.map(holder => reflowText(`Copyright ${holder}`)))].join('\n'),
    terms: reflowText(terms.replace(/^ \.$/gm, '').replace(/^License: (.*)/gm, '$1\n')),
  };
}

const termsByKey = new Map();

/** Terms that differ only in case, spacing or punctuation share an index. */
function getTermsIndex(terms) {
  const key = terms.toLowerCase().replace(/\W/g, '');
  if (!termsByKey.has(key)) termsByKey.set(key, terms);
  return [...termsByKey.keys()].indexOf(key);
}

/** Merges the entries that have the same copyright and terms. The first name is the title. */
function buildNotices(entries) {
  const notices = new Map();
  for (const { name, license, copyright, terms } of entries) {
    // A package without a license file gets the terms that its manifest names.
    const source = entries.find(entry => entry.license === license && entry.terms !== null);
    if (!terms && !source) throw new Error(`No package has the terms of ${license} for ${name}`);
    const termsIndex = getTermsIndex(terms ?? source.terms);
    const key = `${termsIndex} ${copyright}`;
    if (!notices.has(key)) notices.set(key, { names: [], license, copyright, termsIndex });
    const { names } = notices.get(key);
    if (!names.includes(name)) names.push(name);
  }
  return [...notices.values()];
}

const getSortKey = ({ names }) => names[0].replace('@', '');

const assets = buildNotices([
  { name: 'Manrope', license: 'OFL-1.1', ...parseLicenseFile('assets/fonts/OFL.txt') },
  {
    name: 'CMU ARCTIC SLT voice',
    license: 'Festival, BSD-3-Clause',
    ...parseVoiceLicense('assets/sounds/VOICE-LICENSE.txt'),
  },
]);
const packages = buildNotices(listPackageDirectories().map(readPackage)).sort((first, second) =>
  getSortKey(first).localeCompare(getSortKey(second), 'en'),
);
writeFileSync(OUTPUT_PATH, JSON.stringify({ assets, packages, terms: [...termsByKey.values()] }));
