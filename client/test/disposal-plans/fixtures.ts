import type { DisposalPlan } from '@holgabun/contracts/disposal-plans/plans';
import { findFeeItem } from '../orders/fixtures';
import { createUser, getDateFromToday, type Resident, runJobs } from '../support';

/** Invented fees with the shapes of a large district's table: kinds, a rate, and separate parts. */
export const HOUSEHOLD_FEE_ROWS = [
  '가구류,침대틀,싱글,4000',
  '가구류,침대틀,퀸,6000',
  '가구류,침대틀,침대헤드,1000',
  '가구류,매트리스,싱글,4000',
  '가구류,매트리스,퀸,6000',
  '가구류,장롱,폭30cm당(높이200cm미만),2000',
  '가구류,장롱,폭30cm당(높이200cm이상),3000',
  '가구류,책장,높이120cm미만,3000',
  '가구류,책장,높이120cm이상,5000',
  '가구류,소파,2인용,6000',
  '가구류,소파,3인용,9000',
  '가전제품류,냉장고,400L미만,7000',
  '가전제품류,냉장고,400L이상,11000',
  '가전제품류,세탁기,모든 규격,6000',
  '생활용품류,피아노,모든 규격,14000',
  '생활용품류,자전거,아동용,2000',
  '생활용품류,자전거,성인용,5000',
];

/** Gives away a 3,000 KRW bicycle, and puts out an 8,000 KRW mattress. */
export async function createPaidPlan(resident: Resident) {
  const { api, address } = resident;
  const items = [];
  for (const [name, sizeLabel, optionType] of [
    ['자전거', '성인용', 'share'],
    ['매트리스', '2인용', 'sticker'],
  ]) {
    const dictionaryEntryId = await api.findId(`/dictionary?q=${name}`);
    const feeItem = await findFeeItem(resident, `${name} ${sizeLabel}`);
    items.push({ dictionaryEntryId, optionType, qty: 1, feeItemId: feeItem.id });
  }
  const request = { addressId: address.id, deadlineDate: getDateFromToday(7), items };
  const { id, orderId, totalKrw } = await api.post<DisposalPlan>('/disposal-plans', request);
  await api.post('/payments', { orderRef: orderId, amountKrw: totalKrw });
  return api.get<DisposalPlan>(`/disposal-plans/${id}`);
}

export async function completeNeighborPickup({ api }: Resident, title: string) {
  const postId = await api.findId('/activity?recordType=share_post', { title });
  const picker = await createUser();
  const { id } = await picker.api.post('/pickup-requests', { postId });
  await api.post(`/pickup-requests/${id}/accept`);
  await picker.api.post(`/pickup-requests/${id}/picked-up`);
  await api.post(`/pickup-requests/${id}/picked-up`);
  await runJobs();
}
