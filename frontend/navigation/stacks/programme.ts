import { SessionDetailScreen } from '@/screens/agenda/session-detail-screen';
import { EditDetailsScreen } from '@/screens/edition-editor/edit-details-screen';
import { EditMapScreen } from '@/screens/edition-editor/edit-map-screen';
import { EditRoomsScreen } from '@/screens/edition-editor/edit-rooms-screen';
import { EditSponsorsScreen } from '@/screens/edition-editor/edit-sponsors-screen';
import { EditTopicsScreen } from '@/screens/edition-editor/edit-topics-screen';
import { EditTracksScreen } from '@/screens/edition-editor/edit-tracks-screen';
import { RoomEditorScreen } from '@/screens/edition-editor/room-editor-screen';
import { SponsorEditorScreen } from '@/screens/edition-editor/sponsor-editor-screen';
import { SessionEditorScreen } from '@/screens/manage/session-editor-screen';
import { MapScreen } from '@/screens/map/map-screen';
import { RoomScreen } from '@/screens/map/room-screen';
import { SponsorDetailScreen } from '@/screens/sponsors/sponsor-detail-screen';
import { SponsorsScreen } from '@/screens/sponsors/sponsors-screen';

// On iOS, dragging a map to the right would otherwise go back.
const WITH_MAP = { fullScreenGestureEnabled: false };

export const programmeScreens = {
  inEdition: {
    SessionDetail: SessionDetailScreen,
    Map: { screen: MapScreen, options: WITH_MAP },
    Room: RoomScreen,
    Sponsors: SponsorsScreen,
    SponsorDetail: SponsorDetailScreen,
  },
  organizing: {
    SessionEditor: SessionEditorScreen,
    EditDetails: EditDetailsScreen,
    EditTopics: EditTopicsScreen,
    EditTracks: EditTracksScreen,
    EditRooms: EditRoomsScreen,
    RoomEditor: { screen: RoomEditorScreen, options: WITH_MAP },
    EditMap: { screen: EditMapScreen, options: WITH_MAP },
    EditSponsors: EditSponsorsScreen,
    SponsorEditor: SponsorEditorScreen,
  },
};
