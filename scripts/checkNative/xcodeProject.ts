import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { project, type ProjectObject } from 'xcode';

import { findCaptures, readText } from './common';

const PROJECT_FILE = 'ios/Corsia.xcodeproj/project.pbxproj';

export interface XcodeProject {
  /** Paths from the repository root. */
  sourceFiles: string[];
  resourceFiles: string[];
  /** The app target's settings, one entry per configuration, with their quotes removed. */
  buildSettings: Record<string, string>[];
}

type ObjectsById = Map<string, ProjectObject & { isa?: string }>;

function unquote(value: unknown): string {
  return String(value).replace(/^"|"$/g, '');
}

function readObjects(): ObjectsById {
  const sections = project(PROJECT_FILE).parseSync().hash.project.objects;
  const entries = Object.values(sections).flatMap(section => Object.entries(section));
  return new Map(
    entries.filter((entry): entry is [string, object] => typeof entry[1] === 'object'),
  );
}

/** The files of object `id`: its own, or those of each localisation or group member. */
function getFilePaths(objects: ObjectsById, id: string): string[] {
  const children = objects.get(id)?.children;
  return children
    ? children.flatMap(child => getFilePaths(objects, child.value))
    : [getPath(objects, id)];
}

function getPath(objects: ObjectsById, id: string): string {
  const [parentId] =
    [...objects].find(([, object]) => object.children?.some(child => child.value === id)) ?? [];
  const directory = parentId ? getPath(objects, parentId) : 'ios';
  return join(directory, unquote(objects.get(id)?.path ?? ''));
}

function getPhaseFiles(objects: ObjectsById, phaseType: string): string[] {
  const phase = [...objects.values()].find(object => object.isa === phaseType);
  assert(phase?.files, `${PROJECT_FILE} has no ${phaseType}`);
  return phase.files.flatMap(({ value }) =>
    getFilePaths(objects, objects.get(value)?.fileRef ?? ''),
  );
}

function checkReferences(objects: ObjectsById): void {
  for (const id of findCaptures(readText(PROJECT_FILE), /\b([0-9A-F]{24})\b/g)) {
    assert(objects.has(id), `${PROJECT_FILE} refers to the undefined object ${id}`);
  }
  for (const [id, { isa, sourceTree }] of objects) {
    const path = getPath(objects, id);
    const isProjectFile = isa === 'PBXFileReference' && unquote(sourceTree) === '<group>';
    // `pod install` creates ios/Pods.
    if (isProjectFile && !path.startsWith(join('ios', 'Pods'))) {
      assert(existsSync(path), `${PROJECT_FILE} refers to ${path}, which does not exist`);
    }
  }
}

/** Throws when the project does not parse, or refers to a missing object or file. */
export function readXcodeProject(): XcodeProject {
  const objects = readObjects();
  checkReferences(objects);
  const buildSettings = [...objects.values()]
    .map(object => Object.entries(object.buildSettings ?? {}))
    .map(settings => Object.fromEntries(settings.map(([key, value]) => [key, unquote(value)])))
    .filter(settings => 'PRODUCT_NAME' in settings);
  return {
    sourceFiles: getPhaseFiles(objects, 'PBXSourcesBuildPhase'),
    resourceFiles: getPhaseFiles(objects, 'PBXResourcesBuildPhase'),
    buildSettings,
  };
}
