import { t } from 'i18next';
import { attendeesApi, type NewAttendee } from '../api/attendees';
import { through } from '../api/through';
import { customWrite, queuedWrite } from '../outbox/write';
import { showToast } from '../toast';

export const addAttendee = customWrite({
  kind: 'addAttendee',
  send: (input: NewAttendee) => async (dispatch) => {
    const { email, added } = await dispatch(through(attendeesApi.endpoints.addAttendee)(input));
    const message = t(added ? 'attendees.add.done' : 'attendees.add.alreadyListed', { email });
    dispatch(showToast({ message }));
  },
  describe: ({ invitee: { email, name } }) => ({
    title: t('attendees.unsent.add', { email }),
    text: name,
  }),
});

export const assignRole = queuedWrite({
  kind: 'assignRole',
  endpoint: attendeesApi.endpoints.assignRole,
  subject: ({ attendeeId }) => attendeeId,
  describe: ({ name, role }) => ({ title: t(`attendees.unsent.make.${role}`, { name }) }),
});

export const removeAttendee = queuedWrite({
  kind: 'removeAttendee',
  endpoint: attendeesApi.endpoints.removeAttendee,
  subject: ({ attendeeId }) => attendeeId,
  describe: ({ name }) => ({ title: t('attendees.unsent.remove', { name }) }),
});

export const setAccess = queuedWrite({
  kind: 'setAccess',
  endpoint: attendeesApi.endpoints.setAccess,
  subject: ({ sessionId, attendeeId }) => `${sessionId} ${attendeeId}`,
  describe: ({ name, isAllowed }) => ({
    title: t(isAllowed ? 'attendees.unsent.allow' : 'attendees.unsent.revoke', { name }),
  }),
});
