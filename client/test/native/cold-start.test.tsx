import { screen } from '@testing-library/react-native';
import {
  completeRoundTrip,
  pauseNetwork,
  renderApp,
  sentRequests,
  signInSampleUser,
} from '../support';

it("opens a partner's Home with four concurrent requests", async () => {
  pauseNetwork();
  await renderApp({ account: await signInSampleUser('partner') });

  await completeRoundTrip();
  const firstRequests = [...sentRequests];
  await screen.findByText('내 작업');

  expect(firstRequests.sort()).toEqual([
    'GET /addresses',
    'GET /company',
    'GET /home',
    'GET /partner/jobs',
  ]);
});
