import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/styles/tokens';

interface Props {
  title?: string;
  /** Chips at the end of the title's line. */
  actions?: ReactNode;
  /** A search box, filters and the like. */
  children?: ReactNode;
}

/** What stays put above a screen's list. */
export function PageHeader({ title, actions, children }: Props): ReactNode {
  return (
    <Column gap="sm" style={styles.header}>
      {title !== undefined && (
        <Row wrap spread lineGap="none" style={styles.titleRow}>
          <Text preset="title" color="teal" role="heading">
            {title}
          </Text>
          <Row wrap lineGap="none" style={styles.actions}>
            {actions}
          </Row>
        </Row>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  titleRow: { minHeight: sizes.target },
  actions: { flexShrink: 1 },
});
