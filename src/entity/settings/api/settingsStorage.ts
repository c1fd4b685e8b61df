import AsyncStorage from '@react-native-async-storage/async-storage';

import { settingsSchema, type Settings } from '../model/settings';

// `public/index.html` reads the theme under this key too.
const KEY = 'settings';

/** Rejects if what is stored cannot be read. A setting that was never stored is left out. */
export async function readSettings(): Promise<Partial<Settings>> {
  const json = await AsyncStorage.getItem(KEY);
  return settingsSchema.partial().parse(JSON.parse(json ?? '{}'));
}

export const writeSettings = (settings: Settings): Promise<void> =>
  AsyncStorage.setItem(KEY, JSON.stringify(settings));
