import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

configure({ asyncUtilTimeout: 20_000 });

// Native modules that have no behaviour worth a stand-in of ours.
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  };
});

// FlashList measures its window and its rows, and nothing is laid out in a test.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const window = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: window,
    measureFirstChildLayout: window,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 70 }),
  };
});

// The app syncs on its own time, so its updates cannot all be wrapped in act(). Any other
// complaint from React or a library fails the test.
const complaints = [];

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'error').mockImplementation((...parts) => {
    if (!String(parts[0]).includes('act(')) complaints.push(parts.join(' '));
  });
});

/** For a test in which a screen is meant to throw, which React reports. */
export function expectCrash() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
}

afterEach(() => {
  expect(complaints.splice(0)).toEqual([]);
});
