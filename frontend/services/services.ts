import type { Brightness } from './brightness';
import type { Connectivity } from './connectivity';
import type { DatePicker } from './date-picker';
import type { Files } from './files';
import type { ImageStore } from './image-store';
import type { PushGateway } from './push';
import type { Scanner } from './scanner';
import type { OpenSocket } from './socket';
import type { KeyValueStorage, Storage } from './storage';

/** Everything outside the app that a test or a preview has to be able to stand in for. */
export interface Services {
  serverUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  openSocket: OpenSocket;
  /** For secrets. */
  vault: KeyValueStorage;
  storage: Storage;
  connectivity: Connectivity;
  scanner: Scanner;
  datePicker: DatePicker;
  brightness: Brightness;
  files: Files;
  imageStore: ImageStore;
  push: PushGateway;
}
