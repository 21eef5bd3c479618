import {createStore} from 'zustand';
import {DEFAULT_SETTINGS, settingsSchema} from '../domain/settings';
import {parseJson} from './parseJson';

// One key per setting: after a failed read, a change cannot overwrite the others.
export function getSettingKey(name) {
  return `setting/${name}`;
}

async function readSettings(storage) {
  const entries = await Promise.all(
    Object.keys(DEFAULT_SETTINGS).map(async name => [
      name,
      parseJson(await storage.getItem(getSettingKey(name))),
    ]),
  );
  return settingsSchema.parse(Object.fromEntries(entries));
}

export function createSettingsStore(storage, writeValue) {
  return createStore(set => ({
    ...DEFAULT_SETTINGS,
    loadStatus: 'loading',
    /** Suppresses the prompt to restart in the other layout direction. Not stored. */
    isRestartPostponed: false,

    async loadSettings() {
      try {
        set({...(await readSettings(storage)), loadStatus: 'loaded'});
      } catch {
        // The stored language is unknown, so the layout direction may be correct.
        set({loadStatus: 'failed', isRestartPostponed: true});
      }
    },

    /** Resolves whether storage took the write. */
    saveSetting(name, value) {
      set({[name]: value});
      return writeValue(getSettingKey(name), JSON.stringify(value));
    },

    /** Restores the defaults, consent included. Resolves whether storage took every write. */
    async resetSettings() {
      set(DEFAULT_SETTINGS);
      const writeResults = await Promise.all(
        Object.keys(DEFAULT_SETTINGS).map(name =>
          writeValue(getSettingKey(name), null),
        ),
      );
      return writeResults.every(Boolean);
    },

    setRestartPostponed(isRestartPostponed) {
      set({isRestartPostponed});
    },
  }));
}
