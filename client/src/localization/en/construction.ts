import * as labels from '@holgabun/contracts/common/english-labels';
import type { construction as korean } from '../ko/construction';
import type { Translation } from '../translation';

export const construction: Translation<typeof korean> = {
  errors: {
    WEIGHT_LIMIT_EXCEEDED:
      'Only waste under 5 tonnes (5,000 kg) can be reported here. For more, file a construction waste plan with your district office.',
    BAG_CAPACITY_EXCEEDED: 'Fewer than ten 20 L bags hold {{limit}} kg at most. Choose a hauler.',
    OUTSIDE_CAPITAL: 'Choose a site address in Seoul.',
    END_DATE_BEFORE_START: 'The end date can’t be before the start date.',
    INVALID_VEHICLE_NO: 'Check the plate number, e.g. 80바1234.',
  },
  notifications: {
    construction_report_accepted: 'The district office accepted waste report {{reportNo}}.',
    construction_report_rejected: 'Waste report {{reportNo}} was rejected. Open it to see why.',
    construction_report_reopened:
      'The decision on waste report {{reportNo}} was recorded by mistake. It is in review again.',
  },
  statuses: {
    construction_report: labels.constructionStatuses,
  },
  title: 'Construction waste',
  introduction:
    'Report waste under 5 tonnes from renovation or repairs to the district office before you put it out.',
  steps: { site: 'Site', waste: 'Waste', transport: 'Transport' },
  headings: {
    site: 'Where is the work?',
    waste: 'What waste will there be?',
    transport: 'When and how will it go?',
  },
  site: 'Work site',
  startDate: 'Work starts',
  endDate: 'Work ends',
  chooseDate: 'Choose a date.',
  outsideCapital: {
    title: 'Not available at this address',
    message:
      'We take construction waste reports only in Seoul. For {{district}}, ask the waste department of your local office.',
  },
  wasteTypesLabel: 'Waste types',
  wasteTypesHint: 'Choose all that apply.',
  chooseWasteType: 'Choose at least one waste type.',
  wasteTypes: labels.constructionWasteTypes,
  weight: 'Estimated weight',
  weightLimit: 'Under 5 tonnes',
  wholeProject: {
    title: 'The limit covers the whole project',
    message: 'Add up all waste from start to finish, even if it goes out in several loads.',
  },
  transport: 'Transport',
  transportMethods: labels.transportMethods,
  transportDescriptions: {
    special_bags: 'Fewer than ten 20 L bags',
    hauler: 'A company takes it by truck',
  },
  vehicleNo: 'Plate number',
  vehicleNoPlaceholder: 'e.g. 80바1234',
  vehicleNoHint: 'Your hauler can tell you.',
  putOutDate: 'Put-out date',
  putOutDateHint: 'The district needs it at least a day ahead.',
  photosHint: 'Photos of the waste or the site help the district decide.',
  summary: 'Your report',
  submit: 'File report',
  filed: 'Report filed',
  reportNo: 'Report number',
  shareText: '[Holgabun] Construction waste report {{reportNo}}\nSite: {{siteAddress}}',
  statusTitles: {
    submitted: 'We’ll tell you when the district office decides',
    accepted: 'You can put the waste out',
    rejected: 'The district office rejected this report',
    withdrawn: 'You withdrew this report',
  },
  nextSteps: {
    withdrawn: 'File again before you put any waste out.',
    special_bags: 'Accepted waste goes out in your district’s special bags (특수규격봉투).',
    hauler: 'Give your hauler the report number before they load.',
  },
  withdraw: {
    action: 'Withdraw report',
    title: 'Withdraw this report?',
    message: 'No waste may go out under this number afterwards.',
    done: 'Report withdrawn',
  },
  refile: 'Correct and file again',
};
