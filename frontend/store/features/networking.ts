import { savedBlocks } from '../saved/blocks';
import { savedRequests } from '../saved/connections';
import { savedContacts } from '../saved/contacts';
import { savedInterests } from '../saved/interests';
import { savedHidden, savedSuggestions } from '../saved/suggestions';
import type { Feature } from '../types';
import { setBlocked } from '../writes/blocks';
import { acceptRequest, connectByCode, declineRequest, sendRequest } from '../writes/connections';
import { annotateContact, removeContact, setEmailShared } from '../writes/contacts';
import { saveInterests } from '../writes/interests';
import { setHidden } from '../writes/suggestions';

export const networking: Feature = {
  copies: [
    savedInterests,
    savedSuggestions,
    savedHidden,
    savedRequests,
    savedContacts,
    savedBlocks,
  ],
  writes: [
    saveInterests,
    setHidden,
    sendRequest,
    connectByCode,
    acceptRequest,
    declineRequest,
    annotateContact,
    setEmailShared,
    removeContact,
    setBlocked,
  ],
};
