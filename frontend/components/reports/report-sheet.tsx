import type { Person } from '@wellmet/contract/people';
import type { ReactNode } from 'react';

export function ReportSheet(_props: {
  person: Person;
  messageId?: string;
  onClose: () => void;
}): ReactNode {
  return null;
}
