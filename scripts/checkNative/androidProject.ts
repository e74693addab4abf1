import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { basename, dirname, parse } from 'node:path';

import { NOTIFICATION_ICON_NAME, WAKE_UP_TASK_NAME } from '../../src/native/androidResources';
import {
  APP_ID,
  assertFileContains,
  findCaptures,
  getComponentName,
  listFiles,
  readText,
  readXml,
} from './common';

const BUILD_FILE = 'android/app/build.gradle';
const MANIFEST_FILE = 'android/app/src/main/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const SOURCE_DIRECTORY = `android/app/src/main/java/${APP_ID.replaceAll('.', '/')}`;

/** Without any one of these, alerts stop with the screen off or the process crashes. */
const BACKGROUND_ALERT_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_BACKGROUND_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
];

/** The resources that `path` defines, each as "type/name". */
function getDefinedResources(path: string): string[] {
  const [directoryType] = basename(dirname(path)).split('-');
  if (directoryType !== 'values') {
    return [`${directoryType}/${parse(path).name}`];
  }
  const definitions = readText(path).matchAll(/<(color|string|style) name="([\w.]+)"/g);
  return [...definitions].map(([, type, name]) => `${type}/${name}`);
}

function checkResources(): void {
  const resourceFiles = listFiles(RESOURCE_DIRECTORY);
  const definedResources = new Set(resourceFiles.flatMap(getDefinedResources));
  const xmlFiles = [MANIFEST_FILE, ...resourceFiles.filter(path => path.endsWith('.xml'))];
  // AppCompat defines the resources whose names start with abc_.
  const references = xmlFiles.flatMap(path => findCaptures(readXml(path), /@(\w+\/(?!abc_)\w+)/g));

  for (const reference of [...references, `drawable/${NOTIFICATION_ICON_NAME}`]) {
    assert(definedResources.has(reference), `Android resource @${reference} does not exist`);
  }
  for (const directory of findCaptures(readText(BUILD_FILE), /from\("\$rootDir\/\.\.\/(.+?)"\)/g)) {
    assert(existsSync(directory), `${BUILD_FILE} copies ${directory}, which does not exist`);
  }
}

function checkManifest(): void {
  const manifest = readXml(MANIFEST_FILE);
  for (const className of findCaptures(manifest, /android:name="\.(\w+)"/g)) {
    assertFileContains(`${SOURCE_DIRECTORY}/${className}.kt`, `class ${className}`);
  }
  for (const permission of BACKGROUND_ALERT_PERMISSIONS) {
    assertFileContains(MANIFEST_FILE, `"android.permission.${permission}" />`);
  }
  assertFileContains(MANIFEST_FILE, 'android:foregroundServiceType="location"');
  assertFileContains(MANIFEST_FILE, 'android:permission="android.permission.BIND_JOB_SERVICE"');
  for (const action of ['BOOT_COMPLETED', 'MY_PACKAGE_REPLACED']) {
    assertFileContains(MANIFEST_FILE, `<action android:name="android.intent.action.${action}" />`);
  }
}

export function checkAndroidProject(): void {
  checkResources();
  checkManifest();
  assertFileContains(BUILD_FILE, `applicationId "${APP_ID}"`);
  assertFileContains(`${SOURCE_DIRECTORY}/MainActivity.kt`, `= "${getComponentName()}"`);
  assertFileContains(`${SOURCE_DIRECTORY}/LocationService.kt`, `= "${WAKE_UP_TASK_NAME}"`);
  assertFileContains(`${SOURCE_DIRECTORY}/MainApplication.kt`, 'add(CorsiaPackage())');
}
