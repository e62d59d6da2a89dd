import { PNG } from 'pngjs';

import { isProductDark } from '@/domain/cloudFrames';
import { getFrameProjection } from '@/domain/frameProjection';
import type { CloudProduct } from '@/domain/settings';

import { getBaseMap, GRATICULE, LAND, OUTLINE } from './baseMap';
import { applySmoothStep, createCloudField } from './cloudField';

/** Returns the `0xRRGGBB` colour of a pixel from its cloud density, its base map feature and its position. */
type Shader = (density: number, feature: number, eastKm: number, northKm: number) => number;

const { floor, min } = Math;

const GREY_STEP = 0x010101;
const SATELLITE_LINE_COLOR = 0xe6e03a;
const SATELLITE_GRATICULE_DEGREES = 5;

const RADAR_COLORS = { line: 0x202020, sea: 0xfafafa, land: 0xeeeeee, outOfRange: 0xb4b4b4 };
const RADAR_GRATICULE_DEGREES = 2;
const RADAR_RANGE_KM = 280;
/** Projected positions that give the coverage a plausible shape. */
const RADAR_SITES = [
  [-115, 0],
  [245, -15],
  [-10, -225],
  [270, -300],
  [25, -500],
] as const;
/** From light rain to a downpour. */
const RAIN_COLORS = [
  0x87d9ff, 0x3ec1ff, 0x079bf0, 0x69fc69, 0x1ed21e, 0x00a000, 0xffe900, 0xffb400, 0xff6600, 0xe01000,
];
const RAIN_ONSET_DENSITY = 0.17;
const DENSITY_PER_RAIN_COLOR = 0.04;

function createSatelliteShader(getBrightness: (density: number, isLand: boolean) => number): Shader {
  return (density, feature) =>
    feature === OUTLINE || feature === GRATICULE
      ? SATELLITE_LINE_COLOR
      : floor(getBrightness(density, feature === LAND)) * GREY_STEP;
}

function isInRadarRange(eastKm: number, northKm: number): boolean {
  return RADAR_SITES.some((site) => (eastKm - site[0]) ** 2 + (northKm - site[1]) ** 2 < RADAR_RANGE_KM ** 2);
}

const shadeRadar: Shader = (density, feature, eastKm, northKm) => {
  if (feature === OUTLINE || feature === GRATICULE) return RADAR_COLORS.line;
  if (!isInRadarRange(eastKm, northKm)) return RADAR_COLORS.outOfRange;
  if (density < RAIN_ONSET_DENSITY) return feature === LAND ? RADAR_COLORS.land : RADAR_COLORS.sea;
  const level = floor((density - RAIN_ONSET_DENSITY) / DENSITY_PER_RAIN_COLOR);
  return RAIN_COLORS[min(level, RAIN_COLORS.length - 1)]!;
};

const shaders: Record<CloudProduct, Shader> = {
  ir: createSatelliteShader(
    (density, isLand) => (isLand ? 58 : 44) + 24 * density + 180 * applySmoothStep(density, -0.14, 0.42),
  ),
  vis: createSatelliteShader(
    (density, isLand) => (isLand ? 48 : 22) + 206 * applySmoothStep(density, -0.08, 0.34),
  ),
  wv: createSatelliteShader((density) => 40 + 200 * applySmoothStep(density, -0.7, 0.6)),
  radar: shadeRadar,
};
const shadeNight = createSatelliteShader(() => 0);

/** Draws a synthetic frame of `product` at `time`, in the size and projection of KMA's image, as a PNG file. */
export function drawFrame(product: CloudProduct, time: Date): Buffer {
  const projection = getFrameProjection(product);
  const { width, height, originX, originY, kmPerPixel } = projection;
  const baseMap = getBaseMap(
    projection,
    product === 'radar' ? RADAR_GRATICULE_DEGREES : SATELLITE_GRATICULE_DEGREES,
  );
  const getDensity = createCloudField(time);
  const shadePixel = isProductDark(product, time) ? shadeNight : shaders[product];
  const png = new PNG({ width, height });
  const { data } = png;

  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const index = y * width + x;
      const eastKm = (x - originX) * kmPerPixel;
      const northKm = (originY - y) * kmPerPixel;
      const color = shadePixel(getDensity(eastKm, northKm), baseMap[index]!, eastKm, northKm);
      data[index * 4] = color >> 16;
      data[index * 4 + 1] = color >> 8;
      data[index * 4 + 2] = color;
      data[index * 4 + 3] = 0xff;
    }
  }
  // No row filter and the fastest compression, because a test draws dozens of frames.
  return PNG.sync.write(png, { filterType: 0, deflateLevel: 1, deflateStrategy: 0 });
}
