import * as labels from '@holgabun/contracts/common/english-labels';
import type * as korean from '../ko/construction';

export const construction: typeof korean.construction = {
  description:
    'Reports of under 5 tons from sites in Seoul. Record the district office’s decision.',
  empty: 'No report has this status. Earlier ones are under All.',
  reportNo: 'Report no.',
  site: 'Site',
  startDate: 'Start of work',
  putOutDate: 'Put-out date',
  period: 'Work period',
  waste: 'Waste types',
  weight: 'Estimated weight',
  weightKg: '{{weightKg, number}} kg',
  transport: 'Transport',
  vehicleNo: 'Vehicle no.',
  statuses: labels.constructionStatuses,
  transportMethods: labels.transportMethods,
  wasteTypes: labels.constructionWasteTypes,
  accept: {
    label: 'Record acceptance',
    title: 'Did the district accept this report?',
    description: 'The resident is notified.',
    success: 'The acceptance was recorded.',
  },
  reject: {
    label: 'Record rejection',
    title: 'Did the district reject this report?',
    description: 'Enter the district’s reason. The resident sees it.',
    success: 'The rejection was recorded.',
  },
  reopen: {
    label: 'Reopen',
    title: 'Was this decision recorded by mistake?',
    description:
      'The report awaits a decision again. The resident is notified and sees the reason.',
    success: 'The report awaits a decision again.',
  },
};
