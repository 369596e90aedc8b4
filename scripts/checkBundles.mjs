// Checks the Hermes bundles that `npm run export:native` wrote to dist/.

import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { test } from 'node:test';

const MAX_BUNDLE_BYTES = 5_000_000;
const PREVIEW_OR_TEST_SOURCE =
  /^\/(dev|test|e2e|benchmark)\/|\.test\.tsx?$|\/(sql\.js|react-native-web)\//;

const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));

for (const platform of ['ios', 'android']) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

  test(`the ${platform} bundle contains the phone's entry point`, () => {
    assert.ok(sources.includes('/index.ts'));
  });

  test(`the ${platform} bundle contains no preview or test code`, () => {
    assert.deepEqual(
      sources.filter(source => PREVIEW_OR_TEST_SOURCE.test(source)),
      [],
    );
  });

  test(`the ${platform} bundle is at most ${MAX_BUNDLE_BYTES} bytes`, context => {
    const { size } = statSync(bundlePath);
    context.diagnostic(`${size} bytes`);
    assert.ok(size <= MAX_BUNDLE_BYTES, `${bundlePath} has ${size} bytes`);
  });
}
