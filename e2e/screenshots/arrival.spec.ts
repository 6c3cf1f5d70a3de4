import { DEMO_INVITE_CODE } from '@wellmet/dev/test-logins';
import { test } from '../phone.ts';

test('signing in', async ({ phone }) => {
  await phone.page.goto('/');
  await phone.expectText('Send code');
  await phone.shoot('arrival-sign-in');
  await phone.type('E-mail', 'alex@example.com');
  await phone.tap('Send code');
  await phone.type('Six-digit code', '123456');
  await phone.shoot('arrival-wrong-code');
});

test('a newcomer joining', async ({ phone }) => {
  await phone.signInAs('Newcomer');
  await phone.shoot('arrival-my-events-empty');
  await phone.tap('Join');
  await phone.type('Name', 'Alex Newman');
  await phone.tap(/^Contacts only/);
  await phone.shoot('arrival-about-you');
  await phone.tap('Continue');
  await phone.type('Invite code', 'ABCDEF');
  await phone.tap('Continue');
  await phone.shoot('arrival-join-wrong-code');
  await phone.type('Invite code', DEMO_INVITE_CODE);
  await phone.tap('Continue');
  await phone.shoot('arrival-join');
  await phone.tap('Join event');
  await phone.shoot('people-no-interests');
  await phone.tap('Contacts');
  await phone.shoot('contacts-empty');
});

test('creating an event', async ({ phone }) => {
  await phone.signInWith('kwame@tema-gate.example');
  await phone.tap('Create event');
  await phone.type('Event name', 'Port Tech Summit');
  await phone.type('City', 'Accra');
  for (const topic of ['Cranes', 'Dredging', 'Paperless customs']) {
    await phone.type('Topics', topic);
    await phone.tap('Add topic');
  }
  await phone.tap(/^Time zone/);
  await phone.type('Search', 'gh');
  await phone.shoot('arrival-time-zone');
  await phone.tap(/Africa\/Accra/);
  await phone.shoot('arrival-create-event');
  await phone.tap('Create event');
  await phone.shoot('arrival-event-created');
});

test('the profile', async ({ phone }) => {
  await phone.signInAs('Attendee');
  await phone.shoot('arrival-my-events');
  await phone.tap(/Happening now/, 'Profile');
  await phone.shoot('profile');
  await phone.tap(/^Edit profile/);
  await phone.shoot('profile-edit');
  await phone.type('Company', 'Tejo');
  await phone.tap('Back');
  await phone.shoot('profile-discard');
  await phone.tap('Discard', 'Blocked people');
  await phone.shoot('profile-blocked-empty');
  await phone.tap('Back', 'Your data');
  await phone.shoot('profile-your-data');
  await phone.tap('Back', 'Delete account');
  await phone.shoot('profile-delete-account');
  await phone.tap('Back', /^Sign out/);
  await phone.shoot('profile-sign-out');
  await phone.tap('Cancel', /^Leave event/);
  await phone.shoot('profile-leave');
  await phone.tap('Cancel');
  await phone.goOffline();
  await phone.tap(/^Nobody/);
  await phone.shoot('profile-offline');
  await phone.tap(/^Offline/);
  await phone.shoot('profile-unsent');
});
