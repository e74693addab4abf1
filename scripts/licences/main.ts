import { writeFileSync } from 'node:fs';

import { PLATFORMS } from '../checkNative/common';
import { buildReleaseBundle, readBundledModules } from '../checkNative/releaseBundle';
import { collectLicences } from './collectLicences';

const OUTPUT_PATH = 'src/features/more/licences.json';

PLATFORMS.forEach(buildReleaseBundle);
const licences = collectLicences(PLATFORMS.flatMap(readBundledModules));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`);
