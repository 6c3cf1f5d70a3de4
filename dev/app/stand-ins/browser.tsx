import type { ReactNode } from 'react';
import type { PickerProps } from '@/services/date-picker';
import type { Services } from '@/services/services';
import type { KeyValueStorage } from '@/services/storage';
import { colors, radii, spacing, typography } from '@/styles/tokens';
import { browserFiles } from './files';
import { browserImageStore } from './image-store';
import { browserScanner } from './scanner';

const storage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

function Picker({ mode, value, onPick }: PickerProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={`Pick a ${mode}`}
      defaultValue={value}
      onChange={({ target }) => target.value && onPick(target.value)}
      style={{
        ...typography.input,
        padding: spacing.lg,
        border: `1px solid ${colors.fieldBorder}`,
        borderRadius: radii.button,
      }}
    />
  );
}

/** Whatever a phone has and a browser lacks. */
export const browserStandIns: Partial<Services> = {
  vault: storage,
  storage: { small: storage, large: storage },
  connectivity: {
    watch(onChange) {
      const stop = new AbortController();
      window.addEventListener('online', () => onChange(true), stop);
      window.addEventListener('offline', () => onChange(false), stop);
      onChange(navigator.onLine);
      return () => stop.abort();
    },
  },
  datePicker: { Picker, isDialog: false },
  brightness: { maximize: async () => async () => undefined },
  scanner: browserScanner,
  files: browserFiles,
  imageStore: browserImageStore,
};
