import type { OffsetRange } from './road/carriageway';
import type { Route } from './road/network';

/** The junctions that an event on a ramp applies to: each that `range` covers, or else the nearest. */
export function getRampJunctions({ startM, endM }: OffsetRange, route: Route): string[] {
  const junctions = [
    { name: route.spans[0]!.segment.fromJunction, offsetM: route.startM },
    ...route.spans.map(span => ({ name: span.segment.toJunction, offsetM: span.endM })),
  ];
  const distancesM = junctions.map(({ offsetM }) => Math.max(0, startM - offsetM, offsetM - endM));
  const nearestM = Math.min(...distancesM);
  return junctions.filter((_, index) => distancesM[index] === nearestM).map(({ name }) => name);
}
