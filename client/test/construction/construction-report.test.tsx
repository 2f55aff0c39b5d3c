import { screen } from '@testing-library/react-native';
import {
  createResident,
  getDateFromToday,
  pickDate,
  pressControl,
  renderApp,
  restartApp,
} from '../support';
import { createRejectedReport } from './fixtures';
import {
  enterWorkPeriod,
  fillReportUntilTransport,
  REPORT_FORM_URL,
  WEIGHT_LIMIT_MESSAGE,
} from './form-steps';

it('blocks exactly 5,000 kg', async () => {
  await fillReportUntilTransport('5000');

  expect(await screen.findByText(WEIGHT_LIMIT_MESSAGE)).toBeOnTheScreen();
});

it('explains that 4,000 kg does not fit in special bags', async () => {
  await fillReportUntilTransport('4000');

  await pressControl('특수규격봉투');
  await pressControl('신고하기');

  expect(await screen.findByText(/450kg까지만 담을 수 있어요/)).toBeOnTheScreen();
});

it('withdraws a filed report', async () => {
  await fillReportUntilTransport('300');
  await pressControl('특수규격봉투');
  await pressControl('신고하기');

  await pressControl('신고 철회');

  expect(await screen.findByText('철회한 신고예요')).toBeOnTheScreen();
});

it('files special bags with a put-out date and without a vehicle number', async () => {
  await fillReportUntilTransport('450');
  await pickDate('배출일', getDateFromToday(7));

  await pressControl('특수규격봉투');
  await pressControl('신고하기');

  expect(await screen.findByText(/^CW-/)).toBeOnTheScreen();
  expect(screen.getByText('배출일')).toBeOnTheScreen();
});

it.each([
  { proposal: 'the last day of work', endDayOffset: 7, putOutDayOffset: 7 },
  { proposal: 'tomorrow for work that has ended', endDayOffset: -1, putOutDayOffset: 1 },
])('proposes $proposal as the put-out date', async ({ endDayOffset, putOutDayOffset }) => {
  const { api } = await fillReportUntilTransport('300', endDayOffset);
  await pressControl('특수규격봉투');

  await pressControl('신고하기');

  await screen.findByText(/^CW-/);
  const [report] = (await api.get('/construction-reports')).items;
  expect(report.putOutDate).toBe(getDateFromToday(putOutDayOffset));
});

it('refuses an end date before the start and keeps the dates', async () => {
  await renderApp({ account: await createResident(), url: REPORT_FORM_URL });
  await screen.findByText('우리 집');

  await enterWorkPeriod(7, 3);

  expect(await screen.findByText('종료일은 시작일보다 빠를 수 없어요.')).toBeOnTheScreen();
  expect(screen.getAllByRole('radio', { checked: true })).toHaveLength(2);
});

it('restores the draft after a restart', async () => {
  await fillReportUntilTransport('1200');
  await screen.findByLabelText('신고하기');

  await restartApp(REPORT_FORM_URL);
  await pressControl('다음');

  expect(await screen.findByDisplayValue('1200')).toBeOnTheScreen();
});

it('opens a rejected report in the form with its values', async () => {
  const resident = await createResident();
  const report = await createRejectedReport(resident);
  await renderApp({ account: resident, url: `/construction-reports/${report.id}` });

  await pressControl('고쳐서 다시 신고하기');
  await screen.findByText('우리 집');
  await pressControl('다음');

  expect(await screen.findByDisplayValue('420')).toBeOnTheScreen();
});
