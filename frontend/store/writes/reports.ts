import type { NewReport } from '@wellmet/contract/reports';
import { t } from 'i18next';
import { reportsApi } from '../api/reports';
import { through } from '../api/through';
import { customWrite, endingWrite } from '../outbox/write';
import { showToast } from '../toast';

const send = through(reportsApi.endpoints.sendReport);

export const sendReport = customWrite({
  kind: 'sendReport',
  send: (report: NewReport) => async (dispatch) => {
    await dispatch(send(report));
    dispatch(showToast({ message: t('reports.sent') }));
  },
  describe: ({ note }) => ({ title: t('people.report'), text: note }),
});

export const resolveReport = endingWrite({
  kind: 'resolveReport',
  endpoint: reportsApi.endpoints.resolveReport,
  subject: ({ reportId }) => reportId,
  describe: ({ action }) => ({ title: t(`reports.actions.${action}.title`) }),
});
