const { parse } = require('@bacons/xcode/json');
const path = require('node:path');
const { readText } = require('./projectFiles');

const { objects, rootObject } = parse(
  readText('ios/Winnow.xcodeproj/project.pbxproj'),
);
const project = objects[rootObject];

function getTarget(targetName) {
  return project.targets
    .map(id => objects[id])
    .find(target => target.name === targetName);
}

/** The path of a file or group, from the repository root. */
function getPath(id) {
  const parentId = Object.keys(objects).find(candidateId =>
    objects[candidateId].children?.includes(id),
  );
  return path.join(
    parentId ? getPath(parentId) : 'ios',
    objects[id].path ?? '',
  );
}

function getPhase(targetName, phaseType) {
  return getTarget(targetName)
    .buildPhases.map(id => objects[id])
    .find(phase => phase.isa === phaseType);
}

function listPhaseFiles(targetName, phaseType) {
  return getPhase(targetName, phaseType).files.map(id =>
    getPath(objects[id].fileRef),
  );
}

function getOwnSettings(owner, configurationName) {
  return objects[owner.buildConfigurationList].buildConfigurations
    .map(id => objects[id])
    .find(configuration => configuration.name === configurationName)
    .buildSettings;
}

/** Replaces each `$(NAME)` in `value` with the target's or the project's setting. */
function expandSettings(value, targetName, configurationName) {
  const settings = {
    ...getOwnSettings(project, configurationName),
    ...getOwnSettings(getTarget(targetName), configurationName),
  };
  return String(value).replace(/\$\((\w+)\)/g, (_, name) => {
    if (!(name in settings)) {
      throw new Error(`${targetName} has no build setting ${name}.`);
    }
    return expandSettings(settings[name], targetName, configurationName);
  });
}

module.exports = {
  expandSettings,
  getPath,
  getPhase,
  getTarget,
  listPhaseFiles,
  objects,
};
