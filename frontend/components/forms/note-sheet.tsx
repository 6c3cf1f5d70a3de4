import { text } from '@wellmet/contract/fields';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';

interface Props {
  title: string;
  noteLabel: string;
  noteLimit: number;
  confirmTitle: string;
  onConfirm: (note: string) => void;
  onClose: () => void;
  /** Explains the action, above the note. */
  children: ReactNode;
}

/** Confirms an action that can carry an optional note. */
export function NoteSheet(props: Props): ReactNode {
  const { title, noteLabel, noteLimit, confirmTitle, onConfirm, onClose, children } = props;
  const [note, setNote] = useState('');
  const checked = text(noteLimit).safeParse(note);

  function confirm(): void {
    if (!checked.success) return;
    onClose();
    onConfirm(checked.data);
  }

  return (
    <Sheet
      title={title}
      hasEdits={note !== ''}
      onClose={onClose}
      footer={<Button title={confirmTitle} disabled={!checked.success} onPress={confirm} />}
    >
      {children}
      <Field
        label={noteLabel}
        limit={noteLimit}
        error={checked.error?.issues[0]?.message}
        value={note}
        onChangeText={setNote}
        multiline
      />
    </Sheet>
  );
}
