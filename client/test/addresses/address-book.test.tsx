import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createResident,
  createUser,
  device,
  getPathname,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '../support';
import { BUNDANG_ADDRESS } from '../support/addresses';

async function chooseSearchResult(query: string, roadAddress: string) {
  await typeText('주소 검색', query);
  await pressControl(roadAddress);
}

async function movePin(lat: number, lng: number, districtCode: string) {
  const data = JSON.stringify({ type: 'pin', pin: { lat, lng, districtCode } });
  fireEvent(await screen.findByLabelText('위치를 고르는 지도'), 'message', {
    nativeEvent: { data },
  });
}

async function openMapAsNewUser() {
  const account = await createUser();
  await renderApp({ account, url: '/addresses' });
  await screen.findByText('저장한 주소가 없어요');
  await pressControl('주소 추가');
  await chooseSearchResult('테헤란로 152', '서울특별시 강남구 테헤란로 152');
  return account;
}

it('saves a searched address at the point picked on the map', async () => {
  const account = await openMapAsNewUser();

  await movePin(37.5003, 127.0361, '11680');
  await pressControl('이 위치로 설정');
  await typeText('상세 주소', '1203호');
  await pressControl('저장');

  await screen.findByText('서울특별시 강남구 테헤란로 152, 1203호');
  expect(await account.api.get('/addresses')).toMatchObject({
    items: [{ lat: 37.5003, lng: 127.0361 }],
  });
});

it('warns on the map when the pin leaves the district', async () => {
  await openMapAsNewUser();

  await movePin(37.5663, 126.9016, '11440');

  expect(await screen.findByText(/시·군·구를 벗어났어요/)).toBeOnTheScreen();
});

it('keeps the typed text when the server refuses the point', async () => {
  await openMapAsNewUser();
  await movePin(37.5663, 126.9016, '11440');
  await pressControl('이 위치로 설정');
  await typeText('상세 주소', '1203호');

  await pressControl('저장');

  expect(await screen.findByText(/시·군·구 밖에 있어요/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('1203호')).toBeOnTheScreen();
});

it('goes back from the map to the search with its text', async () => {
  await openMapAsNewUser();
  await screen.findByLabelText('위치를 고르는 지도');

  await pressControl('뒤로');

  expect(await screen.findByDisplayValue('테헤란로 152')).toBeOnTheScreen();
});

it('returns to a form with the address that was added from it', async () => {
  await renderApp({ account: await createResident(), url: '/construction-reports/new' });
  await pressControl('공사 현장');
  await pressControl('주소 추가');

  await chooseSearchResult('마포구 성미산로 55', '서울특별시 마포구 성미산로 55');
  await pressControl('이 위치로 설정');
  await pressControl('회사');
  await pressControl('저장');

  await waitFor(() =>
    expect(screen.getByLabelText('공사 현장')).toHaveAccessibilityValue({
      text: '회사, 서울특별시 마포구 성미산로 55',
    }),
  );
});

it('shows an edit in the address book', async () => {
  await renderApp({ account: await createResident(), url: '/addresses' });
  await pressControl('우리 집 수정');

  await typeText('주소 이름', '작업실');
  await pressControl('저장');

  expect(await screen.findByLabelText('작업실 수정')).toBeOnTheScreen();
});

it('stays in the editor when the user declines to discard a change', async () => {
  await renderApp({ account: await createResident(), url: '/addresses' });
  await pressControl('우리 집 수정');
  await typeText('주소 이름', '작업실');
  await screen.findByText('3/20');
  device.confirmAction.mockResolvedValue(false);

  await pressControl('뒤로');

  await waitFor(() => expect(device.confirmAction).toHaveBeenCalled());
  expect(getPathname()).toMatch(/^\/addresses\/.+/);
});

it('deletes an address', async () => {
  await renderApp({ account: await createResident(), url: '/addresses' });

  await pressControl('우리 집 삭제');

  expect(await screen.findByText('저장한 주소가 없어요')).toBeOnTheScreen();
});

it('keeps the address chosen on Home after a restart', async () => {
  const account = await createResident();
  await account.api.post('/addresses', BUNDANG_ADDRESS);
  await renderApp({ account });
  await pressControl('주소 선택');
  await pressControl('우리 집');

  await restartApp();

  expect(await screen.findByText('우리 집 · 강남구 역삼동')).toBeOnTheScreen();
});
