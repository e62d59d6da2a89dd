import { readdirSync, readFileSync } from 'node:fs';
import { PNG } from 'pngjs';

import { parseFrameList } from '@/api/kma/frameList';
import { findFramePixel, getFrameProjection } from '@/domain/frameProjection';
import { readImageSize } from '@/domain/imageSize';
import { getProvinceOutlines } from '@/domain/provinceOutlines';

import { createKmaBody } from '../utils/providerTesting';
import { getReferencePath, readReferenceText } from '../utils/referenceFiles';

const DIRECTORY = 'samples/imagery';

function readImage(fileName: string): Buffer {
  return readFileSync(getReferencePath(`${DIRECTORY}/${fileName}`));
}

test.each([
  ['radar', 'RDR_CMP_WRC_'],
  ['ir', 'gk2a_ami_le1b_ir105_'],
] as const)('every recorded %s image has the size of its projection', (product, prefix) => {
  const { width, height } = getFrameProjection(product);
  const fileNames = readdirSync(getReferencePath(DIRECTORY)).filter((fileName) =>
    fileName.startsWith(prefix),
  );

  expect(fileNames.length).toBeGreaterThan(0);
  for (const fileName of fileNames) expect(readImageSize(readImage(fileName))).toEqual({ width, height });
});

test.each([
  ['radar', 'RDR_CMP_WRC_202609280930.png', ([red, green, blue]: number[]) => red! + green! + blue! < 150],
  ['ir', 'gk2a_ami_le1b_ir105_ko020lc_202210010000.thn.png', ([red, , blue]: number[]) => red! - blue! > 30],
] as const)(
  'the province outlines lie on the lines of the recorded %s image',
  (product, fileName, isLineColor) => {
    const image = PNG.sync.read(readImage(fileName));
    const steps = [-1, 0, 1];
    const vertices = getProvinceOutlines().flatMap(({ rings }) => rings.flat());

    const verticesOnLines = vertices.filter((position) => {
      const { x, y } = findFramePixel(position, product, image)!;
      const offsets = steps.flatMap((stepY) =>
        steps.map((stepX) => (Math.floor(y + stepY) * image.width + Math.floor(x + stepX)) * 4),
      );
      return offsets.some((offset) => isLineColor([...image.data.subarray(offset, offset + 3)]));
    });

    expect(verticesOnLines.length / vertices.length).toBeGreaterThan(0.95);
  },
);

test('every recorded satellite URL is accepted unchanged', () => {
  const urls = readReferenceText(`${DIRECTORY}/frame-urls-rgb-cs-20270102.txt`).trim().split(/\s+/);
  const body = createKmaBody([{ 'satImgC-file': urls }]);

  expect(parseFrameList(body, 'ir').map(({ imageUri }) => imageUri)).toEqual(urls);
});
