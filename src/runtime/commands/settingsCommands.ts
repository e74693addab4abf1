import type { Settings } from '../../store/settingsStore';
import type { RuntimeContext } from '../context';

export interface SettingsCommands {
  changeSetting: <Name extends keyof Settings>(name: Name, value: Settings[Name]) => void;
  completeOnboarding: () => void;
}

export function createSettingsCommands({ store }: RuntimeContext): SettingsCommands {
  return {
    changeSetting: (name, value) => store.settings.setState({ [name]: value }),
    completeOnboarding: () => store.settings.setState({ hasCompletedOnboarding: true }),
  };
}
