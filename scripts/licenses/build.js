// npm run build:licenses
import { writeFileSync } from 'node:fs';
import { collectLicenses } from './collect.js';

writeFileSync(
  new URL('../../assets/licenses.json', import.meta.url),
  `${JSON.stringify(collectLicenses(), null, 2)}\n`
);
