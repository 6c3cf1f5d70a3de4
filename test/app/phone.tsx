import { act, render, screen } from '@testing-library/react-native';
import { createFakeApi } from '@wellmet/dev/fake-api/fake-api';
import type { FakeData } from '@wellmet/dev/fake-api/routes';
import { createFakePush } from '@wellmet/dev/app/stand-ins/push';
import { App } from '@/app';
import { openPhoneSocket } from '@/services/socket';
import { serverUrl } from '../builders/accounts.ts';
import { control, tap } from './actions.ts';
import { someFakeData } from './fake-data.ts';
import { aFakeSocket } from './fake-socket.ts';
import { aBrightness, aFileSystem, aScanner, datePicker } from './hardware.tsx';
import { anImageStore } from './image-store.ts';
import { aStorage, aVault } from './storage.ts';

interface Account {
  id: string;
  token: string;
}

function aPhone(link: { serverUrl: string; fetch; openSocket }, account?: Account) {
  let hasNetwork = true;
  let reportNetwork;

  const services = {
    ...link,
    fetch: (url, init) => (hasNetwork ? link.fetch(url, init) : Promise.reject(new TypeError())),
    connectivity: {
      watch(onChange) {
        reportNetwork = onChange;
        onChange(hasNetwork);
        return () => (reportNetwork = undefined);
      },
    },
    vault: aVault(account),
    storage: aStorage(),
    scanner: aScanner(),
    datePicker,
    brightness: aBrightness(),
    files: aFileSystem(),
    imageStore: anImageStore(),
    push: createFakePush(),
  };

  async function setNetwork(isOn) {
    hasNetwork = isOn;
    await act(async () => reportNetwork?.(isOn));
  }

  async function launch() {
    render(<App services={services} />);
    await screen.findAllByRole('button');
  }

  async function quit() {
    screen.unmount();
    await act(() => new Promise((resolve) => setImmediate(resolve)));
  }

  return {
    ...services,
    launch,
    quit,
    restart: () => quit().then(launch),
    /** Launches the app and opens an event from My events. */
    async open(edition: { name: string } = { name: 'Freight Forum' }) {
      await launch();
      await tap(new RegExp(edition.name));
      await control('People');
    },
    goOffline: () => setNetwork(false),
    goOnline: () => setNetwork(true),
    /** All that is in storage, as one text. */
    savedText: () =>
      Object.values(services.storage)
        .flatMap(({ values }) => [...values.values()])
        .join(),
  };
}

/** The whole app against the real server: signed in as a user from the builders, or signed out. */
export function aPhoneOf(user?: Account, fetch = nodeFetch) {
  return aPhone({ serverUrl: serverUrl(), fetch, openSocket: openPhoneSocket }, user);
}

const fakeApis = [];
afterEach(() => {
  expect(fakeApis.splice(0).flatMap(({ strayCalls }) => strayCalls)).toEqual([]);
});

/** The whole app against the fake API and the fake socket, signed in. */
export function aPhoneOnFakeApi(data: Partial<FakeData> = {}) {
  const api = createFakeApi({ ...someFakeData(), ...data });
  fakeApis.push(api);
  const socket = aFakeSocket();
  const link = { serverUrl: 'http://wellmet.test', fetch: api.fetch, openSocket: socket.open };
  return { ...aPhone(link, { id: api.data.me.id, token: 'a-token' }), api, socket };
}
