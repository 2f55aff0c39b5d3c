import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { generateUniqueTitle } from '../share/fixtures';
import {
  createOperatorApi,
  createUser,
  device,
  moveClock,
  pressControl,
  readDeviceStorage,
  renderApp,
  runJobs,
  typeText,
  uploadPhoto,
} from '../support';
import {
  completeAssignment,
  createBookedAssignment,
  createCarryOutPartner,
  createOpenRequest,
  ASSIGNMENT_DATE,
  sendQuote,
  START_INSTANT,
} from './fixtures';
import { fillApplication, fillBusinessStep, fillServicesStep } from './form-steps';

beforeEach(() => moveClock(START_INSTANT));

it('refuses a mistyped business number beside its field and keeps the form', async () => {
  await renderApp({ account: await createUser(), url: '/partner/apply' });

  await fillBusinessStep('123-45-67890');

  expect(await screen.findByText('사업자등록번호 10자리를 다시 확인해 주세요.')).toBeOnTheScreen();
  expect(screen.getByLabelText('상호')).toHaveDisplayValue('한결운반');
});

it('shares the consent form that the applicant must sign', async () => {
  await renderApp({ account: await createUser(), url: '/partner/apply' });
  await fillBusinessStep();
  await fillServicesStep();
  await pressControl('동의서 양식 보기');

  await pressControl('양식 공유하기');

  expect(device.shareText).toHaveBeenCalledWith(
    expect.stringContaining('성범죄 경력 조회를 요청하고'),
  );
});

it('stores no identity data on the phone', async () => {
  const applicant = await createUser();
  await renderApp({ account: applicant, url: '/partner/apply' });

  await fillApplication(applicant);

  const storedText = await readDeviceStorage();
  expect(storedText).toContain('한결운반');
  expect(storedText).not.toMatch(/박한결|19800131|file:/);
  expect(device.photoStorage.listPhotoKeys()).toEqual([]);
});

it('shows a rejection with its reason, and its open checks as not checked', async () => {
  const applicant = await createCarryOutPartner({ status: 'pending' });
  const { partner } = await applicant.api.get('/partner');
  const operatorApi = await createOperatorApi();
  await operatorApi.post(`/operator/partners/${partner.id}/reject`, {
    reason: '동의서에 서명이 없어요',
  });

  await renderApp({ account: applicant, url: '/partner/status' });

  expect(await screen.findByText('동의서에 서명이 없어요')).toBeOnTheScreen();
  expect(screen.getAllByText('미확인')).toHaveLength(2);
});

it('adds a new job to the open board', async () => {
  await createOpenRequest('안마의자');
  await renderApp({ account: await createCarryOutPartner(), url: '/partner' });
  await screen.findAllByText('안마의자');
  const items = generateUniqueTitle();

  await createOpenRequest(items);
  await runJobs();

  expect(await screen.findByText(items)).toBeOnTheScreen();
});

it('edits a quote', async () => {
  const { partner, request } = await createOpenRequest();
  await sendQuote(partner, request, 50_000);
  await renderApp({ account: partner, url: `/partner/carry-out/${request.id}` });

  await typeText('견적 금액', '45,000');
  await pressControl('오후 12시~5시');
  await pressControl('견적 수정하기');

  expect(await screen.findByText('45,000원')).toBeOnTheScreen();
});

it('starts one of today’s stops and completes it with a photo', async () => {
  const { partner } = await createBookedAssignment();
  await moveClock(`${ASSIGNMENT_DATE}T10:00:00+09:00`);
  await renderApp({ account: partner, url: '/partner' });
  await pressControl('내 작업');
  await pressControl('오늘 일정');
  await screen.findByLabelText('지도 열기');

  await pressControl(/^3인용 소파/);
  await pressControl('작업 시작하기');
  await pressControl('사진 찍기');
  await screen.findByLabelText('사진 1 삭제');
  await pressControl('작업 완료하기');

  expect(await screen.findByText('작업이 끝났어요')).toBeOnTheScreen();
});

it('answers a dispute', async () => {
  const { resident, partner, request } = await createBookedAssignment();
  await completeAssignment(partner, request);
  await resident.api.post(`/carry-out/${request.id}/dispute`, { reason: '벽이 긁혔어요' });
  await renderApp({ account: partner, url: `/partner/carry-out/${request.id}` });
  await screen.findByText('벽이 긁혔어요');

  await pressControl('답변하기');
  await typeText('어떤 상황이었나요?', '원래 있던 흠집이에요');
  await pressControl('답변 보내기');

  expect(await screen.findByText('파트너 답변')).toBeOnTheScreen();
});

