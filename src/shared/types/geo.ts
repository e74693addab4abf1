export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Fix extends Coordinates {
  timestampMs: number;
  accuracyM: number;
  /** Null when the receiver reports no speed. */
  speedKmh: number | null;
  /** Degrees clockwise from north, or null when unknown. */
  headingDeg: number | null;
}
