import * as labels from '@holgabun/contracts/common/english-labels';
import type { clothes as korean } from '../ko/clothes';
import type { Translation } from '../translation';

export const clothes: Translation<typeof korean> = {
  errors: {
    PICKUP_DATE_NOT_REACHED:
      'You can record this from {{date}}. To come sooner, the date must be moved first.',
    PICKUP_DATE_TOO_LATE: 'Choose a date within 90 days.',
  },
  notifications: {
    clothes_claimed: 'A partner will collect your clothes on {{date}}.',
    clothes_released: 'Your partner can’t come, so we are looking for another.',
    clothes_unclaimed: 'No partner has taken your pickup on {{date}}. Choose a new date or donate.',
    clothes_weighed: 'Your clothes weighed {{actualKg}} kg. {{amountKrw}} is on its way.',
    clothes_rescheduled: 'The clothes pickup is now on {{date}}. Please check the time.',
    clothes_weight_corrected:
      'The weight was corrected to {{actualKg}} kg. The payout changes from {{previousAmountKrw}} to {{amountKrw}}.',
    clothes_expired: 'No partner took your clothes pickup, so it was cancelled.',
    clothes_cancelled: 'The clothes pickup on {{date}} was cancelled.',
  },
  statuses: {
    clothes_pickup: labels.clothesPickupStatuses,
    clothes_job: { payout_due: 'Check payout' },
  },
  title: 'Sell clothes',
  pickupHeading: 'When and where?',
  pickupDate: 'Pickup date',
  pickupWindow: 'Time',
  address: 'Address',
  area: 'Area',
  accepted: 'Accepted',
  refused: 'Not accepted',
  bags: 'Bags',
  bagCount: '{{count}} bags',
  bagCount_one: '1 bag',
  estimatedWeight: 'Estimated weight',
  estimatedFormula: 'Estimate × rate',
  actualFormula: 'Weight × rate',
  estimatedPayout: 'Estimated payout',
  payout: 'Payout',
  form: {
    steps: { amount: 'Clothes', pickup: 'Pickup' },
    rateTitle: '{{rate}} for every kg',
    rateMessage: 'Weighed at your door, at the rate you book.',
    bagsHint: 'Large plastic bags',
    weightHint: 'A large bag is about 5 kg. A rough guess is fine.',
    acceptedItems: 'Clothes, pairs of shoes, bags and hats',
    refusedItems: 'Duvets, pillows, and wet or mouldy clothes',
    accountHint: 'You can add your payout account after booking.',
    submit: 'Book pickup',
    success: 'Pickup booked',
  },
  stages: {
    open: { title: 'Finding a partner', message: 'We’ll tell you who is coming on {{date}}.' },
    unclaimed: {
      title: 'No partner is available',
      message: 'Nobody has taken {{date}}. Choose a new date, or donate the clothes.',
    },
    claimed: { title: 'Pickup {{date}}', message: 'Have the clothes ready in tied bags.' },
    collected: {
      title: 'Waiting for your payment',
      message: 'The clothes are weighed. We’ll tell you when the partner pays.',
    },
    missed: {
      title: 'The pickup was missed',
      message:
        'Choose a new date or another partner. If it was already collected, ask the partner to record it.',
    },
    written_off: {
      title: 'Closed without payment',
      message: 'Holgabun has closed this payment. The reason is below.',
    },
    reported: { title: 'Checking the payment', message: 'We’ll tell you the result.' },
    paid: {
      title: 'Sale complete',
      message: 'The partner has sent the money. Check your account.',
    },
    cancelled: { title: 'Pickup cancelled', message: 'Book again whenever you are ready.' },
  },
  reschedule: {
    action: 'Change the date',
    hint: 'Your rate stays the same',
    assignedHint: 'Agree on it with your partner first',
    submit: 'Use this date',
    success: 'Date changed',
  },
  replacePartner: { hint: 'Pick a date, and partners nearby are alerted' },
  correction: {
    action: 'Correct the weight',
    description: 'The payout is calculated again, and the customer reads your reason.',
    reason: 'Reason',
    submit: 'Save the correction',
    success: 'Weight corrected',
  },
  donate: {
    action: 'Donate instead',
    hint: 'You can get a tax receipt',
    question: 'Donate instead?',
    message: 'This cancels the pickup and opens the donation form.',
  },
  cancel: {
    action: 'Cancel pickup',
    question: 'Cancel this pickup?',
    message: 'Cancelling costs nothing.',
    success: 'Pickup cancelled',
  },
  job: {
    title: 'Clothes pickup',
    stages: {
      open: {
        title: 'Pickup {{date}}',
        message: 'The first partner to take it gets the address and phone number.',
      },
      unavailable: {
        title: 'No longer available',
        message: 'It was taken or cancelled, or its date has passed.',
      },
      claimed: {
        title: 'Visit on {{date}}',
        message: 'Call ahead, and weigh the bags at the door.',
      },
      collected: {
        title: 'Pay the customer',
        message: 'Transfer to the account below, then record it.',
      },
      missed: {
        title: 'The pickup is overdue',
        message: 'Record it now, or agree on a new date. The customer can choose another partner.',
      },
      written_off: {
        title: 'Closed without payment',
        message: 'Holgabun has closed this payment. The reason is below.',
      },
      reported: { title: 'Checking the payment', message: 'We’ll tell you the result.' },
      paid: { title: 'Pickup complete', message: 'Thank you.' },
      cancelled: { title: 'Pickup cancelled', message: 'There is nothing to collect.' },
    },
    claim: {
      action: 'Take this pickup',
      question: 'Can you visit on {{date}}?',
      message: 'The customer gets your business name and phone number.',
      success: 'The pickup is yours',
    },
    weigh: 'Enter the weight',
    release: {
      action: 'Withdraw from this pickup',
      description: 'The customer reads your reason, and another partner can take it.',
      reason: 'Reason',
      submit: 'Withdraw',
      success: 'You have withdrawn',
    },
  },
  weighing: {
    title: 'Weighing',
    rate: '{{rate}} per kg',
    estimate: 'The customer expects {{bags}}, about {{weight}}.',
    weight: 'Actual weight',
    weightHint: 'The total of all bags.',
    photo: 'Photo of the scale (optional)',
    photoHint: 'The customer sees it too.',
    payout: 'You pay',
    submit: 'Confirm weight',
    question: 'Is {{weight}} correct?',
    message: 'You can correct it until you record the payment.',
    farFromEstimate:
      'This is far from the customer’s estimate of {{weight}}. Check the decimal point.',
    success: 'Weight recorded',
  },
};
