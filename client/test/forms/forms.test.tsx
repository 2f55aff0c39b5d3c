import { screen } from '@testing-library/react-native';
import { addItem, goToPutOutStep } from '../orders/form-steps';
import {
  createResident,
  device,
  openUrl,
  pressAndroidBack,
  pressControl,
  renderApp,
  typeText,
} from '../support';

it("returns to the previous step, with its input, on Android's back button", async () => {
  await renderApp({ account: await createResident(), url: '/orders/new' });
  await addItem('쇼파 3인용');
  await goToPutOutStep();

  pressAndroidBack();

  expect(await screen.findByLabelText('쇼파 3인용 늘리기')).toBeOnTheScreen();
});

it.each([
  { outcome: 'keeps a draft', isReplacementConfirmed: false, expectedTitle: '쓰다 만 글' },
  { outcome: 'replaces a draft', isReplacementConfirmed: true, expectedTitle: '소파' },
])(
  '$outcome when the user says so before a prefilled form opens',
  async ({ isReplacementConfirmed, expectedTitle }) => {
    const account = await createResident();
    const entryId = await account.api.findId('/dictionary?q=소파');
    await renderApp({ account, url: '/share-posts/new' });
    await typeText('제목', '쓰다 만 글');
    await pressControl('뒤로');
    openUrl(`/dictionary/${entryId}`);
    device.confirmAction.mockResolvedValue(isReplacementConfirmed);

    await pressControl('무료나눔');

    expect(await screen.findByLabelText('제목')).toHaveDisplayValue(expectedTitle);
  },
);
