import { MESSAGES_PER_PAGE, type Message, type MessagePage } from '@wellmet/contract/chat';

/** What the phone holds of one thread. */
export interface History {
  /** Oldest first. */
  messages: Message[];
  hasOlder: boolean;
  /** Nothing is missing from the oldest message held up to this seq. Later ones came early. */
  throughSeq: number;
  /** Null until the first download. */
  revision: number | null;
  /** How far the person has read on this phone. */
  readSeq: number;
}

export const NO_HISTORY: History = {
  messages: [],
  hasOlder: false,
  throughSeq: 0,
  revision: null,
  readSeq: 0,
};

export function hasGap({ messages, throughSeq }: History): boolean {
  return (messages.at(-1)?.seq ?? 0) > throughSeq;
}

/** Moves `throughSeq` past the messages that follow it without a gap. */
function advanced(history: History): History {
  let { throughSeq } = history;
  for (const { seq } of history.messages) if (seq === throughSeq + 1) throughSeq = seq;
  return { ...history, throughSeq };
}

export function withLiveMessage(history: History, message: Message): History {
  if (message.seq <= history.throughSeq) return history;
  const earlier = history.messages.filter(({ seq }) => seq < message.seq);
  const later = history.messages.filter(({ seq }) => seq > message.seq);
  return advanced({ ...history, messages: [...earlier, message, ...later] });
}

/** The page takes the place of all that is held after a seq, except what arrived since it was read. */
export function withPage(history: History, page: MessagePage, after: number): History {
  const earlier = history.messages.filter(({ seq }) => seq <= after);
  const later = history.messages.filter(({ seq }) => seq > page.lastSeq);
  return advanced({
    ...history,
    messages: [...earlier, ...[...page.items].reverse(), ...later],
    hasOlder: after === 0 ? page.nextCursor !== null : history.hasOlder,
    throughSeq: Math.max(history.throughSeq, page.lastSeq),
    revision: page.revision,
  });
}

export function withOlderPage(history: History, page: MessagePage, before: number): History {
  // The history was replaced while the page was on its way, so the two would not meet.
  if (history.messages[0]?.seq !== before) return history;
  return {
    ...history,
    messages: [...[...page.items].reverse(), ...history.messages],
    hasOlder: page.nextCursor !== null,
  };
}

export function trimmed(history: History): History {
  if (history.messages.length <= MESSAGES_PER_PAGE) return history;
  return { ...history, messages: history.messages.slice(-MESSAGES_PER_PAGE), hasOlder: true };
}
