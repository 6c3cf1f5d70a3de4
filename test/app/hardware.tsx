import { act } from '@testing-library/react-native';
import { AppState, TextInput, View } from 'react-native';

/** Set `permission` before the screen opens. The viewfinder has the test id "camera". */
export function aScanner() {
  const scanner = {
    permission: 'granted',
    Viewfinder: (props) => <View testID="camera" {...props} />,
    checkPermission: async () => scanner.permission,
    askPermission: async () => scanner.permission,
    openSettings: jest.fn(),
  };
  return scanner;
}

/** A text box labelled "Picker", in a sheet that "Done" closes. */
export const datePicker = {
  isDialog: false,
  Picker: ({ value, onPick }) => (
    <TextInput aria-label="Picker" value={value} onChangeText={onPick} />
  ),
};

export function aBrightness() {
  const brightness = {
    isFull: false,
    async maximize() {
      brightness.isFull = true;
      return async () => void (brightness.isFull = false);
    },
  };
  return brightness;
}

/** `shared` holds what went to the share sheet, and `offer` sets what a picker gives. */
export function aFileSystem() {
  let offered = null;
  const shared = [];
  return {
    shared,
    offer(name: string, content: string | Uint8Array) {
      const bytes = new Uint8Array(Buffer.from(content));
      offered = { name, size: bytes.length, bytes: async () => bytes };
    },
    pickImage: async () => offered,
    pickDocument: async () => offered,
    shareFile: async (file) => void shared.push(file),
    shareText: async (text) => void shared.push({ text }),
    eraseLeftovers: async () => undefined,
  };
}

const appStateListeners = new Set<(status: string) => void>();
AppState.addEventListener = (_event, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};
beforeEach(() => void (AppState.currentState = 'active'));

export async function moveAppTo(status: 'active' | 'background') {
  AppState.currentState = status;
  await act(async () => [...appStateListeners].forEach((listener) => listener(status)));
}
