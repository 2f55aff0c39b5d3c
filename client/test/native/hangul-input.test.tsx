import { fireEvent, screen } from '@testing-library/react-native';
import { createUser, renderApp } from '../support';

// React Native overwrites a field whose value lags or differs, which ends the composition.
it.each([
  ['/settings/profile', '이름 또는 별명'],
  ['/carry-out/new', '옮길 물건'],
])('echoes an unfinished syllable unchanged and at once on %s', async (url, label) => {
  await renderApp({ account: await createUser(), url });

  fireEvent.changeText(await screen.findByLabelText(label), '홀가ㅂㆍ');

  expect(screen.getByLabelText(label)).toHaveProp('value', '홀가ㅂㆍ');
});
