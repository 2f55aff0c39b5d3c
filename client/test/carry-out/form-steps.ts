import { randomInt } from 'node:crypto';
import { businessNoSchema } from '@holgabun/contracts/partners/business-number';
import { screen } from '@testing-library/react-native';
import {
  getLatestSmsCode,
  pressControl,
  type TestAccount,
  typeText,
  waitForTextCount,
} from '../support';

/** The tests share one server, which refuses the number of an approved partner. */
function generateBusinessNo(): string {
  const businessNo = `000${randomInt(1_000_000, 10_000_000)}`;
  return businessNoSchema.safeParse(businessNo).success ? businessNo : generateBusinessNo();
}

export async function fillRequestUntilDate() {
  await typeText('옮길 물건', '장롱 2짝');
  await pressControl('다음');
  await screen.findByText(/광양9길/);
  await typeText('층수', '2');
  await pressControl('지하층이에요');
  await pressControl('다음');
  await screen.findByText('언제 방문할까요?');
}

export async function fillBusinessStep(businessNo = generateBusinessNo()) {
  await typeText('상호', '한결운반');
  await typeText('사업자등록번호', businessNo);
  await typeText('사업장 주소', '제주시 중앙로 1');
  await typeText('사업장 전화', '064-555-0134');
  await typeText('이메일', 'hangyeol@example.com');
  await pressControl('다음');
}

export async function fillServicesStep() {
  await pressControl('내려드림');
  await pressControl('제주');
  await pressControl('제주 전체');
  await pressControl('다음');
}

export async function fillApplication(applicant: TestAccount) {
  await fillBusinessStep();
  await fillServicesStep();
  await pressControl('성범죄 경력 조회 동의서 파일에서 고르기');
  await screen.findByText('첨부했어요');
  await pressControl('사진 찍기');
  await waitForTextCount('첨부했어요', 2);
  await pressControl('다음');
  await typeText('대표자 이름', '박한결');
  await typeText('생년월일', '19800131');
  await pressControl('인증번호 받기');
  await screen.findByLabelText('인증번호 다시 받기');
  await typeText('인증번호', await getLatestSmsCode(applicant.user.phone));
}
