import { phoneBrightness } from './brightness';
import { phoneConnectivity } from './connectivity';
import { phoneDatePicker } from './date-picker';
import { phoneFiles } from './files';
import { phoneImageStore } from './image-store';
import { phoneScanner } from './scanner';
import type { Services } from './services';
import { openPhoneSocket } from './socket';
import { phoneStorage } from './storage';
import { phoneVault } from './vault';

/** Push is left to the entry point, because importing its library needs a native build. */
export const phoneServices: Omit<Services, 'serverUrl' | 'push'> = {
  fetch: (url, init) => fetch(url, init),
  openSocket: openPhoneSocket,
  vault: phoneVault,
  storage: phoneStorage,
  connectivity: phoneConnectivity,
  scanner: phoneScanner,
  datePicker: phoneDatePicker,
  brightness: phoneBrightness,
  files: phoneFiles,
  imageStore: phoneImageStore,
};
