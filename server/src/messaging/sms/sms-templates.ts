import type { SmsNotificationType } from '@holgabun/contracts/messaging/notification-urgency';
import type { Language } from '../../platform/http/request-language.ts';

/** The notification types that go by SMS, and the messages that have no inbox entry. */
export type SmsType = SmsNotificationType | 'order_paid' | 'former_phone_notice' | 'job_digest';

export type SmsTemplate = Record<Language, string>;

/** Replaces a template when one of its parameters is missing. */
export const FALLBACK_SMS_TEMPLATE: SmsTemplate = {
  ko: '확인이 필요한 소식이 있어요. 앱의 소식 탭을 열어 주세요.',
  en: 'An update needs your attention. Open the Inbox in the app.',
};

/**
 * A placeholder is `{date}`, `{*Date}`, `{*Krw}`, `{count}` or `{reservationNo}`.
 * A text must fit in 90 bytes of EUC-KR. Carriers truncate a longer one, or bill it as a long message.
 */
export const SMS_TEMPLATES: Record<SmsType, SmsTemplate> = {
  former_phone_notice: {
    ko: '계정의 휴대폰 번호가 바뀌었어요. 직접 바꾸지 않았다면 고객센터에 알려 주세요.',
    en: "Your account moved to another number. If it wasn't you, contact support.",
  },
  payout_account_changed: {
    ko: '입금 계좌가 바뀌었어요. 직접 바꾸지 않았다면 고객센터에 알려 주세요.',
    en: "Your payout account changed. If it wasn't you, contact support.",
  },
  account_warned: {
    ko: '이용약관 위반으로 경고를 받았어요. 앱에서 사유를 확인해 주세요.',
    en: 'You received a warning under our terms. See the reason in the app.',
  },
  account_suspended: {
    ko: '계정 이용이 정지됐어요. 앱에서 사유를 확인해 주세요.',
    en: 'Your account is suspended. See the reason in the app.',
  },
  account_reinstated: {
    ko: '이용 정지가 풀렸어요. 모든 서비스를 다시 쓸 수 있어요.',
    en: 'Your suspension has ended. You can use every service again.',
  },

  order_paid: {
    ko: '예약번호 {reservationNo}, 배출일 {date}. 번호를 품목마다 적어 붙여 주세요.',
    en: 'Reservation no. {reservationNo}. Write it on each item and put out on {date}.',
  },
  order_collection_failed: {
    ko: '{date} 배출 품목을 수거하지 못했어요. 앱에서 사유를 확인해 주세요.',
    en: "An item you put out for {date} couldn't be collected. See why in the app.",
  },
  order_size_corrected: {
    ko: '규격이 신청과 달라 수거하지 못했어요. 앱에서 차액과 새 배출일을 확인해 주세요.',
    en: "An item wasn't collected: its size differs. See the fee and rebook in the app.",
  },
  order_reopened: {
    ko: '잘못 입력된 {date} 수거 결과를 되돌렸어요. 앱에서 배출일을 확인해 주세요.',
    en: 'We undid a wrong result of your {date} order. Check its date in the app.',
  },
  order_date_moved: {
    ko: '배출일이 바뀌었어요. {previousDate} 대신 {date}에 내놓아 주세요.',
    en: 'Your put-out date changed. Put the items out on {date}, not {previousDate}.',
  },
  order_increased: {
    ko: '{date} 배출 신청을 변경하고 {amountKrw}을 추가로 결제했어요.',
    en: 'Your {date} order changed, and you paid {amountKrw} more.',
  },
  order_reduced: {
    ko: '{date} 배출 신청을 변경했어요. {amountKrw}을 환불해 드려요.',
    en: "Your {date} order changed. We're refunding {amountKrw}.",
  },
  order_cancelled: {
    ko: '{date} 배출 신청이 취소됐어요. 품목을 내놓지 마세요.',
    en: "Your {date} order was cancelled. Please don't put the items out.",
  },
  order_refunded: {
    ko: '대형폐기물 배출 수수료 {amountKrw}을 환불했어요.',
    en: 'We refunded {amountKrw} of your bulky waste fee.',
  },
  payment_returned: {
    ko: '마감된 신청에 뒤늦게 결제된 {amountKrw}을 환불했어요.',
    en: 'We refunded {amountKrw} that was paid after your request closed.',
  },

  pickup_accepted: {
    ko: '신청한 나눔을 받게 됐어요. 앱의 채팅에서 시간을 정해 주세요.',
    en: 'Your free share request was accepted. Agree on a time in the app.',
  },
  pickup_released: {
    ko: '나눔 예약이 취소됐어요. 앱에서 확인해 주세요.',
    en: 'A free share reservation was cancelled. See it in the app.',
  },
  pickup_no_show: {
    ko: '오지 않은 것으로 기록되어 나눔 예약이 취소됐어요. 앱에서 확인해 주세요.',
    en: 'A free share reservation ended as a no-show. Check the app before you go.',
  },
  pickup_reservation_expired: {
    ko: '기한이 지나 나눔 예약이 끝났어요. 가기 전에 앱에서 확인해 주세요.',
    en: 'A free share reservation expired. Check the app before you go.',
  },
  share_post_deleted: {
    ko: '나눔 글이 삭제되어 신청이 취소됐어요. 앱에서 확인해 주세요.',
    en: 'A free share post you requested was deleted. See which in the app.',
  },

  partner_approved: {
    ko: '파트너로 승인됐어요. 앱에서 일감을 볼 수 있어요.',
    en: "You're approved as a partner. You can now see jobs in the app.",
  },
  partner_rejected: {
    ko: '파트너 신청이 반려됐어요. 앱에서 사유를 확인해 주세요.',
    en: 'Your partner application was declined. See the reason in the app.',
  },
  partner_suspended: {
    ko: '파트너 활동이 정지됐어요. 앱에서 사유를 확인해 주세요.',
    en: 'Your partner account is suspended. See the reason in the app.',
  },
  job_digest: {
    ko: '활동 지역에 새 일감 {count}건이 올라왔어요. 수신 해제: 앱의 문자 알림',
    en: 'New jobs in your area: {count}. To stop these, open SMS alerts in the app.',
  },

  quote_received: {
    ko: '{date} 내려드림에 첫 견적이 도착했어요. 앱에서 확인해 주세요.',
    en: 'Your {date} carry-out has its first quote. See it in the app.',
  },
  quote_booked: {
    ko: '{date} 내려드림 작업이 확정됐어요. 앱에서 주소를 확인해 주세요.',
    en: 'Your {date} carry-out job is booked. See the address in the app.',
  },
  chosen_quote_withdrawn: {
    ko: '선택한 내려드림 견적이 철회됐어요. 앱에서 다른 견적을 확인해 주세요.',
    en: 'The carry-out quote you chose was withdrawn. See other quotes in the app.',
  },
  carry_out_completed: {
    ko: '내려드림이 끝났어요. 문제가 있으면 72시간 안에 앱에서 알려 주세요.',
    en: 'Your carry-out is done. Report any problem in the app within 72 hours.',
  },
  carry_out_cancelled: {
    ko: '{date} 내려드림이 취소됐어요. 결제한 금액은 돌려드려요.',
    en: "Your {date} carry-out was cancelled. We'll refund your payment.",
  },
  carry_out_refunded: {
    ko: '내려드림 이용료 {amountKrw}을 환불했어요.',
    en: 'We refunded {amountKrw} for your carry-out.',
  },
  carry_out_job_cancelled: {
    ko: '{date} 내려드림 요청이 취소됐어요. 방문 전에 앱에서 확인해 주세요.',
    en: 'A carry-out for {date} was cancelled. Check the app before you go.',
  },
  carry_out_job_disputed: {
    ko: '고객이 {date} 작업에 문제를 신고했어요. 앱에서 확인해 주세요.',
    en: 'The customer reported a problem with your {date} job. See it in the app.',
  },
  carry_out_job_edited: {
    ko: '고객이 {date} 내려드림 요청을 고쳤어요. 앱에서 견적을 다시 확인해 주세요.',
    en: 'A {date} carry-out request changed. Confirm your quote again in the app.',
  },
  carry_out_date_proposed: {
    ko: '{date} 내려드림의 일정 변경 요청이 왔어요. 앱에서 답해 주세요.',
    en: 'A new time is proposed for the {date} carry-out. Answer in the app.',
  },
  carry_out_date_accepted: {
    ko: '일정 변경이 수락됐어요. 내려드림은 {date}에 진행해요.',
    en: 'The new time was accepted. The carry-out is on {date}.',
  },
  carry_out_date_declined: {
    ko: '일정 변경이 거절됐어요. 내려드림은 예정대로 {date}에 진행해요.',
    en: 'The new time was declined. The carry-out stays on {date}.',
  },
  extra_charge_proposed: {
    ko: '파트너가 추가 요금 {amountKrw}을 요청했어요. 앱에서 답해 주세요.',
    en: 'Your partner asks for {amountKrw} more. Pay or decline in the app.',
  },
  extra_charge_paid: {
    ko: '고객이 추가 요금 {amountKrw}을 결제했어요.',
    en: 'The customer paid the extra charge of {amountKrw}.',
  },
  extra_charge_declined: {
    ko: '고객이 추가 요금 {amountKrw}을 거절했어요.',
    en: 'The customer declined the extra charge of {amountKrw}.',
  },

  sale_bid_received: {
    ko: '내 물건에 첫 입찰이 들어왔어요. 앱에서 확인해 주세요.',
    en: 'Your item has its first bid. See it in the app.',
  },
  sale_bidding_closed: {
    ko: '입찰이 마감됐어요. 72시간 안에 앱에서 판매할 곳을 골라 주세요.',
    en: 'Bidding has closed. Choose a buyer in the app within 72 hours.',
  },
  sale_bid_accepted: {
    ko: '{amountKrw}에 낙찰됐어요. 앱에서 수거 일정을 잡아 주세요.',
    en: 'Your bid of {amountKrw} won. Schedule the pickup in the app.',
  },
  sale_collection_scheduled: {
    ko: '{date}에 판매한 물건을 가지러 가요. 앱에서 확인해 주세요.',
    en: 'The buyer will collect your item on {date}. See it in the app.',
  },
  sale_price_proposed: {
    ko: '파트너가 {amountKrw}으로 가격 조정을 요청했어요. 앱에서 답해 주세요.',
    en: 'The buyer proposes {amountKrw}. Approve or decline it in the app.',
  },
  sale_price_approved: {
    ko: '고객이 {amountKrw}에 동의했어요. 앱에서 수거를 기록해 주세요.',
    en: 'The seller agreed to {amountKrw}. Record the pickup in the app.',
  },
  sale_price_declined: {
    ko: '고객이 {amountKrw} 제안을 거절했어요. 앱에서 확인해 주세요.',
    en: 'The seller declined {amountKrw}. See it in the app.',
  },
  sale_cancelled: {
    ko: '입찰한 물건의 판매가 취소됐어요. 방문 전에 앱에서 확인해 주세요.',
    en: 'A sale you bid on was cancelled. Check the app before you go.',
  },
  sale_reopened: {
    ko: '낙찰이 취소되어 입찰을 다시 받아요. 앱에서 확인해 주세요.',
    en: 'A winning bid was cancelled, and bidding has reopened. See it in the app.',
  },
  sale_rescheduled: {
    ko: '중고 물건 수거 일정이 바뀌었어요. 앱에서 {date} 방문 시간을 확인해 주세요.',
    en: 'The pickup of a sold item moved. See its {date} time in the app.',
  },
  sale_cancelled_by_operator: {
    ko: '고객센터에서 중고 판매를 취소했어요. 앱에서 확인해 주세요.',
    en: 'Support cancelled a sale. See it in the app.',
  },
  pickup_missed: {
    ko: '수거가 제때 되지 않았어요. 앱에서 날짜를 바꾸거나 다른 파트너를 찾아 주세요.',
    en: 'Your pickup was missed. Choose a new date or partner in the app.',
  },
  assignment_overdue: {
    ko: '수거 기한이 지났어요. 앱에서 수거를 기록하거나 날짜를 다시 잡아 주세요.',
    en: 'A pickup is overdue. Record it or set a new date in the app.',
  },
  assignment_revoked: {
    ko: '수거가 늦어져 고객이 다른 파트너를 찾기로 했어요. 앱에서 확인해 주세요.',
    en: 'A customer took back an overdue pickup. Check the app before you go.',
  },
  payout_account_needed: {
    ko: '{amountKrw}을 받을 계좌를 앱에 등록해 주세요.',
    en: 'Add a bank account in the app to receive {amountKrw}.',
  },
  payout_reported_missing: {
    ko: '고객이 {amountKrw}을 받지 못했다고 신고했어요. 앱에서 확인해 주세요.',
    en: "A customer reports that {amountKrw} didn't arrive. See it in the app.",
  },
  payout_still_due: {
    ko: '미입금 대금 {amountKrw}의 입금 기한은 {dueDate}까지예요.',
    en: 'The unpaid payout of {amountKrw} is due by {dueDate}.',
  },
  settlement_reversed: {
    ko: '정산 {amountKrw}이 취소됐어요. 앱에서 사유와 계좌를 확인해 주세요.',
    en: 'A settlement of {amountKrw} was reversed. See the reason in the app.',
  },

  clothes_claimed: {
    ko: '파트너가 정해졌어요. {date}에 헌옷을 가지러 가요.',
    en: 'A partner will collect your clothes on {date}.',
  },
  clothes_released: {
    ko: '헌옷 수거 파트너가 올 수 없게 되어 다른 파트너를 찾고 있어요.',
    en: "The partner can't collect your clothes. We're looking for another.",
  },
  clothes_unclaimed: {
    ko: '{date} 헌옷 수거를 맡은 파트너가 없어요. 앱에서 날짜를 바꿔 주세요.',
    en: 'No partner took your {date} clothes pickup. Pick another date in the app.',
  },
  clothes_expired: {
    ko: '맡은 파트너가 없어 헌옷 수거가 취소됐어요. 앱에서 다시 신청할 수 있어요.',
    en: 'No partner took your clothes pickup, so it was cancelled. You can book again.',
  },
  clothes_cancelled: {
    ko: '{date} 헌옷 수거가 취소됐어요. 앱에서 확인해 주세요.',
    en: 'The {date} clothes pickup was cancelled. See it in the app.',
  },
  clothes_rescheduled: {
    ko: '헌옷 수거 일정이 바뀌었어요. 앱에서 {date} 방문 시간을 확인해 주세요.',
    en: 'The clothes pickup moved. See its {date} time in the app.',
  },
  clothes_weight_corrected: {
    ko: '헌옷 무게를 정정해 금액이 {amountKrw}으로 바뀌었어요.',
    en: 'The clothes weight was corrected. The payout is now {amountKrw}.',
  },
  donation_cancelled: {
    ko: '기부 물품 수거가 취소됐어요. 앱에서 사유를 확인해 주세요.',
    en: 'Your donation pickup was cancelled. See the reason in the app.',
  },
  donation_rescheduled: {
    ko: '기부 수거일이 바뀌었어요. {date}에 가지러 가요.',
    en: 'Your donation pickup moved to {date}.',
  },
  donation_receipt_voided: {
    ko: '기부금 영수증 발급이 취소됐어요. 제출하기 전에 앱에서 확인해 주세요.',
    en: 'A donation receipt was voided. Check the app before you submit it.',
  },

  construction_report_rejected: {
    ko: '공사장 폐기물 신고가 반려됐어요. 내놓기 전에 앱에서 사유를 확인해 주세요.',
    en: 'Your construction waste report was rejected. See the reason in the app.',
  },
  construction_report_reopened: {
    ko: '공사장 폐기물 신고 결과를 다시 확인 중이에요. 내놓기 전에 앱을 봐 주세요.',
    en: 'Your construction waste report is in review again. Check the app first.',
  },
  plan_records_failed: {
    ko: '한 번에 비우기의 판매나 나눔을 올리지 못했어요. 앱에서 이유를 확인해 주세요.',
    en: "We couldn't post the items of your plan. See the reason in the app.",
  },
  support_ticket_answered: {
    ko: '문의에 답변이 도착했어요. 앱에서 확인해 주세요.',
    en: 'We answered your inquiry. Read it in the app.',
  },
};
