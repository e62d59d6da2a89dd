import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import { applyCommands } from 'mapshaper';

import { encodePolyline } from '@/domain/polyline';

import { PROVINCE_CODE_CHANGES } from './corrections';
import { getCoordinates, getRings } from './geometry';
import { readSourceProvinces } from './mapSource';

type ProvinceLayer = FeatureCollection<Polygon | MultiPolygon, { code: string }>;

// mapshaper simplifies a shared border once, so neighbouring provinces neither overlap nor leave a gap.
const MAPSHAPER_COMMANDS = [
  '-i input.json',
  '-dissolve code',
  '-simplify dp interval=500 keep-shapes',
  '-filter-islands min-area=3km2',
  '-filter-slivers min-area=3km2',
  '-sort code',
  '-o output.json format=geojson',
].join(' ');

export async function buildProvinceOutlines(): Promise<object> {
  const input: ProvinceLayer = {
    type: 'FeatureCollection',
    features: readSourceProvinces().map(({ code, polygons }) => ({
      type: 'Feature',
      properties: { code: PROVINCE_CODE_CHANGES[code] ?? code },
      geometry: { type: 'MultiPolygon', coordinates: polygons },
    })),
  };
  const outputFiles = await applyCommands(MAPSHAPER_COMMANDS, { 'input.json': input });
  const output: ProvinceLayer = JSON.parse(String(outputFiles['output.json']));
  return output.features.map(({ properties, geometry }) => ({
    code: properties.code,
    polylines: getCoordinates(geometry).flatMap(getRings).map(encodePolyline),
  }));
}
