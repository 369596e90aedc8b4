// Generates the iOS and Android projects in a temporary directory and checks their configuration.

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';

import plistModule from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, IOSConfig } = configPlugins;

const REPOSITORY_ROOT = fileURLToPath(new URL('..', import.meta.url));
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins', 'src/widgets'];
const FONT_FILES = ['Manrope-Bold.ttf', 'Manrope-ExtraBold.ttf', 'Manrope-Medium.ttf'];
const APP_GROUP_ENTITLEMENTS = { 'com.apple.security.application-groups': ['group.app.emberset'] };

const projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'emberset-prebuild-'));

function runBinary(relativePath, args, cwd) {
  const binaryPath = path.join(REPOSITORY_ROOT, 'node_modules', relativePath);
  const env = { ...process.env, EXPO_OFFLINE: '1', CI: '1' };
  return execFileSync(process.execPath, [binaryPath, ...args], { cwd, env, encoding: 'utf8' });
}

function resolveAutolinkedModules(platform) {
  const args = ['resolve', '--platform', platform, '--json'];
  return JSON.parse(runBinary('expo/bin/autolinking', args, REPOSITORY_ROOT)).modules;
}

function readText(relativePath) {
  return fs.readFileSync(path.join(projectRoot, relativePath), 'utf8');
}

function readPlist(relativePath) {
  return { ...plistModule.default.parse(readText(relativePath)) };
}

