import { readFileSync } from 'node:fs';

import { generateSource, OUTPUT_PATH } from '../../../scripts/dealerFormulas/source';

test('the committed dealer formulas are the output of `npm run generate:dealer-formulas`', () => {
  const actual = readFileSync(OUTPUT_PATH, 'utf8').replaceAll('\r\n', '\n');

  expect(actual).toBe(generateSource());
});
