import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface Storage {
  /** On Android this holds about 2 MB a key and 6 MB in all. */
  small: KeyValueStorage;
  /** For whatever grows with the size of an event. */
  large: KeyValueStorage;
}

function filesOf(key: string): { saved: File; draft: File } {
  const name = key.replace(/\W/g, '-');
  return {
    saved: new File(Paths.document, `${name}.json`),
    draft: new File(Paths.document, `${name}.draft`),
  };
}

// A value is written as a draft and then moved into place, so that an app which is killed
// halfway leaves either the old value or, once that is deleted, a whole draft.
const fileStorage: KeyValueStorage = {
  async getItem(key) {
    const { saved, draft } = filesOf(key);
    const file = [saved, draft].find(({ exists }) => exists);
    return file ? file.text() : null;
  },
  async setItem(key, value) {
    const { saved, draft } = filesOf(key);
    draft.write(value);
    draft.moveSync(saved, { overwrite: true });
  },
  async removeItem(key) {
    for (const file of Object.values(filesOf(key))) if (file.exists) file.delete();
  },
};

export const phoneStorage: Storage = { small: AsyncStorage, large: fileStorage };
