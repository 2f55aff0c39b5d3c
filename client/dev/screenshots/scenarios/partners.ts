import type { ApiClient } from '../../local-servers/api-client';
import type { Scenario, ScenarioTools } from '../scenario';

const SAMPLE_PDF = {
  name: 'document.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7\n%%EOF'),
};

async function getJobRoute(api: ApiClient, listPath: string, status: string): Promise<string> {
  return `/partner/carry-out/${await api.findId(listPath, { kind: 'carry_out', status })}`;
}

async function attachDocument(
  { page, t, pressControl }: ScenarioTools,
  type: string,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(`${t(`partners.documents.${type}.title`)} ${t('partners.documents.file')}`);
  await (await fileChooser).setFiles(SAMPLE_PDF);
}

async function fillApplication(tools: ScenarioTools): Promise<void> {
  const { t, pressControl, typeText, captureScreenshot } = tools;
  await typeText(t('partners.business.name'), '한결운반');
  await typeText(t('partners.business.number'), '1234567890');
  await typeText(t('partners.business.address'), '서울특별시 송파구 올림픽로 300');
  await typeText(t('partners.business.phone'), '02-555-0134');
  await typeText(t('partners.business.email'), 'hangyeol@example.com');
  await pressControl(t('common.next'));
  await captureScreenshot('business');
  await typeText(t('partners.business.number'), '1234567891');
  await pressControl(t('common.next'));
  await pressControl(t('partners.kinds.carry_out'));
  await pressControl(/^(용산구|Yongsan-gu)$/);
  await captureScreenshot('services');
  await pressControl(t('common.next'));
  await attachDocument(tools, 'id_photo');
  await captureScreenshot('documents');
  await pressControl(t('partners.documents.consentForm.open'));
  await captureScreenshot('consent-form');
  await pressControl(t('common.close'));
  await attachDocument(tools, 'record_consent');
  await tools.page.getByText(t('partners.documents.uploaded')).nth(1).waitFor();
  await pressControl(t('common.next'));
}

export const scenarios: Scenario[] = [
  { name: 'partner-introduction', user: 'new', route: '/partner' },
  { name: 'partner-application', user: 'new', route: '/partner/apply', runSteps: fillApplication },
  { name: 'partner-board-pending', user: 'pendingPartner', route: '/partner' },
  { name: 'partner-status-pending', user: 'pendingPartner', route: '/partner/status' },
  { name: 'partner-status', user: 'partner', route: '/partner/status' },
  { name: 'partner-coverage', user: 'partner', route: '/partner/coverage' },
  {
    name: 'partner-profile',
    user: 'partner',
    route: async (api) => `/partners/${(await api.get('/partner')).partner.id}`,
  },
  { name: 'partner-board', user: 'partner', route: '/partner' },
  { name: 'partner-own-jobs', user: 'partner', route: '/partner/jobs' },
  { name: 'partner-today', user: 'partner', route: '/partner/today' },
  { name: 'partner-change', user: 'partner', route: '/partner/change' },
  { name: 'partner-activity', user: 'partner', route: '/activity' },
  { name: 'partner-earnings', user: 'partner', route: '/partner/earnings' },
  {
    name: 'partner-job-open',
    user: 'partner',
    route: (api) => getJobRoute(api, '/partner/job-board', 'open'),
  },
  {
    name: 'partner-job-quoted',
    user: 'partner',
    route: (api) => getJobRoute(api, '/partner/job-board', 'quoted'),
  },
  {
    name: 'partner-job-done',
    user: 'partner',
    route: (api) => getJobRoute(api, '/partner/jobs?state=finished', 'done'),
  },
  {
    name: 'partner-job-booked',
    user: 'partner',
    route: (api) => getJobRoute(api, '/partner/jobs', 'booked'),
  },
  {
    name: 'partner-job-started',
    user: 'partner',
    route: (api) => getJobRoute(api, '/partner/jobs', 'started'),
  },
  {
    name: 'partner-job-extra-charge',
    user: 'partner',
    route: async (api) => `${await getJobRoute(api, '/partner/jobs', 'booked')}/extra-charge`,
  },
  {
    name: 'partner-job-disputed',
    user: 'partner',
    route: async (api) =>
      `/partner/carry-out/${await api.findId('/partner/jobs?state=finished', { kind: 'carry_out', amountKrw: 40_000 })}`,
    async runSteps({ t, pressControl, captureScreenshot }) {
      await captureScreenshot('report');
      await pressControl(t('carryOut.disputeResponse.open'));
    },
  },
];
