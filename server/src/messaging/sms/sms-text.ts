/** Formats `2027-01-09` as `1월 9일`. */
export function formatSmsDate(date: string): string {
  const [, month, day] = date.split('-').map(Number);
  return `${month}월 ${day}일`;
}

export function formatSmsAmount(amountKrw: number): string {
  return `${amountKrw.toLocaleString('ko-KR')}원`;
}
