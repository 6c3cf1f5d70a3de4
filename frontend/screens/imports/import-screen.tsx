import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

export function ImportScreen(
  _props: StaticScreenProps<{ kind: 'attendees' | 'agenda' }>,
): ReactNode {
  return null;
}
