import { savedAgenda, savedSchedule } from '../saved/agenda';
import { savedTopics } from '../saved/edition-editor';
import {
  mapImagesSlice,
  syncMapImages,
  watchMapImages,
  type MapImagesState,
} from '../saved/map-images';
import { savedSponsors } from '../saved/sponsors';
import type { AppThunk, Feature } from '../types';
import { changeSchedule, roomWrites, sessionWrites, trackWrites } from '../writes/agenda';
import { editDetails, removeMap, topicWrites } from '../writes/edition-editor';
import { removeLogo, sponsorWrites } from '../writes/sponsors';

export interface ProgrammeState {
  mapImages: MapImagesState;
}

const ITEM_WRITES = [sessionWrites, roomWrites, trackWrites, sponsorWrites, topicWrites];

/** A large image on a slow network must hold up neither a sync nor signing out. */
function syncMapImagesMeanwhile(): AppThunk<Promise<void>> {
  return async (dispatch) => void dispatch(syncMapImages());
}

export const programme: Feature<ProgrammeState> = {
  copies: [savedAgenda, savedSchedule, savedSponsors, savedTopics],
  writes: [
    changeSchedule,
    editDetails,
    removeMap,
    removeLogo,
    ...ITEM_WRITES.flatMap(({ save, remove }) => [save, remove]),
  ],
  reducers: () => ({ mapImages: mapImagesSlice.reducer }),
  refreshers: [{ refreshOn: [], refresh: syncMapImagesMeanwhile }],
  whileSignedIn: watchMapImages,
  afterSignOut: syncMapImagesMeanwhile,
};
