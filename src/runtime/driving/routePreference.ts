import type { RoadNetwork, Route } from '../../domain/road/network';
import type { Unsubscribe } from '../../shared/services';
import type { AppStore } from '../../store/appStore';

function hasJunction({ segments }: Route, name: string): boolean {
  return segments.some(segment => segment.fromJunction === name || segment.toJunction === name);
}

/** The commute's route, else the one last driven. A commute before the fork is on every route. */
export function getPreferredBranches(store: AppStore, network: RoadNetwork): (string | null)[] {
  const { junctions } = store.commute.getState();
  const { branch: lastBranch } = store.lastRoute.getState();
  if (!junctions || network.branches.length === 0) {
    return [lastBranch];
  }
  const commuteBranches = network.routes
    .filter(route => hasJunction(route, junctions.entry) && hasJunction(route, junctions.exit))
    .map(route => route.branch);
  return commuteBranches.includes(lastBranch) ? [lastBranch] : [...commuteBranches, lastBranch];
}

/** Stores the driver's route whenever only one is possible. */
export function startRouteRecording({ tracking, lastRoute }: AppStore): Unsubscribe {
  return tracking.subscribe(({ position }) => {
    const isDecided = position?.possibleRoutes.length === 1;
    if (isDecided && position.route.branch !== lastRoute.getState().branch) {
      lastRoute.setState({ branch: position.route.branch });
    }
  });
}
