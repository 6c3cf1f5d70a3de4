import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

const TYPING_PAUSE_MS = 800;

/** Text that saves itself: after a pause in typing, when the app is left, and on closing. */
export function useAutosave(
  saved: string,
  save: (text: string) => void,
): [text: string, setText: (text: string) => void] {
  const [draft, setDraft] = useState<{ text: string; isSaved: boolean }>();

  const saveDraft = useEffectEvent(() => {
    if (!draft || draft.isSaved) return;
    save(draft.text);
    setDraft((latest) => (latest === draft ? { ...draft, isSaved: true } : latest));
  });

  useEffect(() => {
    const timer = setTimeout(saveDraft, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  useEffect(() => {
    const appState = AppState.addEventListener('change', saveDraft);
    return () => {
      appState.remove();
      saveDraft();
    };
  }, []);

  return [draft?.text ?? saved, (text) => setDraft({ text, isSaved: false })];
}
