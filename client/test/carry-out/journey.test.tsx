import { screen } from '@testing-library/react-native';
import {
  createOperatorApi,
  createResident,
  createUser,
  JEJU_ADDRESS,
  moveClock,
  pickDate,
  pressControl,
  renderApp,
  runJobs,
  switchAccount,
  type TestAccount,
  typeText,
} from '../support';
import {
  completeAssignment,
  createCarryOutPartner,
  ASSIGNMENT_DATE,
  sendQuote,
  START_INSTANT,
} from './fixtures';
import { fillApplication, fillRequestUntilDate } from './form-steps';

async function createApprovedPartner() {
  const applicant = await createUser();
  await renderApp({ account: applicant, url: '/partner' });
  await pressControl('파트너 신청하기');
  await fillApplication(applicant);
  await pressControl('신청서 제출하기');
  await screen.findByText('승인을 기다리고 있어요');

  const { partner } = await applicant.api.get('/partner');
  const operatorApi = await createOperatorApi();
  await operatorApi.patch(`/operator/partners/${partner.id}/verification`, {
    idDoc: true,
    record: true,
  });
  await operatorApi.post(`/operator/partners/${partner.id}/approve`);
  await screen.findByText('활동 중인 파트너예요');
  return applicant;
}

async function postRequest(resident: TestAccount) {
  await switchAccount(resident, '/carry-out/new');
  await fillRequestUntilDate();
  await pickDate('작업일', ASSIGNMENT_DATE);
  await pressControl('무료로 견적 받기');
  await screen.findByText('견적을 기다리고 있어요');
  const { items } = await resident.api.get('/carry-out');
  return items[0];
}

async function submitReviewAndClaim() {
  await pressControl('잘 끝났어요');
  await screen.findByText('완료 확인');
  await pressControl('별점 5점');
  await typeText('후기 (선택)', '빠르고 친절했어요');
  await pressControl('후기 남기기');
  await screen.findByText('내가 남긴 후기');
  await pressControl('차액 보상 신청하기');
  await typeText('다른 업체 견적', '38,000');
  await pressControl('앨범에서 고르기');
  await screen.findByLabelText('사진 1 삭제');
  await pressControl('보상 신청하기');
  await screen.findByText('검토 중');
}

it("leads from a partner's application to a refunded lowest-price claim", async () => {
  await moveClock(START_INSTANT);
  const partner = await createApprovedPartner();
  const resident = await createResident(JEJU_ADDRESS);
  const request = await postRequest(resident);

  await switchAccount(partner, `/partner/carry-out/${request.id}`);
  await typeText('견적 금액', '45000');
  await pressControl('오전 9시~12시');
  await pressControl('견적 보내기');
  await screen.findByText('고객이 비교하고 있어요');
  await sendQuote(await createCarryOutPartner(), request, 60_000);
  await sendQuote(await createCarryOutPartner(), request, 52_000);

  await switchAccount(resident, `/carry-out/${request.id}`);
  await pressControl('한결운반 45,000원');
  await pressControl('45,000원 결제하기');
  await screen.findByText('예약이 확정됐어요');
  await completeAssignment(partner, request);
  await screen.findByLabelText('사진 1 크게 보기');
  await submitReviewAndClaim();

  const { claims } = await resident.api.get(`/carry-out/${request.id}`);
  const operatorApi = await createOperatorApi();
  await operatorApi.post(`/operator/claims/${claims[0].id}/approve`);
  await runJobs();

  expect(await screen.findByText('환불 완료')).toBeOnTheScreen();
  expect(screen.getByText('7,000원')).toBeOnTheScreen();
});
