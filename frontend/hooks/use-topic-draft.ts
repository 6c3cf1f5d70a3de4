import { topicList } from '@wellmet/contract/editions';
import { useState } from 'react';

export interface TopicDraft {
  text: string;
  error?: string;
  setText: (text: string) => void;
  /** Adds what is typed, if anything. Gives false if it was refused. */
  add: () => boolean;
}

/** A topic being typed for a list. `onAdd` gets the list with the new topic at its end. */
export function useTopicDraft(topics: string[], onAdd: (topics: string[]) => void): TopicDraft {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function add(): boolean {
    if (!text.trim()) return true;
    const result = topicList.safeParse([...topics, text]);
    setError(result.error?.issues[0]?.message);
    if (!result.success) return false;
    onAdd(result.data);
    setText('');
    return true;
  }

  return { text, error, setText, add };
}
