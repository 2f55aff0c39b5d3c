import { screen } from '@testing-library/react-native';
import { createPaidOrder } from '../orders/fixtures';
import {
  createResident,
  JEJU_ADDRESS,
  moveClock,
  pickDate,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '../support';
import { ASSIGNMENT_DATE, START_INSTANT } from './fixtures';
import { fillRequestUntilDate } from './form-steps';

it.each([
  ['ko', '혼자 내놓기 무거우신가요?', '쇼파 × 1 (3인용)'],
  ['en', 'Too heavy to move?', '쇼파 × 1 (3인용 · Sofa)'],
] as const)(
  "prefills a sticker order's sizes and quantities in %s",
  async (language, label, expectedItems) => {
    const account = await createResident();
    const order = await createPaidOrder(account);
    await renderApp({ account, url: `/orders/${order.id}/confirmation`, language });

    await pressControl(label);

    expect(await screen.findByDisplayValue(expectedItems)).toBeOnTheScreen();
  },
);

it('prefills the floor of the latest request for the same address', async () => {
  await moveClock(START_INSTANT);
  await renderApp({ account: await createResident(JEJU_ADDRESS), url: '/carry-out/new' });
  await fillRequestUntilDate();
  await pickDate('작업일', ASSIGNMENT_DATE);
  await pressControl('무료로 견적 받기');
  await screen.findByText('견적을 기다리고 있어요');
  await restartApp('/carry-out/new');

  await typeText('옮길 물건', '책상');
  await pressControl('다음');

  expect(await screen.findByDisplayValue('2')).toBeOnTheScreen();
  expect(screen.getByLabelText('지하층이에요')).toBeChecked();
});
