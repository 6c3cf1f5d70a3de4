import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { PickerField } from '@/components/ui/field';
import { Column } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { useServices } from '@/hooks/use-services';
import { formatDate } from '@/locales/dates';

interface Props {
  mode: 'date' | 'time';
  label: string;
  /** Wall-clock text: `YYYY-MM-DD` or `HH:mm`. */
  value: string;
  onChange: (value: string) => void;
  error?: string;
}

export function DateTimeField({ mode, value, onChange, ...labelled }: Props): ReactNode {
  const { t } = useTranslation();
  const { Picker, isDialog } = useServices().datePicker;
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);

  function pick(picked: string): void {
    if (isDialog) close();
    onChange(picked);
  }

  const picker = <Picker mode={mode} value={value} onPick={pick} onDismiss={close} />;

  return (
    <>
      <PickerField
        {...labelled}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        value={mode === 'date' ? formatDate(value, 'full') : value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && isDialog && picker}
      {isOpen && !isDialog && (
        <Sheet
          title={labelled.label}
          onClose={close}
          footer={<Button title={t('common.done')} onPress={close} />}
        >
          <Column centered>{picker}</Column>
        </Sheet>
      )}
    </>
  );
}
