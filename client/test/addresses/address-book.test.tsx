import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addItem, goToPutOutStep } from '../orders/form-steps';
import {
  BUNDANG_ADDRESS,
  createResident,
  createUser,
  device,
  GANGNAM_ADDRESS,
  getPathname,
  moveClock,
  pressControl,
  renderApp,
  restartApp,
  SEJONG_ADDRESS,
  typeText,
  waitForPathname,
} from '../support';

async function chooseSearchResult(query: string, roadAddress: string) {
  await typeText('주소 검색', query);
  await pressControl(roadAddress);
}

async function chooseNeighborhood(name: string) {
  await typeText('이름으로 찾기', name);
  await pressControl(name);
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
  await chooseNeighborhood('성산동');
  await pressControl('회사');
  await pressControl('저장');

  await waitFor(() =>
    expect(screen.getByLabelText('공사 현장')).toHaveAccessibilityValue({
      text: '회사, 서울특별시 마포구 성미산로 55',
    }),
  );
});

it('asks for the neighbourhood of an address in a split district', async () => {
  await renderApp({ account: await createUser(), url: '/addresses' });
  await screen.findByText('저장한 주소가 없어요');
  await pressControl('주소 추가');
  await typeText('주소 검색', '인천 중구 하늘달빛로 94 302호');
  await screen.findByText(/두 구로 나뉘었어요/);

  await pressControl('목록에서 동네 고르기');
  await chooseNeighborhood('중산동');
  await pressControl('저장');

  expect(await screen.findByText('인천광역시 영종구 하늘달빛로 94, 302호')).toBeOnTheScreen();
});

it('opens the map in the district of an edited address', async () => {
  const account = await createResident();
  await renderApp({ account, url: '/addresses' });
  await pressControl('우리 집 수정');
  await typeText('도로명 또는 지번 주소', '부산 해운대구 중동2로 11');

  await pressControl('핀 옮기기');
  await pressControl('이 위치로 설정');
  await pressControl('저장');

  await screen.findByText(/부산 해운대구 중동2로 11/);
  expect(await account.api.get('/addresses')).toMatchObject({ items: [{ districtCode: '26350' }] });
});

it('leads from a form to the editor of an address without a number', async () => {
  const account = await createUser();
  await account.api.post('/addresses', { ...GANGNAM_ADDRESS, roadAddress: '서울 강남구 역삼동' });
  await renderApp({ account, url: '/construction-reports/new' });

  await pressControl('주소 마저 입력하기');
  await typeText('도로명 또는 지번 주소', '서울 강남구 역삼동 737');
  await pressControl('저장');

  await waitForPathname('/construction-reports/new');
  expect(screen.queryByLabelText('주소 마저 입력하기')).not.toBeOnTheScreen();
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

it('selects the first put-out date of the address’s calendar and names the holiday before it', async () => {
  const account = await createUser();
  await account.api.post('/addresses', SEJONG_ADDRESS);
  await moveClock('2027-02-03T10:00:00+09:00');
  await renderApp({ account });
  await screen.findByText('우리 집 · 세종시 연동면');
  await pressControl('대형폐기물 배출');
  await addItem('쇼파 3인용');

  await goToPutOutStep();

  expect(await screen.findByText('2월 18일 (목)까지 수거될 예정이에요.')).toBeOnTheScreen();
  expect(screen.getByText(/설날: 2월 8일/)).toBeOnTheScreen();
});
