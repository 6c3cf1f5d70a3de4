import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAboutYou } from '@/components/accounts/about-you-sheet';
import { Button } from '@/components/ui/button';
import { FooterBar } from '@/components/ui/footer-bar';
import { Row } from '@/components/ui/layout';
import { JoinSheet } from './join-sheet';

/** The two ways into an event. */
export function ArrivalActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const aboutYou = useAboutYou();
  const [isJoining, setIsJoining] = useState(false);

  return (
    <>
      <FooterBar>
        <Row wrap gap="md">
          <Button
            grow
            icon="ticket-outline"
            title={t('editions.join.action')}
            onPress={() => aboutYou.before(() => setIsJoining(true))}
          />
          <Button
            grow
            variant="secondary"
            icon="add"
            title={t('editions.create.action')}
            onPress={() => aboutYou.before(() => navigation.navigate('CreateEdition'))}
          />
        </Row>
      </FooterBar>
      {aboutYou.sheet}
      {isJoining && <JoinSheet onClose={() => setIsJoining(false)} />}
    </>
  );
}
