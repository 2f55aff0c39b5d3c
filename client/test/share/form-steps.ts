import { screen, waitFor } from '@testing-library/react-native';
import { pressControl, renderApp, sentRequests, type TestAccount, typeText } from '../support';
import { createNeighbor } from './fixtures';

export async function openPostForm() {
  const owner = await createNeighbor();
  await renderApp({ account: owner, url: '/share-posts/new' });
  await typeText('제목', '원목 의자');
  await screen.findByText(/중동2로 11/);
  return owner;
}

export async function waitForUpload() {
  await screen.findByLabelText('사진 1 삭제');
  await waitFor(() => expect(sentRequests).toContain('POST /photos'));
  // A count keeps each failed attempt cheap, where a matcher on the element would print its tree.
  await waitFor(() =>
    expect(screen.queryAllByLabelText(/사진 1 (올리는 중|다시 올리기)/).length).toBe(0),
  );
}

export async function submitPost(owner: TestAccount) {
  await pressControl('나눔 올리기');
  await screen.findByText('신청한 이웃');
  const { items } = await owner.api.get('/share-posts/mine');
  return items[0];
}
