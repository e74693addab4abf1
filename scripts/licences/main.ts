import { writeFileSync } from 'node:fs';

import { collectLicences } from './collectLicences';

const OUTPUT_PATH = 'src/features/more/licences.json';

writeFileSync(OUTPUT_PATH, `${JSON.stringify(collectLicences(), null, 2)}\n`);
