import { act, screen } from '@testing-library/react-native';
import { tap, type } from './actions.ts';

export const openThread = (name: string) => tap(/^Inbox/, new RegExp(`^${name} ·`));

export async function write(...texts: string[]) {
  for (const text of texts) {
    await type('Write a message', text);
    await tap('Send');
  }
}

function messageList() {
  const isIt = ({ props }) => props.maintainVisibleContentPosition?.startRenderingFromBottom;
  return screen.UNSAFE_root.find((node) => isIt(node) && node.props.data).props;
}

/** The texts in the open thread, oldest first, the ones that are scrolled out of view too. */
export const textsInThread = () =>
  messageList().data.map((line) => (line.message ?? line.item.input).body);

export async function scrollToFirstMessage() {
  while (messageList().onStartReached) await act(() => messageList().onStartReached());
}
