import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { useNameDraft, type Named } from '@/hooks/use-name-draft';
import { DeleteSheet, type Deletion } from './delete-button';

interface Props<Item> {
  title: string;
  hint?: string;
  item: Item;
  siblings: Item[];
  maxLength: number;
  deletion?: Omit<Deletion, 'name'>;
  onSave: (item: Item) => void;
  onClose: () => void;
  /** Further fields, under the name. */
  children?: ReactNode;
}

/** Names, renames or deletes a room, track or topic. */
export function NameSheet<Item extends Named>(props: Props<Item>): ReactNode {
  const { title, hint, item, siblings, maxLength, deletion, onSave, onClose, children } = props;
  const { t } = useTranslation();
  const draft = useNameDraft(item, siblings, maxLength);
  const [isDeleting, setIsDeleting] = useState(false);
  const isNew = item.name === '';

  function save(): void {
    draft.submit((name) => {
      onClose();
      onSave({ ...item, name });
    });
  }

  if (deletion && isDeleting)
    return <DeleteSheet {...deletion} name={item.name} onClose={onClose} />;

  const buttons = (
    <>
      <Button title={t(isNew ? 'common.add' : 'common.save')} onPress={save} />
      {deletion && (
        <Button variant="quietDanger" title={deletion.title} onPress={() => setIsDeleting(true)} />
      )}
    </>
  );

  return (
    <Sheet title={title} hasEdits={draft.isEdited} onClose={onClose} footer={buttons}>
      <Field
        {...draft.field}
        label={t('manage.name')}
        hint={hint}
        autoFocus={isNew}
        enterKeyHint="done"
      />
      {children}
    </Sheet>
  );
}
