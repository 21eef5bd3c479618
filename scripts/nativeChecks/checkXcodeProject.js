const path = require('node:path');
const {parse} = require('@bacons/xcode/json');
const {
  findCaptures,
  listFiles,
  readText,
  readXml,
  reportMissing,
  reportMissingFiles,
} = require('./projectFiles');

const PROJECT_PATH = 'ios/Klarvo.xcodeproj/project.pbxproj';
const SCHEME_PATH =
  'ios/Klarvo.xcodeproj/xcshareddata/xcschemes/Klarvo.xcscheme';
const OBJECT_ID_PATTERN = /\b([0-9A-F]{24})\b/g;
const BUILD_INPUT_PATTERN =
  /\.(storyboard|swift|ttf|xcassets|xcprivacy|xcstrings)$/;
const TARGET_DIRECTORIES = {
  Klarvo: ['ios/Klarvo', 'assets/fonts'],
  ShareExtension: ['ios/ShareExtension'],
};

/** Returns the source paths below a group, without what CocoaPods or a build creates. */
function listGroupPaths(objects, objectId, parentDirectory) {
  const {children, path: relativePath = '', sourceTree} = objects[objectId];
  if (sourceTree !== '<group>' || relativePath === 'Pods') {
    return [];
  }
  const objectPath = path.join(parentDirectory, relativePath);
  return children
    ? children.flatMap(childId => listGroupPaths(objects, childId, objectPath))
    : [objectPath];
}

function listSettingPaths(objects) {
  return Object.values(objects)
    .flatMap(({buildSettings = {}, shellScript = ''}) => [
      buildSettings.INFOPLIST_FILE,
      buildSettings.CODE_SIGN_ENTITLEMENTS,
      ...findCaptures(shellScript, /\$SRCROOT\/([^"]+)/g),
    ])
    .filter(Boolean)
    .map(relativePath => path.join('ios', relativePath));
}

function findTarget(objects, targetName) {
  const target = Object.values(objects).find(
    ({isa, name}) => isa === 'PBXNativeTarget' && name === targetName,
  );
  if (!target) {
    throw new Error(`${PROJECT_PATH} has no target named ${targetName}`);
  }
  return target;
}

function listBuildFileNames(objects, target) {
  return target.buildPhases
    .flatMap(phaseId => objects[phaseId].files)
    .map(buildFileId =>
      path.basename(objects[objects[buildFileId].fileRef].path),
    );
}

function checkTargetMembership(objects) {
  return Object.entries(TARGET_DIRECTORIES).flatMap(
    ([targetName, directories]) =>
      reportMissing(
        `Not in a build phase of ${targetName}`,
        directories
          .flatMap(directory => listFiles(directory, BUILD_INPUT_PATTERN))
          .map(filePath => path.basename(filePath)),
        listBuildFileNames(objects, findTarget(objects, targetName)),
      ),
  );
}

function checkExtensionEmbedding(objects) {
  const appTarget = findTarget(objects, 'Klarvo');
  const dependencyNames = appTarget.dependencies.map(
    dependencyId => objects[objects[dependencyId].target].name,
  );
  return [
    ...reportMissing(
      'Not embedded in Klarvo',
      ['ShareExtension.appex'],
      listBuildFileNames(objects, appTarget),
    ),
    ...reportMissing(
      'Not a dependency of Klarvo',
      ['ShareExtension'],
      dependencyNames,
    ),
  ];
}

function checkXcodeProject() {
  const source = readText(PROJECT_PATH);
  const {objects, rootObject} = parse(source);
  const idErrors = reportMissing(
    'Undefined Xcode object id',
    findCaptures(source + readXml(SCHEME_PATH), OBJECT_ID_PATTERN),
    Object.keys(objects),
  );
  if (idErrors.length > 0) {
    return idErrors;
  }
  return [
    ...reportMissingFiles(PROJECT_PATH, [
      ...listGroupPaths(objects, objects[rootObject].mainGroup, 'ios'),
      ...listSettingPaths(objects),
    ]),
    ...checkTargetMembership(objects),
    ...checkExtensionEmbedding(objects),
  ];
}

module.exports = {checkXcodeProject};
