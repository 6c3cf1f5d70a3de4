import type { ReactNode } from 'react';
import { useAppSelector } from '@/hooks/use-store';
import { useSavedCopy } from '@/hooks/use-saved-copy';
import { savedEditions } from '@/store/saved/editions';
import { savedInvitations } from '@/store/saved/invitations';
import { InvitationCard } from './invitation-card';

export function InvitationCards(): ReactNode {
  const invitations = useSavedCopy(savedInvitations).data?.items ?? [];
  const joined = useAppSelector(savedEditions.select)?.items ?? [];

  return invitations
    .filter((edition) => !joined.some(({ id }) => id === edition.id))
    .map((edition) => <InvitationCard key={edition.id} edition={edition} />);
}
