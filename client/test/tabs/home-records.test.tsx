import { screen } from '@testing-library/react-native';
import { createPaidOrder, createUnpaidOrder } from '../orders/fixtures';
import { createAcceptedListing } from '../sales/fixtures';
import { createResident, renderApp } from '../support';

it('names the step that a record needs from the user', async () => {
  const account = await createResident();
  await createUnpaidOrder(account);

  await renderApp({ account });

  expect(await screen.findByText('결제를 마쳐 주세요')).toBeOnTheScreen();
});

it("titles an order with its item's English name in English", async () => {
  const account = await createResident();
  await createPaidOrder(account);

  await renderApp({ account, language: 'en' });

  expect(await screen.findByText('Sofa')).toBeOnTheScreen();
});

it("lists a partner's next job", async () => {
  const { buyer } = await createAcceptedListing();

  await renderApp({ account: buyer });

  expect(await screen.findByText('한샘 소파')).toBeOnTheScreen();
});

it('marks a collected job whose payout is outstanding', async () => {
  const { buyer, listing } = await createAcceptedListing();
  await buyer.api.post(`/partner/sale-listings/${listing.id}/collect`);

  await renderApp({ account: buyer });

  expect(await screen.findByText('입금 확인 필요')).toBeOnTheScreen();
});
