import { screen } from '@testing-library/react-native';
import { renderApp, sentRequests, signInSampleUser } from '../support';

it("opens a partner's Home with three requests", async () => {
  await renderApp({ account: await signInSampleUser('partner') });

  await screen.findByText('내 작업');

  expect([...sentRequests].sort()).toEqual(['GET /addresses', 'GET /home', 'GET /partner/jobs']);
});
