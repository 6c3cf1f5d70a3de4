import { useState, type ReactNode } from 'react';
import { ChoiceSheet, type Choice } from '@/components/ui/choice-sheet';
import { PickerField } from '@/components/ui/field';
import type { IconName } from '@/components/ui/icon';

interface Props {
  label: string;
  icon?: IconName;
  hint?: string;
  error?: string;
  choices: Choice[];
  value: string;
  onChange: (value: string) => void;
}

/** A field whose value is picked from a list. */
export function ChoiceField({ choices, value, onChange, ...field }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function choose(chosen: string): void {
    setIsOpen(false);
    onChange(chosen);
  }

  return (
    <>
      <PickerField
        {...field}
        value={choices.find((choice) => choice.value === value)?.title ?? value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={field.label}
          choices={choices}
          chosen={[value]}
          onPress={choose}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
