import type { CommuteState } from '../../store/commuteStore';
import type { RuntimeContext } from '../context';

export interface CommuteCommands {
  saveCommute: (junctions: NonNullable<CommuteState['junctions']>) => void;
  /** Also dismisses the prompt to set up a commute. */
  removeCommute: () => void;
  reverseCommute: () => void;
  selectBranch: (branch: string | null) => void;
}

export function createCommuteCommands({ store }: RuntimeContext): CommuteCommands {
  return {
    saveCommute: junctions => store.commute.setState({ junctions, isPromptDismissed: true }),
    removeCommute: () => store.commute.setState({ junctions: null, isPromptDismissed: true }),
    reverseCommute: () =>
      store.commute.setState(({ junctions }) => ({
        junctions: junctions && { entry: junctions.exit, exit: junctions.entry },
      })),
    selectBranch: selectedBranch => store.commute.setState({ selectedBranch }),
  };
}
