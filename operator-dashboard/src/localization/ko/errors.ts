import { sharedErrors } from '@holgabun/contracts/common/korean-errors';

export const errorCodes = {
  ...sharedErrors,
  UNAUTHENTICATED: '로그인이 만료되어 처리하지 못했어요. 로그인한 뒤 다시 시도해 주세요.',
  IDEMPOTENCY_KEY_REUSED:
    '앞서 보낸 내용이 이미 접수되어, 고친 내용은 저장하지 않았어요. 이 창을 닫고 목록에서 확인한 뒤 수정해 주세요.',
  PAYLOAD_TOO_LARGE: '한도({{limit}})를 넘었어요. 나누어서 올려 주세요.',
  INVALID_NUMBER: '소수점 없이 숫자로 입력해 주세요.',
  CREDENTIALS_INCORRECT: '이메일 또는 비밀번호가 맞지 않아요.',
  CANNOT_DISABLE_SELF: '내 계정은 사용 중지할 수 없어요.',
  CANNOT_CHANGE_OWN_ROLE: '내 역할은 다른 관리자만 바꿀 수 있어요.',
  EDITOR_PASSWORD_INCORRECT: '내가 로그인할 때 쓰는 비밀번호를 입력해 주세요.',
  PASSWORD_TOO_WEAK: '추측하기 쉬운 비밀번호예요. 서로 관계없는 단어를 여러 개 이어 주세요.',
  IMPORT_FILE_UNREADABLE: '파일을 읽을 수 없어요. 암호 없는 CSV나 xlsx로 저장해서 올려 주세요.',
  IMPORT_COLUMNS_UNKNOWN: '필요한 열을 찾지 못했어요. 열을 직접 지정해 주세요.',
  IMPORT_DISTRICT_REQUIRED: '파일에 지역이 적혀 있지 않아요. 위에서 지역을 선택해 주세요.',
  IMPORT_HAS_NO_ROWS: '파일에 가져올 수 있는 행이 없어요.',
  IMPORT_TOO_MANY_ROWS: '한 번에 {{limit, number}}행까지 가져올 수 있어요. 나누어서 올려 주세요.',
  IMPORT_TOO_MANY_PARTS:
    '파일에 든 시트와 그림 등이 {{limit, number}}개를 넘어요. 표만 CSV로 저장해서 올려 주세요.',
  PAYMENT_IN_PROGRESS: '주민이 결제하는 중이에요. 결제가 끝난 뒤 다시 시도해 주세요.',
  PHONE_IN_USE: '내역이 있는 다른 계정이 쓰고 있는 번호예요.',
  PUT_OUT_DATE_TOO_LATE: '너무 먼 날짜예요. 더 이른 날짜를 골라 주세요.',
  SURCHARGE_WITHOUT_BASE: '추가 요금 품목만 남길 수 없어요. 추가 요금 품목부터 빼 주세요.',
  CHARITY_DETAILS_REQUIRED: '설정에서 기부 단체 정보를 먼저 입력해 주세요.',
  DEBT_WRITTEN_OFF:
    '승인 뒤에 이 파트너의 반환을 면제한 기록이 있어 두 번 지급될 수 있어요. 정산 담당자에게 그 면제를 먼저 되돌려 달라고 요청해 주세요.',
  STALE_WRITE:
    '그사이 내용이 바뀌어 저장하지 않았어요. 입력한 내용이 있다면 복사해 두고 다시 열어 주세요.',
  BUSINESS_NO_IN_USE: '다른 파트너가 등록한 사업자등록번호예요.',
  PICKUP_DATE_TOO_LATE: '너무 늦은 날짜예요. 더 이른 날짜를 골라 주세요.',
  REFUND_EXCEEDS_PAYMENT: '{{refundableKrw, number}}원까지 환불할 수 있어요.',
  TAX_ID_REQUIRED: '기부자가 앱에서 주민등록번호를 입력해야 발급할 수 있어요.',
};
