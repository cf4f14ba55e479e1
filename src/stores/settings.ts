import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/core/models/settings';

import { type Persisted, persisted } from './persisted';

export const settings: Persisted<Settings> = persisted({
  name: 'settings',
  schema: settingsSchema,
  initial: DEFAULT_SETTINGS,
  own: true,
});

export const useSettings = settings.use;

export const changeSettings = (change: Partial<Settings>): Promise<boolean> =>
  settings.set({ ...settings.get(), ...change });
