import type { Thread } from '@wellmet/contract/channels';
import { MAX_MESSAGE_LENGTH, newMessage } from '@wellmet/contract/chat';
import { randomUUID } from 'expo-crypto';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ErrorText } from '@/components/ui/error-text';
import { BareInput } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { NearLimitCounter } from '@/components/ui/near-limit-counter';
import { Touchable } from '@/components/ui/touchable';
import { useAutosave } from '@/hooks/use-autosave';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { saveDraft, selectDraft } from '@/store/chat/drafts';
import { sendMessage } from '@/store/writes/chat';
import { colors, opacities, radii, sizes, spacing } from '@/styles/tokens';

export function Composer({ thread: { id, type } }: { thread: Thread }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectDraft(state, id));
  const [text, setText] = useAutosave(draft, (typed) => dispatch(saveDraft(id, typed)));
  // State would lag behind two taps in the same frame.
  const isSent = useRef(false);
  const body = newMessage.shape.body.safeParse(text);

  function edit(typed: string): void {
    isSent.current = false;
    setText(typed);
  }

  function send(): void {
    if (!body.success || isSent.current) return;
    isSent.current = true;
    const message = { clientId: randomUUID(), threadType: type, threadId: id, body: body.data };
    dispatch(saveDraft(id, ''));
    dispatch(sendMessage.queue(message));
    setText('');
  }

  return (
    <>
      {text.trim() !== '' && <ErrorText message={body.error?.issues[0]?.message} />}
      <NearLimitCounter used={text.length} limit={MAX_MESSAGE_LENGTH} />
      <Row style={styles.row}>
        <BareInput
          multiline
          numberOfLines={text === '' ? 1 : undefined}
          aria-label={t('chat.write')}
          placeholder={t('chat.write')}
          value={text}
          onChangeText={edit}
          style={styles.input}
        />
        <Touchable
          aria-label={t('chat.send')}
          disabled={!body.success}
          onPress={send}
          style={[styles.send, !body.success && styles.disabled]}
        >
          <Icon name="send" color="white" />
        </Touchable>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: sizes.control * 3,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: sizes.hairline,
    borderColor: colors.fieldBorder,
  },
  send: { alignItems: 'center', borderRadius: radii.pill, backgroundColor: colors.teal },
  disabled: { opacity: opacities.disabled },
});
