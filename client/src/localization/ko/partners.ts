import * as labels from '@holgabun/contracts/common/korean-labels';

export const partners = {
  currencyUnit: '원',
  visitTime: '{{date}} {{time}}',
  timeWindows: labels.timeWindows,
  errors: {
    PARTNER_NOT_APPROVED: '이 서비스의 승인을 받은 파트너만 이용할 수 있어요.',
    INVALID_BUSINESS_NO: '사업자등록번호 10자리를 다시 확인해 주세요.',
    BUSINESS_NO_IN_USE:
      '다른 파트너가 등록한 사업자등록번호예요. 본인 번호라면 고객센터로 연락해 주세요.',
    PARTNER_UNDERAGE: '대표자는 만 19세 이상이어야 해요.',
    DOCUMENT_UNREADABLE: '파일을 읽을 수 없어요. 사진이나 PDF로 다시 올려 주세요.',
    DOCUMENT_UNAVAILABLE: '올린 지 하루가 지나 서류가 삭제됐어요. 다시 올려 주세요.',
  },
  notifications: {
    partner_approved: '파트너로 승인됐어요. 지금 일감을 확인해 보세요.',
    partner_rejected: '파트너 신청이 반려됐어요. 사유를 확인해 주세요.',
    partner_suspended: '파트너 활동이 정지됐어요. 사유를 확인해 주세요.',
    partner_reinstated: '파트너 활동을 다시 시작할 수 있어요.',
    partner_change_approved: '서비스·사업자 정보 변경이 승인됐어요.',
    partner_change_rejected: '서비스·사업자 정보 변경이 반려됐어요. 사유를 확인해 주세요.',
    review_received: '고객이 별점 {{rating}}점 후기를 남겼어요.',
    carry_out_job_posted: '활동 지역에 새 내려드림 요청이 올라왔어요.',
    purchase_job_posted: '활동 지역에 새 중고 물건이 올라왔어요.',
    clothes_job_posted: '활동 지역에 새 헌옷 수거 요청이 올라왔어요.',
  },
  statuses: {
    partner: labels.partnerStatuses,
  },
  title: '파트너',
  verified: '신원 확인',
  newPartner: '신규',
  rating: '{{rating}} · 후기 {{count}}개',
  intermediaryNotice:
    '홀가분은 통신판매중개자로서 거래 당사자가 아니에요. 서비스와 거래의 책임은 각 파트너에게 있어요.',
  kinds: labels.partnerKinds,
  kindDescriptions: {
    carry_out: '무거운 폐기물을 집 밖 배출 장소까지 옮겨요',
    purchase: '가전과 가구에 입찰하고 직접 수거해요',
    clothes: '방문해서 무게를 재고 kg 단위로 매입해요',
  },
  contact: {
    call: '전화 걸기',
    copyAddress: '주소 복사',
    openMap: '지도 열기',
    mapUnavailable: '지도 앱을 열지 못했어요. 주소를 복사해서 이용해 주세요.',
  },
  review: {
    prompt: '파트너는 어떠셨나요?',
    stars: '별점 {{count}}점',
    text: '후기 (선택)',
    policy:
      '후기는 작업을 마친 고객만 한 번 남길 수 있어요. 평점은 1~5점 별점의 단순 평균이고, 후기는 최신순으로 보여요. 파트너 프로필이 있는 동안 게시하며, 작성자가 탈퇴하면 글은 지워져요. 욕설, 광고, 개인정보가 담긴 후기는 신고를 받아 삭제하고 작성자에게 알려요. 이의는 고객센터로 알려 주세요. 파트너는 후기를 고치거나 지울 수 없어요.',
    textHint: '내 이름과 함께 파트너 프로필에 공개돼요.',
    submit: '후기 남기기',
    submitted: '후기를 남겼어요',
    own: '내가 남긴 후기',
  },
  profile: {
    title: '파트너 정보',
    open: '사업자 정보와 후기 보기',
    reviews: '후기 {{count}}개',
    noReviews: '아직 후기가 없어요. 작업을 마친 고객만 후기를 남길 수 있어요.',
    inactive: '지금은 활동하지 않는 파트너예요.',
  },
  business: {
    title: '사업자 정보',
    name: '상호',
    representative: '대표자',
    number: '사업자등록번호',
    numberPlaceholder: '숫자 10자리',
    address: '사업장 주소',
    kinds: '서비스',
    introduction: '업체 소개 (선택)',
    phone: '사업장 전화',
    email: '이메일',
    mailOrderNo: '통신판매업 신고번호',
    mailOrderNoHint: '신고 면제 대상이면 비워 두세요.',
    notProvided: '미등록',
    introductionPlaceholder: '경력이나 자신 있는 작업을 알려 주세요',
  },
  regions: {
    label: '활동 지역',
    province: '시·도',
    wholeProvince: '{{province}} 전체',
    hint: '시·도 전체를 고르거나 시·군·구를 하나씩 고를 수 있어요.',
  },
  checks: {
    title: '세 가지 신원 확인',
    passed: '완료',
    underReview: '확인 중',
    notChecked: '미확인',
    notPassed: '미통과',
    phone: { title: labels.partnerChecks.phone, description: '대표자의 휴대폰으로 인증해요' },
    idDoc: { title: labels.partnerChecks.idDoc, description: '이름과 생년월일을 대조해요' },
    record: { title: labels.partnerChecks.record, description: '동의서를 받아 조회해요' },
  },
  introduction: {
    title: '가까운 일감을 받아 보세요',
    message: '활동 지역에 요청이 올라오면 바로 알려 드려요. 하고 싶은 일에만 가격을 제안하세요.',
    apply: '파트너 신청하기',
  },
  application: {
    title: '파트너 신청',
    steps: { business: '사업자', services: '서비스', documents: '서류', identity: '본인확인' },
    businessTitle: '사업자 정보를 알려 주세요',
    businessDescription: '사업자등록증과 같게 적어 주세요. 승인되면 고객에게 공개돼요.',
    servicesTitle: '어디에서 어떤 일을 하시나요?',
    documentsTitle: '서류 두 가지를 올려 주세요',
    identityTitle: '대표자 본인이 맞는지 확인할게요',
    identityDescription: '신분증과 같게 적어 주세요. 생년월일은 심사에만 쓰고 공개하지 않아요.',
    legalName: '대표자 이름',
    birthDate: '생년월일',
    birthDatePlaceholder: '예) 19800131',
    phone: '휴대폰 번호',
    sendCode: '인증번호 받기',
    resendCode: '인증번호 다시 받기',
    codeSent: '인증번호를 문자로 보냈어요',
    code: '인증번호',
    codeHint: '문자로 받은 6자리를 5분 안에 입력해 주세요.',
    submit: '신청서 제출하기',
    submitted: '신청서를 제출했어요',
  },
  documents: {
    id_photo: {
      title: labels.partnerDocumentTypes.id_photo,
      hint: '주민등록증, 운전면허증, 외국인등록증 중 하나를 올려 주세요. 등록번호 뒷자리는 가려 주세요.',
    },
    record_consent: {
      title: labels.partnerDocumentTypes.record_consent,
      hint: '아래 홀가분 양식에 대표자가 서명해서 올려 주세요. 경찰서에서 떼는 범죄경력 회보서는 받지 않아요.',
    },
    consentForm: {
      title: '동의서 양식',
      open: '동의서 양식 보기',
      share: '양식 공유하기',
      summary:
        '동의서는 관공서에서 발급받는 서류가 아니에요. 양식을 인쇄하거나 그대로 옮겨 적은 뒤, 빈칸을 채우고 자필로 서명해 주세요.',
      text: `성범죄 경력 조회 동의서

상호:
사업자등록번호:
대표자 이름:
생년월일:
휴대전화 번호:

본인은 홀가분 파트너 심사를 위해 {{companyName}}에서 본인의 성범죄 경력 조회를 요청하고, 그 결과와 확인 날짜를 기록하는 데 동의합니다.

이 동의서는 심사가 끝나고 30일 뒤에 삭제됩니다. 동의를 거부할 수 있으나, 거부하면 파트너로 활동할 수 없습니다.

작성일:
대표자 서명:`,
    },
    file: '파일에서 고르기',
    replace: '다시 올리기',
    uploading: '올리는 중이에요',
    uploaded: '첨부했어요',
    privacy:
      '서류는 암호화해서 보관하고 심사 담당자만 열어 봐요. 심사가 끝나면 30일 뒤에 삭제해요.',
  },
  status: {
    title: '내 파트너 정보',
    open: '심사 현황 보기',
    reason: '사유',
    openBoard: '일감 보러 가기',
    openProfile: '내 프로필과 후기',
    applyAgain: '다시 신청하기',
    pending: {
      title: '승인을 기다리고 있어요',
      message: '세 가지 확인을 마치고 승인되면 일감을 볼 수 있어요. 결과는 알림으로 알려 드릴게요.',
    },
    approved: { title: '활동 중인 파트너예요', message: '고객에게 신원 확인 배지가 보여요.' },
    rejected: {
      title: '신청이 반려됐어요',
      message: '사유를 확인하고 보완해서 다시 신청할 수 있어요.',
    },
    suspended: {
      title: '활동이 정지됐어요',
      message: '보낸 제안과 예정된 작업은 취소됐어요. 이의가 있으면 고객센터로 연락해 주세요.',
    },
  },
  coverage: { title: '활동 지역과 소개' },
  change: {
    title: '서비스·사업자 정보 변경',
    explanation: '변경 내용은 심사를 거쳐 반영돼요. 그동안에도 지금 정보로 계속 활동할 수 있어요.',
    addKinds: '추가할 서비스',
    submit: '변경 신청하기',
    pending: '변경 신청을 심사하고 있어요. 그동안에도 계속 활동할 수 있어요.',
    withdraw: '변경 신청 취소',
    rejected: '변경 신청이 반려됐어요',
    contactMissing: '법에 따라 고객이 예약 전에 사업장 전화와 이메일을 볼 수 있어야 해요.',
    addContact: '연락처 등록하기',
  },
  today: {
    title: '오늘 일정',
    description: '시간 순서대로 보고 전화, 채팅, 지도로 연결해요',
    emptyTitle: '오늘 남은 방문이 없어요',
    emptyMessage: '맡은 작업은 방문하는 날 여기에 보여요.',
    openJobs: '내 작업 보기',
    reservationNo: '물건에 적을 예약번호',
    noReservationNo: '이 주소와 날짜의 배출 신청이 없어요. 고객에게 신고필증을 확인해 주세요.',
  },
  board: {
    title: '일감',
    allRegions: '전체 지역',
    excludeOffered: '제안 안 한 일감',
    emptyTitle: '지금은 일감이 없어요',
    emptyMessage: '활동 지역에 새 요청이 올라오면 알림으로 알려 드릴게요.',
    clearFilters: '필터 지우기',
    addRegions: '활동 지역 넓히기',
  },
  job: {
    sameDay: '당일',
    closesIn: '{{duration}} 뒤 마감',
    dateUnset: '날짜 미정',
    ownOffer: '내 제안 {{amount}}',
    clothesTitle: '헌옷 {{count}}봉투',
    clothesDetail: '예상 {{weight}}',
  },
  ownJobs: {
    activityType: '내 작업 · {{service}}',
    title: '내 작업',
    states: { active: '진행 중', offered: '보낸 제안', finished: '지난 작업' },
    empty: {
      active: '예정된 작업이 없어요',
      offered: '답을 기다리는 제안이 없어요',
      finished: '지난 작업이 없어요',
    },
    emptyMessage: '일감에서 가격을 제안해 보세요.',
  },
  earnings: {
    title: '수입',
    month: '{{year}}년 {{month}}',
    previousMonth: '이전 달',
    nextMonth: '다음 달',
    jobCount: '내려드림 {{count}}건',
    statuses: {
      pending: '고객 확인 대기',
      disputed: '신고 검토로 보류',
      ready: '정산 예정',
      settled: '정산 완료',
      paid_out: '지급한 매입 대금',
    },
    refundTotal: '환불 {{amount}}',
    refundStatuses: { open: '차감 예정', settled: '정산 완료' },
    negativeBalance: '정산 뒤에 생긴 환불은 다음 정산에서 차감해요.',
    explanation: '고객이 완료를 확인하거나 완료 후 72시간이 지나면 정산 예정으로 바뀌어요.',
    empty: '이달에 완료한 작업이 없어요.',
    accountMissing: '정산받을 계좌가 아직 없어요.',
    addAccount: '계좌 등록하기',
  },
};
