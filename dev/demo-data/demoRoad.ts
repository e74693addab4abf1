import CheapRuler from 'cheap-ruler';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { findCarriagewayMatch } from '../../src/domain/road/geometry';
import { findCarriageway, getRoadNetwork } from '../../src/domain/road/network';
import { roundRoadPoint } from '../../src/domain/road/offsets';
import type { RoadPoint } from '../../src/domain/road/roadPoint';
import type {
  Branch,
  CheckpointKind,
  Direction,
  Road,
  RoadSegment,
} from '../../src/shared/api/types';
import type { Coordinates } from '../../src/shared/types/geo';

export const DEMO_ROAD_FILE = path.join(__dirname, 'demo-road.geojson');

const MAX_POINT_DISTANCE_M = 200;

type LngLat = [number, number];

interface Feature<Properties, Position = LngLat> {
  properties: Properties & { branch?: string | null };
  geometry: { coordinates: Position };
}

interface FeaturesByType {
  carriageway: Feature<{ direction: Direction; destination: string }, LngLat[]>;
  junction: Feature<{ name: string; km: number }>;
  checkpoint: Feature<{ id: string; direction: Direction; kind: CheckpointKind; limitKmh: number }>;
  camera: Feature<{ id: string; direction: Direction; name: string }>;
  service_area: Feature<{ id: string; direction: Direction; name: string }>;
}

type PointType = 'checkpoint' | 'camera' | 'service_area';

interface RoadFile extends Pick<Road, 'name' | 'attribution' | 'provinces'> {
  features: Feature<{ type: string }, unknown>[];
}

const roadFile = JSON.parse(readFileSync(DEMO_ROAD_FILE, 'utf8')) as RoadFile;

function getFeatures<Type extends keyof FeaturesByType>(type: Type): FeaturesByType[Type][] {
  const features: unknown[] = roadFile.features.filter(
    ({ properties }) => properties.type === type,
  );
  return features as FeaturesByType[Type][];
}

/** Gives the demo road's names the ids that the server gives them. */
function getSlug(text: string): string {
  return text.toLowerCase().replace(/'/g, '').replace(/\W+/g, '-');
}

/** In the demo file, junctions are in km order, and km increases in direction W. */
function splitAtJunctions({ properties, geometry }: FeaturesByType['carriageway']): RoadSegment[] {
  const { branch, direction } = properties;
  const junctions = getFeatures('junction').filter(item => item.properties.branch === branch);
  if (direction === 'E') {
    junctions.reverse();
  }
  return junctions.flatMap((start, index) => {
    const end = junctions[index + 1];
    if (!end) {
      return [];
    }
    const ruler = new CheapRuler(start.geometry.coordinates[1]);
    const line = ruler.lineSlice(
      start.geometry.coordinates,
      end.geometry.coordinates,
      geometry.coordinates,
    );
    return {
      id: getSlug(`${direction} ${start.properties.name} ${end.properties.name}`),
      fromJunction: start.properties.name,
      toJunction: end.properties.name,
      branch: branch ?? null,
      direction,
      startKm: start.properties.km,
      endKm: end.properties.km,
      polyline: line.map(([lng, lat]): [number, number] => [lat, lng]),
    };
  });
}

function getDestinations(branch: string | undefined): Road['destinations'] {
  const destinations = { E: '', W: '' };
  for (const { properties } of getFeatures('carriageway')) {
    if (properties.branch === branch) {
      destinations[properties.direction] = properties.destination;
    }
  }
  return destinations;
}

function getBranches(): Branch[] {
  const names = new Set(
    getFeatures('junction').flatMap(({ properties }) => properties.branch ?? []),
  );
  return [...names].map(name => ({ name, destinations: getDestinations(name) }));
}

export const DEMO_ROAD: Road = {
  name: roadFile.name,
  attribution: roadFile.attribution,
  provinces: roadFile.provinces,
  destinations: getDestinations(undefined),
  branches: getBranches(),
  timeZone: 'Europe/Rome',
};

export const DEMO_SEGMENTS = getFeatures('carriageway').flatMap(splitAtJunctions);

/** The features of one type, each with its coordinates and its road point. */
export function getDemoPoints<Type extends PointType>(
  type: Type,
): (FeaturesByType[Type]['properties'] & Coordinates & RoadPoint)[] {
  const network = getRoadNetwork(DEMO_SEGMENTS);
  return getFeatures(type).map(({ properties, geometry }) => {
    const [lng, lat] = geometry.coordinates;
    const { id, branch = null, direction } = properties;
    const carriageway = findCarriageway(network, { branch, direction });
    const match =
      carriageway && findCarriagewayMatch(carriageway, { lat, lng }, MAX_POINT_DISTANCE_M);
    if (!match) {
      throw new Error(`Feature "${id}" is over ${MAX_POINT_DISTANCE_M} m from its carriageway`);
    }
    return { ...properties, lat, lng, ...roundRoadPoint(match) };
  });
}
