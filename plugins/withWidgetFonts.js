const fs = require('node:fs');
const path = require('node:path');

const { default: plist } = require('@expo/plist');
const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const TARGET_NAME = 'ExpoWidgetsTarget';

function declareFonts(infoPlistPath, fileNames) {
  const infoPlist = plist.parse(fs.readFileSync(infoPlistPath, 'utf8'));
  fs.writeFileSync(infoPlistPath, plist.build({ ...infoPlist, UIAppFonts: fileNames }));
}

function addTargetResources(project, fileNames) {
  const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME);
  if (!project.buildPhase('Resources', targetUuid)) {
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
  }
  for (const fileName of fileNames) {
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: fileName,
      groupName: TARGET_NAME,
      isBuildFile: true,
      project,
      targetUuid,
    });
  }
}

/**
 * Embeds `fonts` in the iOS widget extension, which does not load the app's fonts. Mods run in
 * reverse order, so app.json must list this plugin before expo-widgets, which creates the target.
 */
module.exports = function withWidgetFonts(config, { fonts }) {
  return withXcodeProject(config, modConfig => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const targetDirectory = path.join(platformProjectRoot, TARGET_NAME);
    for (const font of fonts) {
      fs.copyFileSync(
        path.join(projectRoot, font),
        path.join(targetDirectory, path.basename(font)),
      );
    }
    const fileNames = fonts.map(font => path.basename(font));
    declareFonts(path.join(targetDirectory, 'Info.plist'), fileNames);
    addTargetResources(modConfig.modResults, fileNames);
    return modConfig;
  });
};
