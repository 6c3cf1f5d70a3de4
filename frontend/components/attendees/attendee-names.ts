import type { Invitee } from '@wellmet/contract/invitations';

/** Someone who was invited by address alone goes by that address. */
export function nameOf({ name, email }: Invitee): string {
  return name || email;
}

/** What tells two people of one name apart. */
export function detailOf({ name, company, email }: Invitee): string {
  return company || (name && email);
}
