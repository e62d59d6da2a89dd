import { PNG } from 'pngjs';

import { getFrameProjection } from '@/domain/frameProjection';
import { CLOUD_PRODUCTS } from '@/domain/settings';

import { imageryHandlers, MISSING_IMAGE_RESPONSE } from '.';
import { drawFrame } from './drawFrame';

const now = new Date('2027-01-13T08:55+09:00');

async function sendRequest(operation: string, params: Record<string, string>) {
  return imageryHandlers[operation]!({ params: { dataType: 'JSON', ...params }, now, scenario: 'default' });
}

test.each(CLOUD_PRODUCTS)('a %s frame has the size of the agency image', (product) => {
  const { width, height } = getFrameProjection(product);

  expect(PNG.sync.read(drawFrame(product, now))).toMatchObject({ width, height });
});

test('the clouds move between frames', () => {
  expect(drawFrame('ir', now).equals(drawFrame('ir', new Date('2027-01-13T09:05+09:00')))).toBe(false);
});

test('the satellite list is an array of cleartext URLs', async () => {
  const { body } = await sendRequest('getInsightSatlit', { data: 'ir105', time: '20270112' });

  expect(body).toContain('"satImgC-file":["http://www.kma.go.kr/');
});

test('the radar list is one string', async () => {
  const { body } = await sendRequest('getCmpImg', { data: 'CMP_WRC', time: '20270113' });

  expect(body).toContain('"rdr-img-file":"[http://www.kma.go.kr/');
});

test('the KST date is a future date for the satellite until 09:00', async () => {
  const { body } = await sendRequest('getInsightSatlit', { data: 'ir105', time: '20270113' });

  expect(body).toContain('"resultCode":"01"');
});

test('an image that is not published yet is an HTML page with status 200', async () => {
  expect(await sendRequest('images', { fileName: 'RDR_CMP_WRC_202701130855.png' })).toBe(
    MISSING_IMAGE_RESPONSE,
  );
});
