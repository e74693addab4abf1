import type { RuntimeContext } from '../context';

export interface SessionCommands {
  setDrivingDisplayOpen: (isOpen: boolean) => void;
}

export function createSessionCommands({ store }: RuntimeContext): SessionCommands {
  return {
    setDrivingDisplayOpen: isOpen => store.session.setState({ isDrivingDisplayOpen: isOpen }),
  };
}
