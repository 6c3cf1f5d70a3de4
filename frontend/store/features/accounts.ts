import { savedMe } from '../saved/accounts';
import { savedEditions } from '../saved/editions';
import type { Feature } from '../types';
import { editProfile, removePhoto } from '../writes/accounts';
import { leaveEdition } from '../writes/editions';

export const accounts: Feature = {
  copies: [savedMe, savedEditions],
  writes: [editProfile, removePhoto, leaveEdition],
};
