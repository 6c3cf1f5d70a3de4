import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

export function AccessListScreen(_props: StaticScreenProps<{ sessionId: string }>): ReactNode {
  return null;
}
