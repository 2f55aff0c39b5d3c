import { screen } from '@testing-library/react-native';
import {
  createOperatorApi,
  createResident,
  getDateFromToday,
  pickDate,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '../support';
import { BUNDANG_ADDRESS } from '../support/addresses';

const FORM_URL = '/construction-reports/new';
const WEIGHT_LIMIT_MESSAGE = /5톤\(5,000kg\) 미만만 신고할 수 있어요/;

async function enterWorkPeriod(startDayOffset: number, endDayOffset: number) {
  await pickDate('공사 시작일', getDateFromToday(startDayOffset));
  await pickDate('공사 종료일', getDateFromToday(endDayOffset));
  await pressControl('다음');
}

async function enterWaste(weightText: string, endDayOffset = 7) {
  const account = await createResident();
  await renderApp({ account, url: FORM_URL });
  await screen.findByText('우리 집');
  await enterWorkPeriod(endDayOffset - 4, endDayOffset);
  await pressControl('목재');
  await typeText('예상 배출량', weightText);
  await pressControl('다음');
  return account;
}

it('acceptance 8: blocks 6,000 kg with the 5-ton message and numbers the same report at 4,000 kg', async () => {
  await enterWaste('6000');
  expect(await screen.findByText(WEIGHT_LIMIT_MESSAGE)).toBeOnTheScreen();

  await typeText('예상 배출량', '4,000');
  await pressControl('다음');
  await typeText('차량 번호', '80바 1234');
  await pressControl('신고하기');

  expect(await screen.findByText(/^CW-\d{4}-\d{6}$/)).toBeOnTheScreen();
});

it('acceptance 9: explains that the report is unavailable outside Seoul', async () => {
  await renderApp({ account: await createResident(BUNDANG_ADDRESS) });

  await pressControl('공사장 폐기물, 서울에서만 신고할 수 있어요');

  expect(await screen.findByText(/경기도 성남시의 배출 방법은/)).toBeOnTheScreen();
  expect(screen.getByLabelText('다음')).toBeDisabled();
});

it('blocks exactly 5,000 kg', async () => {
  await enterWaste('5000');

  expect(await screen.findByText(WEIGHT_LIMIT_MESSAGE)).toBeOnTheScreen();
});

it('explains that 4,000 kg does not fit in special bags', async () => {
  await enterWaste('4000');

  await pressControl('특수규격봉투');
  await pressControl('신고하기');

  expect(await screen.findByText(/450kg까지만 담을 수 있어요/)).toBeOnTheScreen();
});

it('withdraws a filed report', async () => {
  await enterWaste('300');
  await pressControl('특수규격봉투');
  await pressControl('신고하기');

  await pressControl('신고 철회');

  expect(await screen.findByText('철회한 신고예요')).toBeOnTheScreen();
});

it('files special bags with a put-out date and without a vehicle number', async () => {
  await enterWaste('450');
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
  const { api } = await enterWaste('300', endDayOffset);
  await pressControl('특수규격봉투');

  await pressControl('신고하기');

  await screen.findByText(/^CW-/);
  const [report] = (await api.get('/construction-reports')).items;
  expect(report.putOutDate).toBe(getDateFromToday(putOutDayOffset));
});

it('refuses an end date before the start and keeps the dates', async () => {
  await renderApp({ account: await createResident(), url: FORM_URL });
  await screen.findByText('우리 집');

  await enterWorkPeriod(7, 3);

  expect(await screen.findByText('종료일은 시작일보다 빠를 수 없어요.')).toBeOnTheScreen();
  expect(screen.getAllByRole('radio', { checked: true })).toHaveLength(2);
});

it('restores the draft after a restart', async () => {
  await enterWaste('1200');
  await screen.findByLabelText('신고하기');

  await restartApp(FORM_URL);
  await pressControl('다음');

  expect(await screen.findByDisplayValue('1200')).toBeOnTheScreen();
});

it('opens a rejected report in the form with its values', async () => {
  const resident = await createResident();
  const { items: addresses } = await resident.api.get('/addresses');
  const report = await resident.api.post('/construction-reports', {
    addressId: addresses[0].id,
    startDate: '2027-01-11',
    endDate: '2027-01-15',
    wasteTypes: ['wood'],
    weightKg: 420,
    transportMethod: 'special_bags',
  });
  const operatorApi = await createOperatorApi();
  await operatorApi.post(`/operator/construction-reports/${report.id}/reject`, {
    reason: '봉투에 담을 수 없는 양',
  });
  await renderApp({ account: resident, url: `/construction-reports/${report.id}` });

  await pressControl('고쳐서 다시 신고하기');
  await screen.findByText('우리 집');
  await pressControl('다음');

  expect(await screen.findByDisplayValue('420')).toBeOnTheScreen();
});
