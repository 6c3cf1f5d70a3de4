import type { Invitee } from '@wellmet/contract/invitations';
import { joinFacts } from '@/locales/phrases';

/** Someone who was invited by address alone goes by that address. */
export function nameOf({ name, email }: Invitee): string {
  return name || email;
}

export function detailOf({ name, company, email }: Invitee): string {
  return joinFacts(company, name !== '' && email);
}
