import neighbourhoodTopology from '@tenqube/react-korea-bubble-map/dist/cjs/emd-62b8c9be.js';
import provinceTopology from '@tenqube/react-korea-bubble-map/dist/cjs/sido-e2cc9226.js';
import districtTopology from '@tenqube/react-korea-bubble-map/dist/cjs/sigungu-e2f2e835.js';
import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { getCoordinates, type PolygonCoordinates } from './geometry';

/** A province, district or neighbourhood as of February 2024. */
export interface SourceFeature {
  code: string;
  name: string;
  englishName: string | null;
  polygons: PolygonCoordinates[];
}

type SourceLayer = FeatureCollection<
  Polygon | MultiPolygon | null,
  { CODE: string; KOR_NM: string; ENG_NM: string | null }
>;

function readLayer(topology: Topology, layerName: string, codeLength: number): SourceFeature[] {
  const layer = feature(topology, topology.objects[layerName] as GeometryCollection) as SourceLayer;
  return layer.features.map(({ properties, geometry }) => ({
    code: properties.CODE.slice(0, codeLength),
    name: properties.KOR_NM,
    englishName: properties.ENG_NM,
    polygons: getCoordinates(geometry),
  }));
}

export const readSourceProvinces = () => readLayer(provinceTopology, 'sido', 2);
export const readSourceDistricts = () => readLayer(districtTopology, 'sigungu', 5);
export const readSourceNeighbourhoods = () => readLayer(neighbourhoodTopology, 'emd', 8);
