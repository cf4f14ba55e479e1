import AsyncStorage from '@react-native-async-storage/async-storage';

import { sampleStart } from '../device/environment';

/** The sample and a real feed can be served from one address, and must not share a cache. */
const prefix = (): string => (sampleStart() ? 'navigator-sample/' : 'navigator/');

export const storage = {
  read: (name: string): Promise<string | null> => AsyncStorage.getItem(prefix() + name),

  write: (name: string, text: string): Promise<void> => AsyncStorage.setItem(prefix() + name, text),

  async namesUnder(folder: string): Promise<string[]> {
    const root = prefix();
    const keys = await AsyncStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(root + folder)).map((key) => key.slice(root.length));
  },

  async readMany(names: string[]): Promise<(string | null)[]> {
    const root = prefix();
    const entries = await AsyncStorage.multiGet(names.map((name) => root + name));
    return entries.map(([, text]) => text);
  },

  async writeMany(entries: [name: string, text: string][]): Promise<void> {
    const root = prefix();
    // AsyncStorage rejects an empty batch.
    if (entries.length) await AsyncStorage.multiSet(entries.map(([name, text]) => [root + name, text]));
  },

  async removeMany(names: string[]): Promise<void> {
    const root = prefix();
    if (names.length) await AsyncStorage.multiRemove(names.map((name) => root + name));
  },
};
