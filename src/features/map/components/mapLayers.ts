/** The `zIndex` of each overlay. Markers are always above polylines. */
export const POLYLINE_LAYERS = { leader: 0, casing: 1, stem: 2, section: 3 } as const;
export const MARKER_LAYERS = { driver: 1, item: 2, event: 3, selected: 4, count: 5 } as const;
