import { addListener, createSlice, removeListener, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectToken } from '../sign-in';
import type { AppThunk, RootState } from '../types';
import { savedAgenda } from './agenda';
import { savedEditions } from './editions';

const GIVE_UP_MS = 120_000;

/** Where on the phone each map's image is, by its URL. Null once a download has failed. */
export type MapImagesState = Record<string, string | null>;

// Not persisted: iOS moves an app's folder when the app is updated.
export const mapImagesSlice = createSlice({
  name: 'mapImages',
  initialState: (): MapImagesState => ({}),
  reducers: {
    keptOnly(state, { payload: urls }: PayloadAction<string[]>) {
      for (const url of Object.keys(state)) if (!urls.includes(url)) delete state[url];
    },
    located(state, { payload }: PayloadAction<{ url: string; uri: string | null }>) {
      state[payload.url] = payload.uri;
    },
  },
});

function selectMapUrls(state: RootState): string[] {
  const editions = savedEditions.select(state)?.items ?? [];
  return editions.flatMap(({ id }) => savedAgenda.select(state, id)?.map?.url ?? []);
}

function download(url: string): AppThunk<Promise<string | null>> {
  return async (_dispatch, getState, { services }) => {
    const response = await services.fetch(services.serverUrl + url, {
      headers: { Authorization: `Bearer ${selectToken(getState())}` },
      signal: AbortSignal.timeout(GIVE_UP_MS),
    });
    // Neither a refusal nor a Wi-Fi login page may be kept as the map.
    if (response.headers.get('Content-Type') !== 'image/webp') return null;
    const bytes = new Uint8Array(await response.arrayBuffer());
    // On Android a download that was cut off still resolves.
    if (bytes.length < Number(response.headers.get('Content-Length'))) return null;
    return services.imageStore.save(url, bytes);
  };
}

/** Downloads the maps that the saved agendas name, and erases every other one. */
export function syncMapImages(): AppThunk<Promise<void>> {
  return (dispatch, getState, { services: { imageStore }, turns }) =>
    turns.take('map-images', async () => {
      const urls = selectMapUrls(getState());
      await imageStore.keepOnly(urls);
      dispatch(mapImagesSlice.actions.keptOnly(urls));
      for (const url of urls) {
        const uri =
          (await imageStore.find(url)) ?? (await dispatch(download(url)).catch(() => null));
        dispatch(mapImagesSlice.actions.located({ url, uri }));
      }
    });
}

/** Keeps the images in step as maps are replaced and editions lost. Gives the function that stops. */
export function watchMapImages(): AppThunk<() => void> {
  return (dispatch) => {
    const listener = {
      predicate: (_action: unknown, state: RootState, before: RootState) =>
        !shallowEqual(selectMapUrls(state), selectMapUrls(before)),
      effect: () => dispatch(syncMapImages()),
    };
    void dispatch(syncMapImages());
    dispatch(addListener.withTypes<RootState>()(listener));
    return () => dispatch(removeListener.withTypes<RootState>()(listener));
  };
}
