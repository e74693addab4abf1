/** A line is the main line or a branch. On a forked road, two lines can have a post of one km. */
import type { Carriageway } from './road/carriageway';
import type { RoadNetwork } from './road/network';

/** The server's limits, which apply while the phone has no road data. */
const DEFAULT_KM_RANGE = { minKm: 0, maxKm: 2000 };

interface KmRange {
  minKm: number;
  maxKm: number;
}

/** A form's choice of a line. It is an object, so that null can mean "not chosen". */
export interface Line {
  branch: string | null;
}

/** Rounded outwards, so that the post nearest to either end is inside it. */
function getCarriagewaysKmRange(carriageways: Carriageway[]): KmRange {
  const kms = carriageways
    .flatMap(({ spans }) => spans)
    .flatMap(({ segment }) => [segment.startKm, segment.endKm]);
  return { minKm: Math.floor(Math.min(...kms)), maxKm: Math.ceil(Math.max(...kms)) };
}

export function getKmRange({ carriageways }: RoadNetwork): KmRange {
  return carriageways.length > 0 ? getCarriagewaysKmRange(carriageways) : DEFAULT_KM_RANGE;
}

/** The lines that have `km`, main line first. */
export function getLinesWithKm(network: RoadNetwork, km: number): Line[] {
  return [null, ...network.branches]
    .filter(branch => {
      const carriageways = network.carriageways.filter(candidate => candidate.branch === branch);
      const { minKm, maxKm } = getKmRange({ ...network, carriageways });
      return km >= minKm && km <= maxKm;
    })
    .map(branch => ({ branch }));
}

/** The only line that has `km`, or else `chosenLine` if that has it. Otherwise undefined. */
export function findLineWithKm(
  network: RoadNetwork,
  km: number,
  chosenLine: Line | null,
): Line | undefined {
  const lines = getLinesWithKm(network, km);
  return lines.length === 1 ? lines[0] : lines.find(line => line.branch === chosenLine?.branch);
}
