import { draftsSlice, type DraftsState } from '../chat/drafts';
import { listenForMessages } from '../chat/listen';
import { messagesSlice, type MessagesState } from '../chat/slice';
import { persisted } from '../persisted';
import { savedThreads } from '../saved/threads';
import type { Feature } from '../types';
import { createChannel, editChannel, removeMessage, setJoined } from '../writes/channels';
import { sendMessage } from '../writes/chat';
import { resolveReport, sendReport } from '../writes/reports';

// A busy channel must not rewrite the file for every message.
const SAVE_MESSAGES_EVERY_MS = 1000;

export interface ChatState {
  messages: MessagesState;
  drafts: DraftsState;
}

export const chat: Feature<ChatState> = {
  copies: [savedThreads],
  writes: [
    sendMessage,
    setJoined,
    createChannel,
    editChannel,
    removeMessage,
    sendReport,
    resolveReport,
  ],
  reducers: (storage) => ({
    messages: persisted(messagesSlice.reducer, {
      key: 'messages',
      storage: storage.large,
      whitelist: ['byThread'],
      throttle: SAVE_MESSAGES_EVERY_MS,
    }),
    drafts: persisted(draftsSlice.reducer, { key: 'drafts', storage: storage.large }),
  }),
  whileSignedIn: listenForMessages,
  afterSignOut: () => (_dispatch, _getState, extra) => extra.saveNow(),
};
