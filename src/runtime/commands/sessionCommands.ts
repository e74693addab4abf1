import type { EventFilter } from '../../shared/types/listFilters';
import type { RuntimeContext } from '../context';

export interface SessionCommands {
  setDrivingDisplayOpen: (isOpen: boolean) => void;
  saveEventFilter: (filter: EventFilter | null) => void;
}

export function createSessionCommands({ store }: RuntimeContext): SessionCommands {
  return {
    setDrivingDisplayOpen: isOpen => store.session.setState({ isDrivingDisplayOpen: isOpen }),
    saveEventFilter: savedEventFilter => store.session.setState({ savedEventFilter }),
  };
}
