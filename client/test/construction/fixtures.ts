import { createOperatorApi, getDateFromToday, type Resident } from '../support';

/** Reports 420 kg of wood. */
export function createReport({ api, address }: Resident) {
  return api.post('/construction-reports', {
    addressId: address.id,
    startDate: getDateFromToday(3),
    endDate: getDateFromToday(7),
    wasteTypes: ['wood'],
    weightKg: 420,
    transportMethod: 'special_bags',
  });
}

export async function createRejectedReport(resident: Resident) {
  const report = await createReport(resident);
  const operatorApi = await createOperatorApi();
  await operatorApi.post(`/operator/construction-reports/${report.id}/reject`, {
    reason: '봉투에 담을 수 없는 양',
  });
  return report;
}