it('applies to add a service', async () => {
  const partner = await createCarryOutPartner();
  await renderApp({ account: partner, url: '/partner/status' });

  await pressControl('서비스·사업자 정보 변경');
  await pressControl('헌옷 수거');
  await pressControl('변경 신청하기');

  await screen.findByText(/변경 신청을 심사하고 있어요/);
  const account = await partner.api.get('/partner');
  expect(account.partner.pendingChange.kinds).toEqual(['carry_out', 'clothes']);
});

describe('a transferred settlement', () => {
  async function createSettlement() {
    const { resident, partner, request } = await createBookedAssignment();
    await completeAssignment(partner, request);
    await resident.api.post(`/carry-out/${request.id}/confirm`);
    await partner.api.put('/me/bank-account', {
      bank: 'kookmin',
      accountNo: '001234567890',
      holderName: '박한결',
    });
    const account = await partner.api.get('/partner');
    const operatorApi = await createOperatorApi();
    await operatorApi.post('/operator/settlements/export', { partnerId: account.partner.id });
    const id = await partner.api.findId('/partner/settlements', { status: 'reserved' });
    await operatorApi.post(`/operator/settlements/${id}/transfer`, {});
    return { resident, partner, request, operatorApi, partnerId: account.partner.id, id };
  }

  it('opens from its notice', async () => {
    const { partner } = await createSettlement();
    await renderApp({ account: partner, url: '/inbox' });

    await pressControl(/정산금 50,000원을 계좌로 보냈어요/);
    await pressControl(/50,000원, 이체 완료/);

    expect(await screen.findByText('KB국민은행 ********7890')).toBeOnTheScreen();
  });

  it('shows the rest of a partly repaid refund as carried forward', async () => {
    const { resident, partner, request, operatorApi, partnerId } = await createSettlement();
    const claim = await resident.api.post(`/carry-out/${request.id}/price-claim`, {
      lowerPriceKrw: 30_000,
      photoIds: [(await uploadPhoto(resident)).id],
    });
    await operatorApi.post(`/operator/claims/${claim.id}/approve`, { refundKrw: 20_000 });
    const repayment = await operatorApi.post('/operator/settlements/repay', {
      partnerId,
      amountKrw: 15_000,
      previousBalanceKrw: -20_000,
    });

    await renderApp({ account: partner, url: `/partner/settlements/${repayment.id}` });

    expect(await screen.findByLabelText(/, 5,000원, .* 이월$/)).toBeOnTheScreen();
  });

  it('stays open to a suspended partner', async () => {
    const { partner, operatorApi, partnerId } = await createSettlement();
    await operatorApi.post(`/operator/partners/${partnerId}/suspend`, { reason: '서류 만료' });
    await renderApp({ account: partner, url: '/partner/status' });

    await pressControl(/정산 내역/);

    expect(await screen.findByLabelText(/50,000원, 이체 완료/)).toBeOnTheScreen();
  });

  it('is listed under Earnings', async () => {
    const { partner } = await createSettlement();
    await renderApp({ account: partner, url: '/partner/earnings' });

    await pressControl(/정산 내역/);

    expect(await screen.findByLabelText(/50,000원, 이체 완료/)).toBeOnTheScreen();
  });

  it('leads to a support ticket that can be sent', async () => {
    const { partner, id } = await createSettlement();
    await renderApp({ account: partner, url: `/partner/settlements/${id}` });
    await pressControl('고객센터에 문의하기');
    await typeText('문의 내용', '정산금이 달라요');

    await pressControl('문의 보내기');

    expect(await screen.findByText('답변 대기')).toBeOnTheScreen();
  });

  it('downloads as a spreadsheet', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const { partner, id } = await createSettlement();
    await renderApp({ account: partner, url: `/partner/settlements/${id}` });

    await pressControl('엑셀로 내려받기');

    await waitFor(() => expect(openUrl).toHaveBeenCalled());
    const response = await fetch(String(openUrl.mock.lastCall?.[0]));
    expect(response.headers.get('content-type')).toContain('spreadsheetml');
  });
});
