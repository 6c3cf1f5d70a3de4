import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AnnouncementsPane } from '@/components/announcements/announcements-pane';
import { ChannelsPane } from '@/components/channels/channels-pane';
import { EditionPane } from '@/components/edition-editor/edition-pane';
import { SessionsPane } from '@/components/manage/sessions-pane';
import { Column } from '@/components/ui/layout';
import { PillSwitch } from '@/components/ui/pill-switch';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { spacing } from '@/styles/tokens';

const PANES = ['sessions', 'announcements', 'channels', 'edition'] as const;

export function ManageScreen(): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const [pane, setPane] = useState<(typeof PANES)[number]>('sessions');

  return (
    <Column fill>
      <PillSwitch
        dense
        options={PANES.map((value) => ({ value, title: t(`manage.panes.${value}`) }))}
        value={pane}
        onPress={setPane}
        style={[styles.switch, isNarrow && styles.widened]}
      />
      {pane === 'sessions' && <SessionsPane />}
      {pane === 'announcements' && <AnnouncementsPane />}
      {pane === 'channels' && <ChannelsPane />}
      {pane === 'edition' && <EditionPane />}
    </Column>
  );
}

const styles = StyleSheet.create({
  switch: { marginTop: spacing.md, marginHorizontal: spacing.lg },
  widened: { marginHorizontal: spacing.xs },
});
