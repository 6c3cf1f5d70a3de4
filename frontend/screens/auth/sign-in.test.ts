import { waitFor } from '@testing-library/react-native';
import { expectText, tap, type } from '@wellmet/test/app/actions';
import { aPhoneOf } from '@wellmet/test/app/phone';
import { anAddress, aUser, latestCode, mailTo } from '@wellmet/test/builders/accounts';

async function aPhoneAwaitingItsCode() {
  const phone = aPhoneOf();
  const email = anAddress();
  await phone.launch();
  await type('E-mail', email);
  await tap('Send code');
  await expectText('Check your e-mail');
  return { phone, email, code: await latestCode(email) };
}

test('a pasted code signs in, whatever came along with it', async () => {
  const { code } = await aPhoneAwaitingItsCode();

  await type('Six-digit code', ` ${code.slice(0, 3)} ${code.slice(3)} is your Wellmet code`);

  await expectText('My events');
});

test('the token is kept in the vault and nowhere else', async () => {
  const { phone, code } = await aPhoneAwaitingItsCode();
  await type('Six-digit code', code);
  await expectText('My events');

  await phone.quit();

  const { token } = JSON.parse(await phone.vault.getItem('sign-in'));
  expect(token).toHaveLength(43);
  expect(phone.savedText()).not.toContain(token);
});

test('a wrong code says so', async () => {
  const { code } = await aPhoneAwaitingItsCode();

  await type('Six-digit code', code === '000000' ? '111111' : '000000');

  await expectText(/That code is wrong or has expired/);
});

test('a new code can be asked for', async () => {
  const { email } = await aPhoneAwaitingItsCode();

  await tap('Send a new code');

  await expectText('A new code is on its way.');
  expect(await mailTo(email)).toHaveLength(2);
});

test('something that is no address is refused beside its field', async () => {
  await aPhoneOf().launch();

  await type('E-mail', 'rita at example');
  await tap('Send code');

  await expectText('Enter an e-mail address like you@company.com.');
});

test('signing in offline says that it needs a connection', async () => {
  const phone = aPhoneOf();
  await phone.launch();
  await phone.goOffline();

  await type('E-mail', anAddress());
  await tap('Send code');

  await expectText(/This needs a connection/);
});

test('a sign-out made offline reaches the server later', async () => {
  const user = await aUser();
  const phone = aPhoneOf(user);
  await phone.launch();
  await tap('Profile & privacy', /^Sign out/);
  await phone.goOffline();
  await tap('Sign out');
  await expectText('Send code');

  await phone.goOnline();

  await waitFor(() => user.get('/me').expect(401));
});
