import type { EditionSummary } from '@wellmet/contract/editions';
import type { Mail } from '../mailer.ts';

const DATES = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

export function invitationMail(to: string, organizerName: string, edition: EditionSummary): Mail {
  const dates = DATES.formatRange(new Date(edition.startDate), new Date(edition.endDate));
  return {
    to,
    subject: `You are invited to ${edition.name}`,
    text: [
      `${organizerName || 'An organizer'} invited you to ${edition.name} (${dates}, ${edition.city}).`,
      `Open the Wellmet app and sign in with ${to}. The invitation is waiting in My events: accept it to get your badge, the agenda and people to meet.`,
      'If you are not going, you can ignore this e-mail.',
    ].join('\n\n'),
  };
}
