import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildFullMoons, buildSolarTermDays } from './almanac';
import { buildBoundaries } from './boundaries';
import { buildCatalogue } from './catalogue';
import { buildLunarYears } from './lunarYears';
import { readNeighbourhoods } from './neighbourhoods';
import { buildProvinceOutlines } from './outlines';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../src/data');

/** Indents `table` so that a change gives a readable diff, but keeps each array of numbers on one line. */
function writeTable(fileName: string, table: object): void {
  const json = JSON.stringify(table, null, 1).replace(/\[\n[\d\s,]+\]/g, (numbers) =>
    numbers.replace(/\s/g, ''),
  );
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `${json}\n`);
  console.log(`${fileName}: ${Buffer.byteLength(json)} bytes`);
}

async function generateTables(): Promise<void> {
  const neighbourhoods = readNeighbourhoods();
  writeTable('catalogue.json', buildCatalogue(neighbourhoods));
  writeTable('boundaries.json', buildBoundaries(neighbourhoods));
  writeTable('provinceOutlines.json', await buildProvinceOutlines());
  writeTable('lunarYears.json', buildLunarYears());
  writeTable('fullMoons.json', buildFullMoons());
  writeTable('solarTermDays.json', buildSolarTermDays());
}

void generateTables();
