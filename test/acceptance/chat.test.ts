import { screen } from '@testing-library/react-native';
import { expectText } from '../app/actions.ts';
import { openThread, write } from '../app/chat-actions.ts';
import { aPhoneOf } from '../app/phone.tsx';
import { aDirectThread, bodiesOf, messagesIn } from '../builders/chat.ts';

test('check 9: a message sent offline shows pending, and is delivered once on reconnecting', async () => {
  const { edition, rita, marta, thread } = await aDirectThread();
  const phone = aPhoneOf(rita);
  await phone.open(edition);
  await openThread('Marta Oliveira');

  await phone.goOffline();
  await write('On my way');
  await expectText('Pending');
  await phone.goOnline();

  await expectText(/· Sent$/);
  expect(screen.getAllByText('On my way')).toHaveLength(1);
  expect(bodiesOf(await messagesIn(marta, thread))).toEqual(['On my way']);
});
