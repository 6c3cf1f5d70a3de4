import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

export function ThreadScreen(_props: StaticScreenProps<{ threadId: string }>): ReactNode {
  return null;
}
