import { screen } from '@testing-library/react-native';
import {
  createResident,
  pickDate,
  PICKUP_DATE,
  pressControl,
  renderApp,
  restartApp,
  type TestAccount,
  waitForPathname,
} from '../support';

async function findEntryPath({ api }: TestAccount, name: string) {
  return `/dictionary/${await api.findId(`/dictionary?q=${name}`)}`;
}

async function renderEntry(name: string, language: 'ko' | 'en' = 'ko') {
  const account = await createResident();
  await renderApp({ account, url: await findEntryPath(account, name), language });
  return account;
}

it("opens the sale form with the item's category", async () => {
  await renderEntry('냉장고');

  await pressControl('중고 판매');

  expect(await screen.findByRole('radio', { name: '냉장고' })).toBeChecked();
});

it("opens the donation form with the item's kind", async () => {
  await renderEntry('책');

  await pressControl('기부');

  expect(await screen.findByRole('radio', { name: '책' })).toBeChecked();
});

it("opens the construction report with the item's waste type", async () => {
  await renderEntry('타일');

  await pressControl('공사장 폐기물 신고');
  await pickDate('공사 시작일', PICKUP_DATE);
  await pickDate('공사 종료일', PICKUP_DATE);
  await pressControl('다음');

  expect(await screen.findByLabelText('타일·도기')).toBeSelected();
});

it("opens the carry-out form with the item's name", async () => {
  await renderEntry('장롱');

  await pressControl('내려드림');

  expect(await screen.findByDisplayValue('장롱')).toBeOnTheScreen();
});

it.each([
  ['헌옷', '헌옷 판매', '/clothes-pickups/new'],
  ['벽돌', '공사장 폐기물 신고', '/construction-reports/new'],
])('leads from %s through %s to %s', async (name, optionLabel, expectedPath) => {
  await renderEntry(name);

  await pressControl(optionLabel);

  await waitForPathname(expectedPath);
});

it('adds a second item to the unfinished order', async () => {
  const account = await renderEntry('소파');
  await pressControl('쇼파 3인용, 7,000원');
  await pressControl('쇼파 3인용 늘리기');
  await restartApp(await findEntryPath(account, '책상'));

  await pressControl('책상 편수, 4,000원');

  expect(await screen.findByText('18,000원')).toBeOnTheScreen();
});

it('orders only the second size when the user goes back and picks another', async () => {
  await renderEntry('소파');
  await pressControl('쇼파 3인용, 7,000원');
  await screen.findByText('총 1개');
  await pressControl('뒤로');

  await pressControl(/^쇼파 2인용/);

  expect(await screen.findByLabelText(/^쇼파 2인용.* 늘리기/)).toBeOnTheScreen();
  expect(screen.getByText('총 1개')).toBeOnTheScreen();
});

it('translates the sizes in English', async () => {
  await renderEntry('소파', 'en');

  expect(await screen.findByText(/^Sofa · .*3/)).toBeOnTheScreen();
});
