import type { Message } from '@wellmet/contract/chat';
import type { Person } from '@wellmet/contract/people';
import { selectContact } from '@/store/selectors/contacts';
import { useAppSelector } from './use-store';

/** As much of a message's sender as the phone knows. Null once their account is deleted. */
export function useSender({ senderId, sender }: Message): Person | null {
  const contact = useAppSelector((state) => selectContact(state, senderId ?? ''));
  if (!senderId || !sender) return null;
  if (contact && !contact.ended) return contact.person;
  return { id: senderId, title: '', company: '', bio: '', ...sender };
}
