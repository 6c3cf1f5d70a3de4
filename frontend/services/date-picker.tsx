import DateTimePicker from '@react-native-community/datetimepicker';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';
import { colors } from '@/styles/tokens';

/** Values are wall-clock text: `YYYY-MM-DD` for a date and `HH:mm` for a time. */
export interface PickerProps {
  mode: 'date' | 'time';
  value: string;
  onPick: (value: string) => void;
  onDismiss: () => void;
}

export interface DatePicker {
  Picker: ComponentType<PickerProps>;
  /** Android's picker is a dialog that closes on a pick. The one on iOS needs a sheet around it. */
  isDialog: boolean;
}

const isDialog = Platform.OS === 'android';
const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

// The picker runs in UTC, which has no clock changes, so the phone's own zone moves nothing.
function Picker({ mode, value, onPick, onDismiss }: PickerProps): ReactNode {
  function pick(picked: Date): void {
    const instant = picked.toISOString();
    onPick(mode === 'date' ? instant.slice(0, 10) : instant.slice(11, 16));
  }

  return (
    <DateTimePicker
      mode={mode}
      value={new Date(mode === 'date' ? `${value}T12:00:00Z` : `2001-01-01T${value}:00Z`)}
      timeZoneName="UTC"
      display={isDialog ? 'default' : IOS_DISPLAYS[mode]}
      accentColor={colors.teal}
      themeVariant="light"
      is24Hour
      onValueChange={(_event, picked) => pick(picked)}
      onDismiss={onDismiss}
    />
  );
}

export const phoneDatePicker: DatePicker = { Picker, isDialog };
