import type { Acknowledgement, NewMessage } from '@wellmet/contract/chat';
import { ERRORS } from '@wellmet/contract/errors';
import { t } from 'i18next';
import { isPassing, noAnswer, type ApiFailure } from '../api/failure';
import { catchUp } from '../chat/catch-up';
import { selectHistory } from '../chat/slice';
import { customWrite } from '../outbox/write';
import type { AppThunk } from '../types';

const ACKNOWLEDGEMENT_PATIENCE_MS = 5000;

function emitMessage(message: NewMessage): AppThunk<Promise<void>> {
  return async (dispatch, getState, { socket }) => {
    // A socket that is still connecting holds the message back, and drops it at the timeout.
    const answer: Acknowledgement | undefined = await socket
      ?.timeout(ACKNOWLEDGEMENT_PATIENCE_MS)
      .emitWithAck('message:send', message)
      .catch(() => undefined);
    if (!answer) throw noAnswer();
    if ('error' in answer) {
      const [status] = ERRORS[answer.error.code];
      throw { status, ...answer.error } satisfies ApiFailure;
    }

    // `message:new` comes before the acknowledgement, but only for the try that stored the
    // message. If that one was lost, the bubble must not vanish as it leaves the outbox.
    const held = selectHistory(getState(), message.threadId);
    if (held?.messages.some(({ id }) => id === answer.id)) return;
    const failure = await dispatch(catchUp(message.threadId));
    if (failure && isPassing(failure)) throw failure;
  };
}

export const sendMessage = customWrite({
  kind: 'sendMessage',
  lane: 'messages',
  maxRetries: 5,
  send: emitMessage,
  describe: ({ body }) => ({ title: t('chat.unsent'), text: body }),
});
