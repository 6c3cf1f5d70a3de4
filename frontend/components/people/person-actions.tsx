import { useNavigation } from '@react-navigation/native';
import type { Person } from '@wellmet/contract/people';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectButton } from '@/components/connections/connect-button';
import { ConnectSheet } from '@/components/connections/connect-sheet';
import { DeclineButton } from '@/components/connections/decline-button';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { useStanding } from '@/hooks/use-standing';
import { useAppSelector } from '@/hooks/use-store';
import { selectUnwantedIds } from '@/store/selectors/suggestions';
import { HideSheet } from './hide-sheet';

interface Props {
  person: Person;
  isSuggested: boolean;
}

/** The footer of a screen about one person. */
export function PersonActions({ person, isSuggested }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const standing = useStanding(person.id);
  const isHidden = useAppSelector((state) => selectUnwantedIds(state).has(person.id));
  const [sheet, setSheet] = useState<'connect' | 'hide'>();
  const close = (): void => setSheet(undefined);

  return (
    <Row wrap gap="md">
      <ConnectButton person={person} onConnect={() => setSheet('connect')} />
      {standing.kind === 'asked-me' && <DeclineButton request={standing.request} />}
      {standing.kind !== 'asked-me' && isSuggested && !isHidden && (
        <Button
          variant="secondary"
          title={t('people.hide.action')}
          onPress={() => setSheet('hide')}
        />
      )}
      {sheet === 'connect' && <ConnectSheet person={person} onClose={close} />}
      {sheet === 'hide' && (
        <HideSheet person={person} onHidden={navigation.goBack} onClose={close} />
      )}
    </Row>
  );
}
