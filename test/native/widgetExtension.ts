import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import vm from 'node:vm';

const REPOSITORY_ROOT = path.join(__dirname, '../..');

function buildExtensionBundle() {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'emberset-widgets-'));
  const bundlePath = path.join(outputDirectory, 'ExpoWidgets.bundle');
  const scriptPath = path.join(
    REPOSITORY_ROOT,
    'node_modules/expo-widgets/scripts/build-bundle.mjs',
  );
  try {
    execFileSync(process.execPath, [scriptPath, REPOSITORY_ROOT, '--bundle-output', bundlePath], {
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1' },
      stdio: 'pipe',
    });
    return fs.readFileSync(bundlePath, 'utf8');
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
}

/**
 * Returns a function that evaluates a compiled layout as the iOS widget extension does: in an
 * empty JavaScript context that has loaded only the expo-widgets bundle.
 */
export function createLayoutRenderer() {
  const context = vm.createContext({});
  vm.runInContext(buildExtensionBundle(), context);
  return (layout, props, environment) =>
    vm.runInContext(
      `__expoWidgetLayout = (${layout});
       __expoWidgetRender(${JSON.stringify(props)}, ${JSON.stringify(environment)});`,
      context,
    );
}
