import { expect } from '@playwright/test';
import { CAST } from '@wellmet/dev/demo/cast';
import { aDirectThread, generalOf, numbered, say } from '@wellmet/test/builders/chat';
import { anEdition } from '@wellmet/test/builders/editions';
import { test } from '../phone.ts';

test('inbox and a direct thread', async ({ phone }) => {
  await phone.enterAs('Attendee');
  await phone.tap(/^Inbox/);
  await phone.shoot('chat-inbox');
  await phone.tap(/^Marta Oliveira ·/);
  await phone.expectText('Yes. I’m by the north entrance.');
  await phone.goOffline();
  await phone.type('Write a message', 'On my way');
  await phone.tap('Send');
  await phone.shoot('chat-thread');
  await phone.goOnline();
  await phone.expectNoText('Pending');
  await phone.tap(/^I saw you offer logistics/);
  await phone.shoot('chat-message-menu');
  await phone.tap('Report message');
  await phone.expectText(/operator/);
  await phone.shoot('chat-report');
  await phone.tap('Close', 'Back', /^Kwame Asante ·/);
  await phone.shoot('chat-thread-days');
  await phone.tap('Back', /^Yuki Tanabe ·/);
  await phone.shoot('chat-thread-empty');
});

test('channels', async ({ phone }) => {
  await phone.enterAs('Attendee');
  await phone.tap(/^Inbox/, /^General ·/);
  await phone.shoot('chat-channel');
  await phone.tap('More actions');
  await phone.shoot('chat-channel-menu');
  await phone.tap('Close', 'Back', 'Channels');
  await phone.shoot('chat-channels');
  await phone.tap(/^Rides to the airport/);
  await phone.shoot('chat-channel-not-joined');
  await phone.tap('Back', /^Speakers’ dinner/);
  await phone.shoot('chat-channel-archived');
});

test('moderation', async ({ phone }) => {
  await phone.enterAs('Organizer');
  await phone.tap('Profile', 'Organizer side', 'Manage', 'Channels');
  await phone.shoot('chat-manage-channels');
  await phone.tap('New channel');
  await phone.shoot('chat-manage-new-channel');
  await phone.tap('Close', 'Edit Cold chain');
  await phone.shoot('chat-manage-edit-channel');
  await phone.tap('Close', /^Rides to the airport/);
  await phone.shoot('chat-manage-posts');
  await phone.tap('Open the conversation', /^CHEAPEST/);
  await phone.shoot('chat-manage-message-menu');
  await phone.tap('Remove message');
  await phone.shoot('chat-manage-remove-message');
  await phone.tap('Close', 'Back', 'Back', 'Attendees');
  await phone.expectText('1 open report');
  await phone.shoot('chat-reports-entry');
  await phone.tap(/^1 open report/);
  await phone.shoot('chat-reports');
  await phone.tap(/^Remove member/);
  await phone.shoot('chat-reports-remove-member');
});

test('a long thread with a long name, and a failure', async ({ phone }) => {
  const { edition, rita, marta, thread } = await aDirectThread({ name: CAST.maximiliana.name });
  await say(marta, thread, ...numbered(119), `https://example.com/${'pallets'.repeat(12)}`);
  await phone.signInWith(rita.email);
  await phone.tap(new RegExp(edition.name), /^Inbox/);
  await phone.shoot('chat-inbox-long-name');
  await phone.tap(/^Maximiliana.* unread/);
  await expect(phone.page.getByText('Message 119', { exact: true })).toBeInViewport();

  await expect(async () => {
    await phone.page.mouse.move(150, 300);
    await phone.page.mouse.wheel(0, -1500);
    await expect(phone.page.getByText('Message 1', { exact: true })).toBeInViewport({
      timeout: 300,
    });
  }).toPass({ intervals: [0] });

  await phone.goOffline();
  await phone.type('Write a message', 'Are you still there?');
  await phone.tap('Send');
  await marta.delete(`/contacts/${rita.id}`);
  await phone.goOnline();
  await expect(phone.page.getByText('Failed – tap to retry')).toBeInViewport();
  await phone.expectNoText(/You can only message/);
  await phone.shoot('chat-thread-failed');
});

test('an empty inbox', async ({ phone }) => {
  const edition = await anEdition();
  await edition.organizer.delete(`${(await generalOf(edition)).path}/membership`);
  await phone.signInWith(edition.organizer.email);
  await phone.tap(new RegExp(edition.name), 'Inbox');
  await phone.shoot('chat-inbox-empty');
});
