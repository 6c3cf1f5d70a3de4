import { requiredText } from '@wellmet/contract/fields';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

export interface Named {
  id: string;
  name: string;
}

export interface NameDraft {
  field: { value: string; error?: string; onChangeText: (text: string) => void };
  isEdited: boolean;
  /** Hands the name on if it can be used, and otherwise shows why not. */
  submit: (onValid: (name: string) => void) => void;
}

/** The name being typed for a room, track, topic or channel, which none of its siblings may have. */
export function useNameDraft(item: Named, siblings: Named[], maxLength: number): NameDraft {
  const { t } = useTranslation();
  const [value, onChangeText] = useState(item.name);
  const [error, setError] = useState<string>();

  function isFree(typed: string): boolean {
    return !siblings.some(
      ({ id, name }) => id !== item.id && name.toLowerCase() === typed.toLowerCase(),
    );
  }

  return {
    field: { value, error, onChangeText },
    isEdited: value !== item.name,
    submit(onValid) {
      const result = requiredText(maxLength).refine(isFree, t('manage.nameTaken')).safeParse(value);
      setError(result.error?.issues[0]?.message);
      if (result.success) onValid(result.data);
    },
  };
}
