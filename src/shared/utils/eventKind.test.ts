import { createEvent } from '../../../dev/testing/factories';
import { getEventKind } from './eventKind';

it.each([
  ['accident', 'lane', null, 'accident'],
  ['weather', 'carriageway', 'ice', 'ice'],
  ['closure', 'carriageway', null, 'closure'],
  ['closure', 'lane', null, 'lane_closure'],
  ['closure', 'entry', null, 'entry_closure'],
  ['closure', 'exit', null, 'exit_closure'],
  ['closure', 'lane', 'stopped_vehicle', 'stopped_vehicle'],
  ['closure', 'carriageway', 'flooding', 'closure'],
  ['closure', 'carriageway', 'wrong_way_driver', 'wrong_way_driver'],
] as const)('classifies type %s, scope %s and subtype %s as %s', (type, scope, subtype, kind) => {
  expect(getEventKind(createEvent({ type, scope, subtype }))).toBe(kind);
});
