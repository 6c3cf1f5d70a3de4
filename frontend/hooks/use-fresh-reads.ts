import { useRef } from 'react';

export const OUT_OF_VIEW_MS = 2500;

/**
 * The camera reports a code many times a second. This passes each code on once, and again only
 * after it has been out of view for a moment.
 */
export function useFreshReads(onRead: (text: string) => void): (text: string) => void {
  const lastSeenAt = useRef(new Map<string, number>());

  return (text) => {
    const now = Date.now();
    const isFresh = now - (lastSeenAt.current.get(text) ?? 0) > OUT_OF_VIEW_MS;
    lastSeenAt.current.set(text, now);
    if (isFresh) onRead(text);
  };
}
