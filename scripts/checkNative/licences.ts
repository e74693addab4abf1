import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import shippedLicences from '../../src/features/more/licences.json';
import { collectLicences } from '../licences/collectLicences';
import { PLATFORMS } from './common';
import { readBundledModules } from './releaseBundle';

export function checkLicences(): string {
  assert(
    isDeepStrictEqual(shippedLicences, collectLicences(PLATFORMS.flatMap(readBundledModules))),
    'licences.json differs from the release bundles. Run npm run licences:generate',
  );
  return `${shippedLicences.length} entries`;
}
