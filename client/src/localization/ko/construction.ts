import * as labels from '@holgabun/contracts/common/korean-labels';

export const construction = {
  errors: {
    WEIGHT_LIMIT_EXCEEDED:
      '5톤(5,000kg) 미만만 신고할 수 있어요. 5톤 이상은 구청에 건설폐기물 처리계획을 신고해 주세요.',
    BAG_CAPACITY_EXCEEDED:
      '20L 봉투 10장 미만에는 {{limit}}kg까지만 담을 수 있어요. 운반 업체를 골라 주세요.',
    OUTSIDE_CAPITAL: '서울에 있는 현장 주소를 선택해 주세요.',
    END_DATE_BEFORE_START: '종료일은 시작일보다 빠를 수 없어요.',
    INVALID_VEHICLE_NO: '차량 번호를 확인해 주세요. 예) 80바1234',
  },
  notifications: {
    construction_report_accepted: '구청에서 공사장 폐기물 신고({{reportNo}})를 승인했어요.',
    construction_report_rejected:
      '공사장 폐기물 신고({{reportNo}})가 반려됐어요. 사유를 확인해 주세요.',
    construction_report_reopened:
      '공사장 폐기물 신고({{reportNo}}) 결과가 잘못 입력되어 다시 검토하고 있어요.',
  },
  statuses: {
    construction_report: labels.constructionStatuses,
  },
  title: '공사장 폐기물 신고',
  introduction: '인테리어나 집수리에서 나오는 5톤 미만의 폐기물은 내놓기 전에 구청에 신고해요.',
  steps: { site: '현장', waste: '폐기물', transport: '운반' },
  headings: {
    site: '어디에서 공사하시나요?',
    waste: '무엇이 얼마나 나오나요?',
    transport: '언제, 어떻게 옮기시나요?',
  },
  site: '공사 현장',
  startDate: '공사 시작일',
  endDate: '공사 종료일',
  chooseDate: '날짜를 골라 주세요.',
  outsideCapital: {
    title: '이 주소에서는 신고할 수 없어요',
    message:
      '공사장 폐기물 신고는 서울에서만 받고 있어요. {{district}}의 배출 방법은 시·군·구청 청소 담당 부서에 문의해 주세요.',
  },
  wasteTypesLabel: '폐기물 종류',
  wasteTypesHint: '나오는 것을 모두 골라 주세요.',
  chooseWasteType: '폐기물 종류를 하나 이상 골라 주세요.',
  wasteTypes: labels.constructionWasteTypes,
  weight: '예상 배출량',
  weightLimit: '5톤 미만',
  wholeProject: {
    title: '공사 전체 기준이에요',
    message: '여러 번 나눠 버리더라도 공사 시작부터 끝까지 나오는 양을 모두 더해 주세요.',
  },
  transport: '운반 방법',
  transportMethods: labels.transportMethods,
  transportDescriptions: {
    special_bags: '20L 봉투 10장 미만일 때',
    hauler: '업체 차량으로 실어 갈 때',
  },
  vehicleNo: '차량 번호',
  vehicleNoPlaceholder: '예) 80바1234',
  vehicleNoHint: '운반 업체에 확인해 주세요.',
  putOutDate: '배출일',
  putOutDateHint: '구청에 하루 전까지 알려야 해요.',
  photosHint: '폐기물이나 현장 사진이 있으면 구청에서 확인하기 쉬워요.',
  summary: '신고 내용',
  submit: '신고하기',
  filed: '신고를 접수했어요',
  reportNo: '신고 번호',
  shareText: '[홀가분] 공사장 폐기물 신고 번호 {{reportNo}}\n현장: {{siteAddress}}',
  statusTitles: {
    submitted: '구청에서 확인하면 알려 드릴게요',
    accepted: '이제 배출할 수 있어요',
    rejected: '구청에서 신고를 반려했어요',
    withdrawn: '철회한 신고예요',
  },
  nextSteps: {
    withdrawn: '폐기물을 내놓으려면 다시 신고해 주세요.',
    special_bags: '승인된 폐기물은 해당 구의 특수규격봉투에 담아 내놓으면 돼요.',
    hauler: '폐기물을 싣기 전에 운반 업체에 신고 번호를 알려 주세요.',
  },
  withdraw: {
    action: '신고 철회',
    title: '신고를 철회할까요?',
    message: '이 신고 번호로는 더 이상 폐기물을 내놓을 수 없어요.',
    done: '신고를 철회했어요',
  },
  refile: '고쳐서 다시 신고하기',
};
