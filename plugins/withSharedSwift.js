const fs = require('node:fs');
const path = require('node:path');
const { withXcodeProjectBeta } = require('@bacons/apple-targets/build/with-bacons-xcode');
const { PBXFileReference } = require('@bacons/xcode');

const SHARED_FOLDER = 'modules/screen-time/ios/Shared';
const EXTENSION_TARGET = 'ActivityMonitor';

// The app gets the shared Swift through the module's pod. The extension links no pods, so it compiles the files itself.
module.exports = (appConfig) =>
  withXcodeProjectBeta(appConfig, (config) => {
    const project = config.modResults;
    const { mainGroup, targets } = project.rootObject.props;
    const extension = targets.find((target) => target.props.name === EXTENSION_TARGET);
    const names = fs.readdirSync(path.join(config.modRequest.projectRoot, SHARED_FOLDER));

    for (const name of names.filter((file) => file.endsWith('.swift'))) {
      const fileRef = PBXFileReference.create(project, {
        name,
        path: `../${SHARED_FOLDER}/${name}`,
        sourceTree: 'SOURCE_ROOT',
      });
      mainGroup.props.children.push(fileRef);
      extension.getSourcesBuildPhase().ensureFile({ fileRef });
    }
    // apple-targets adds the iPad, which the app itself does not declare.
    extension.setBuildSetting('TARGETED_DEVICE_FAMILY', '1');
    return config;
  });
