import { findCommuteTrip } from '../domain/commute';
import { type CommutePhase, getNextCommutePhase } from '../domain/commuteProgress';
import { getRoadNetwork } from '../domain/road/network';
import type { Unsubscribe } from '../shared/services';
import type { CommuteCommands } from './commands/commuteCommands';
import { combineUnsubscribes, type RuntimeContext } from './context';

/** Reverses the commute once it has been driven, so that the app shows the trip back. */
export function startCommuteReversal(
  { store }: RuntimeContext,
  commands: CommuteCommands,
): Unsubscribe {
  let phase: CommutePhase = 'elsewhere';

  return combineUnsubscribes(
    store.commute.subscribe(({ junctions }, previous) => {
      if (junctions !== previous.junctions) {
        phase = 'elsewhere';
      }
    }),
    store.tracking.subscribe(({ position }) => {
      const staticData = store.queryClient.getQueryData(store.queries.staticData.queryKey);
      const { junctions } = store.commute.getState();
      const trip = staticData && findCommuteTrip(getRoadNetwork(staticData.segments), junctions);
      phase = trip ? getNextCommutePhase(phase, trip, position) : 'elsewhere';
      if (phase === 'driven') {
        commands.reverseCommute();
      }
    }),
  );
}
