import { writeFileSync } from 'node:fs';

import { generateSource, OUTPUT_PATH } from './source';

writeFileSync(OUTPUT_PATH, generateSource());
