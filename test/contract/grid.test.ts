import { getGridCell } from '@/domain/grid';

import { readReferenceTable } from '../utils/referenceFiles';

test("the projection reproduces every cell of KMA's table that agrees with its own coordinates", () => {
  const rows = readReferenceTable('reference/kma-area-grid.csv').filter(
    (row) => row.projection_matches === '1',
  );

  const cells = rows.map((row) => getGridCell({ lat: Number(row.lat), lon: Number(row.lon) }));

  expect(cells).toHaveLength(3794);
  expect(cells).toEqual(rows.map((row) => ({ gridX: Number(row.grid_x), gridY: Number(row.grid_y) })));
});