async function readManifest(sourceSet) {
  const manifestPath = path.join(projectRoot, 'android/app/src', sourceSet, 'AndroidManifest.xml');
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

function listPermissions(manifest, { isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

function listBuildPhaseFiles(targetName, phaseType) {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
  const [, target] = IOSConfig.Target.findNativeTargetByName(project, targetName);
  return target.buildPhases
    .flatMap(phase => project.hash.project.objects[phaseType][phase.value]?.files ?? [])
    .map(file => file.comment.split(' in ')[0])
    .sort();
}

describe('generated projects', () => {
  before(() => {
    for (const input of PREBUILD_INPUTS) {
      fs.cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectRoot, input), {
        recursive: true,
      });
    }
    fs.symlinkSync(
      path.join(REPOSITORY_ROOT, 'node_modules'),
      path.join(projectRoot, 'node_modules'),
      'junction',
    );
    runBinary('expo/bin/cli', ['prebuild', '--no-install'], projectRoot);
  });

  after(() => fs.rmSync(projectRoot, { recursive: true }));

  describe('Android', () => {
    test('declares only the expected permissions', async () => {
      assert.deepEqual(listPermissions(await readManifest('main'), { isRemoved: false }), [
        'INTERNET',
        'MODIFY_AUDIO_SETTINGS',
        'POST_PROMOTED_NOTIFICATIONS',
        'SCHEDULE_EXACT_ALARM',
        'VIBRATE',
        'WRITE_EXTERNAL_STORAGE',
      ]);
    });

    test('removes INTERNET from the release build', async () => {
      const manifest = await readManifest('release');
      assert.deepEqual(listPermissions(manifest, { isRemoved: true }), ['INTERNET']);
    });

    test('blocks the camera, microphone, media and push permissions of libraries', async () => {
      assert.deepEqual(listPermissions(await readManifest('main'), { isRemoved: true }), [
        'CAMERA',
        'READ_EXTERNAL_STORAGE',
        'READ_MEDIA_AUDIO',
        'READ_MEDIA_IMAGES',
        'READ_MEDIA_VIDEO',
        'READ_MEDIA_VISUAL_USER_SELECTED',
        'RECORD_AUDIO',
        'SYSTEM_ALERT_WINDOW',
        'com.google.android.c2dm.permission.RECEIVE',
      ]);
    });

    test('limits WRITE_EXTERNAL_STORAGE to Android 10 and earlier', async () => {
      const permissions = (await readManifest('main'))['uses-permission'];
      const { $ } = permissions.find(({ $ }) =>
        $['android:name'].endsWith('WRITE_EXTERNAL_STORAGE'),
      );
      assert.equal($['android:maxSdkVersion'], '29');
    });

    test('disables backups', async () => {
      const [application] = (await readManifest('main')).application;
      assert.equal(application.$['android:allowBackup'], 'false');
    });

    test('opens emberset:// links', () => {
      assert.match(
        readText('android/app/src/main/AndroidManifest.xml'),
        /android:scheme="emberset"/,
      );
    });

    test('registers the widget with an update period of 30 minutes', async () => {
      const [application] = (await readManifest('main')).application;
      const receiverNames = application.receiver.map(({ $ }) => $['android:name']);
      assert.deepEqual(receiverNames, ['.widget.SessionWidget']);
      const provider = readText('android/app/src/main/res/xml/widgetprovider_sessionwidget.xml');
      assert.match(provider, /android:updatePeriodMillis="1800000"/);
    });

    test('embeds the fonts', () => {
      const fontDirectory = path.join(projectRoot, 'android/app/src/main/assets/fonts');
      assert.deepEqual(fs.readdirSync(fontDirectory).sort(), FONT_FILES);
    });

    test('generates the icon that the rest countdown loads by name', () => {
      const iconPath = 'android/app/src/main/res/drawable-xxhdpi/notification_icon.png';
      assert.ok(fs.existsSync(path.join(projectRoot, iconPath)));
    });
  });

  describe('iOS', () => {
    test('gives the app only the app group entitlement', () => {
      assert.deepEqual(readPlist('ios/Emberset/Emberset.entitlements'), APP_GROUP_ENTITLEMENTS);
    });

    test('gives the widget extension the same app group', () => {
      const entitlements = readPlist('ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements');
      assert.deepEqual(entitlements, APP_GROUP_ENTITLEMENTS);
    });

    test('has a usage description only for adding photos', () => {
      const keys = Object.keys(readPlist('ios/Emberset/Info.plist'));
      const usageKeys = keys.filter(key => key.endsWith('UsageDescription'));
      assert.deepEqual(usageKeys, ['NSPhotoLibraryAddUsageDescription']);
    });

    test('has no background mode', () => {
      assert.equal(readPlist('ios/Emberset/Info.plist').UIBackgroundModes, undefined);
    });

    test('opens emberset:// links', () => {
      const urlTypes = readPlist('ios/Emberset/Info.plist').CFBundleURLTypes;
      assert.ok(urlTypes.some(type => type.CFBundleURLSchemes.includes('emberset')));
    });

    test('enables the live activity', () => {
      assert.equal(readPlist('ios/Emberset/Info.plist').NSSupportsLiveActivities, true);
      assert.match(readText('ios/ExpoWidgetsTarget/index.swift'), /WidgetLiveActivity\(\)/);
    });

    test('builds the widget in four families', () => {
      const sources = listBuildPhaseFiles('ExpoWidgetsTarget', 'PBXSourcesBuildPhase');
      assert.deepEqual(sources, ['SessionWidget.swift', 'index.swift']);
      assert.match(
        readText('ios/ExpoWidgetsTarget/SessionWidget.swift'),
        /\[\.systemSmall, \.systemMedium, \.accessoryRectangular, \.accessoryInline\]/,
      );
    });

    for (const targetName of ['Emberset', 'ExpoWidgetsTarget']) {
      test(`embeds the fonts in the ${targetName} target`, () => {
        const resources = listBuildPhaseFiles(targetName, 'PBXResourcesBuildPhase');
        assert.deepEqual(
          resources.filter(name => name.endsWith('.ttf')),
          FONT_FILES,
        );
        assert.deepEqual(readPlist(`ios/${targetName}/Info.plist`).UIAppFonts.sort(), FONT_FILES);
      });
    }
  });
});

describe('autolinking', () => {
  test('links the proximity module and expo-widgets on iOS', () => {
    const podNames = resolveAutolinkedModules('apple').flatMap(({ pods }) =>
      pods.map(pod => pod.podName),
    );
    assert.ok(podNames.includes('EmbersetProximity'));
    assert.ok(podNames.includes('ExpoWidgets'));
  });

  test('links both local modules on Android', () => {
    const classNames = resolveAutolinkedModules('android')
      .flatMap(({ projects }) => projects.flatMap(project => project.modules))
      .map(module => module.classifier);
    assert.ok(classNames.includes('app.emberset.proximity.ProximityModule'));
    assert.ok(classNames.includes('app.emberset.restcountdown.RestCountdownModule'));
  });

  test('excludes the iOS widget packages on Android', () => {
    const packageNames = resolveAutolinkedModules('android').map(module => module.packageName);
    assert.ok(!packageNames.includes('expo-widgets'));
    assert.ok(!packageNames.includes('@expo/ui'));
  });
});
