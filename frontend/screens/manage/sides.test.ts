import { control, expectNoText, expectText, tap } from '@wellmet/test/app/actions';
import { startEachTestInJanuary } from '@wellmet/test/app/clock';
import { aPhoneOf } from '@wellmet/test/app/phone';
import { openManage } from '@wellmet/test/app/programme';
import { anEdition, join } from '@wellmet/test/builders/editions';

startEachTestInJanuary();

test('the organizer side is remembered between launches', async () => {
  const phone = await openManage(await anEdition());

  await phone.restart();

  expect(await control('Manage')).toBeOnTheScreen();
});

test('an organizer has no side switch at someone else’s edition', async () => {
  const { organizer } = await anEdition();
  const other = await anEdition({ name: 'Cold Chain Days' });
  await join(organizer, other);
  await aPhoneOf(organizer).open(other);

  await tap('Profile');

  await expectText('Sign out');
  await expectNoText('Organizer side');
});
