import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';

/** Says what went wrong, aloud too. Draws nothing without a message. */
export function ErrorText({ message }: { message?: string }): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Row gap="xs">
      <Icon name="alert-circle" size="sm" color="red" />
      <Text preset="captionStrong" color="red" role="alert">
        {message}
      </Text>
    </Row>
  );
}
