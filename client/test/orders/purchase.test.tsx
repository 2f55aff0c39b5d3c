import { screen } from '@testing-library/react-native';
import {
  createResident,
  moveClock,
  NOWON_ADDRESS,
  pressControl,
  renderApp,
  typeText,
} from '../support';
import { importNowonFees, listOrders, ORDER_INSTANT, RESERVATION_NO_PATTERN } from './fixtures';
import { addItem, goToPutOutStep, goToReviewStep } from './form-steps';

beforeEach(() => moveClock(ORDER_INSTANT));

it('sells a returning resident a sticker in five taps from Home', async () => {
  await renderApp({ account: await createResident() });

  await pressControl('대형폐기물 배출');
  await pressControl('쇼파 3인용 담기');
  await goToReviewStep();
  await pressControl('7,000원 결제하기');

  expect(await screen.findByText(RESERVATION_NO_PATTERN)).toBeOnTheScreen();
});

it('offers Seoul’s tomorrow at 00:10 in Seoul to a phone in London', async () => {
  const resident = await createResident();
  await moveClock('2027-01-08T00:10:00+09:00');
  await renderApp({ account: resident, url: '/orders/new' });

  await addItem('쇼파 3인용');
  await goToPutOutStep();

  expect(await screen.findByHintText('내일')).toHaveAccessibleName('1월 9일 (토)');
});

it('attaches a photo to its line', async () => {
  const resident = await createResident();
  await renderApp({ account: resident, url: '/orders/new' });
  await addItem('쇼파 3인용');
  await addItem('의자 1인용');
  await goToPutOutStep();

  await pressControl('앨범에서 고르기');
  await screen.findByLabelText('사진 1 삭제');
  await pressControl('다음');
  await pressControl('9,000원 결제하기');

  await screen.findByText(RESERVATION_NO_PATTERN);
  const [order] = await listOrders(resident);
  expect(order?.items.map((line) => line.photoIds.length)).toEqual([0, 1]);
});

describe('a fee that changes after the review', () => {
  async function submitAtOldFee() {
    const resident = await createResident(NOWON_ADDRESS);
    await importNowonFees(['가구류,쇼파,3인용,7000']);
    await renderApp({ account: resident, url: '/orders/new' });
    await addItem('쇼파 3인용');
    await goToReviewStep();
    await importNowonFees(['가구류,쇼파,3인용,9000']);
    await pressControl('7,000원 결제하기');
    await screen.findByText('쇼파 3인용: 7,000원 → 9,000원');
    return resident;
  }

  it('creates no order at the old total', async () => {
    const resident = await submitAtOldFee();

    expect(await listOrders(resident)).toEqual([]);
  });

  it('is charged once the resident pays the new total', async () => {
    await submitAtOldFee();

    await pressControl('9,000원 결제하기');

    expect(await screen.findByText('9,000원을 결제했어요')).toBeOnTheScreen();
  });
});

it('names the free e-waste service before charging for an appliance', async () => {
  await renderApp({ account: await createResident(), url: '/orders/new' });

  await addItem('냉장고 500L 이상');
  await goToReviewStep();

  expect(screen.getByText(/1599-0903/)).toBeOnTheScreen();
});

it('refuses a location with a NUL character beside its field, and keeps the text', async () => {
  await renderApp({ account: await createResident(), url: '/orders/new' });
  await addItem('쇼파 3인용');
  await goToPutOutStep();

  await pressControl('직접 입력');
  await typeText('자세한 장소', '주차장\u0000입구');
  await pressControl('다음');

  expect(await screen.findByText('쓸 수 없는 문자가 들어 있어요.')).toBeOnTheScreen();
  expect(screen.getByLabelText('자세한 장소')).toHaveDisplayValue('주차장\u0000입구');
});
