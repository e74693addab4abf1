/** What the preview's panel can put on the road. */
export const MANUAL_KINDS = [
  'accident',
  'closure',
  'lane_closure',
  'exit_closure',
  'stopped_vehicle',
  'wrong_way_driver',
  'obstacle',
  'person_or_animal',
  'ice',
  'fog',
  'flooding',
  'sensor_queue',
  'checkpoint',
] as const;

export type ManualKind = (typeof MANUAL_KINDS)[number];
