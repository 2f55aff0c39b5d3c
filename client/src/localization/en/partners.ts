import * as labels from '@holgabun/contracts/common/english-labels';
import type { partners as korean } from '../ko/partners';
import type { Translation } from '../translation';

export const partners: Translation<typeof korean> = {
  currencyUnit: 'KRW',
  visitTime: '{{date}}, {{time}}',
  timeWindows: labels.timeWindows,
  errors: {
    PARTNER_NOT_APPROVED: 'Only partners approved for this service can do this.',
    INVALID_BUSINESS_NO: 'Check the 10 digits of the business number.',
    BUSINESS_NO_IN_USE:
      'Another partner has this business number. If it is yours, contact support.',
    PARTNER_UNDERAGE: 'The representative must be 19 or older.',
    DOCUMENT_UNREADABLE: 'We can’t read this file. Upload a photo or a PDF.',
    DOCUMENT_UNAVAILABLE: 'Your documents were deleted after a day. Please upload them again.',
  },
  notifications: {
    partner_approved: 'You are approved as a partner. See the open jobs.',
    partner_rejected: 'Your partner application was declined. See why.',
    partner_suspended: 'Your partner account is suspended. See why.',
    partner_reinstated: 'Your partner account is active again.',
    partner_change_approved: 'Your new services and business details were approved.',
    partner_change_rejected: 'Your change of business details was declined. See why.',
    review_received: 'A customer left you a {{rating}}-star review.',
    carry_out_job_posted: 'There is a new carry-out request in your area.',
    purchase_job_posted: 'There is a new item to bid on in your area.',
    clothes_job_posted: 'There is a new clothes pickup in your area.',
  },
  statuses: {
    partner: labels.partnerStatuses,
  },
  title: 'Partner',
  verified: 'Verified',
  newPartner: 'New',
  rating: '{{rating}} · {{count}} reviews',
  rating_one: '{{rating}} · 1 review',
  intermediaryNotice:
    'Holgabun is an intermediary, not a party to the contract. Each partner is responsible for their service.',
  kinds: labels.partnerKinds,
  kindDescriptions: {
    carry_out: 'Move heavy items from the home to the collection point',
    purchase: 'Bid on appliances and furniture, and collect them',
    clothes: 'Weigh old clothes at the door and pay by the kilo',
  },
  contact: {
    call: 'Call',
    copyAddress: 'Copy address',
    openMap: 'Open map',
    mapUnavailable: 'No map app opened. Copy the address instead.',
  },
  review: {
    prompt: 'How was your partner?',
    stars: '{{count}} stars',
    stars_one: '1 star',
    text: 'Review (optional)',
    policy:
      'Only the customer of a completed job can write a review, once. A partner’s rating is the plain average of 1 to 5 stars, and reviews show newest first. They stay for as long as the partner’s profile; the text goes when its author deletes their account. We remove a reported review that is abusive, advertises or reveals personal data, and tell its author, who can appeal to support. Partners can’t edit or remove reviews.',
    textHint: 'It appears with your name on the partner’s profile.',
    submit: 'Post review',
    submitted: 'Review posted',
    own: 'Your review',
  },
  profile: {
    title: 'Partner profile',
    open: 'Business details and reviews',
    reviews: 'Reviews ({{count}})',
    noReviews: 'No reviews yet. Only customers of a completed job can write one.',
    inactive: 'This partner is not taking jobs at the moment.',
  },
  business: {
    title: 'Business details',
    name: 'Business name',
    representative: 'Representative',
    number: 'Business no.',
    numberPlaceholder: '10 digits',
    address: 'Address',
    kinds: 'Services',
    introduction: 'Introduction (optional)',
    phone: 'Business phone',
    email: 'Email',
    mailOrderNo: 'Mail-order no.',
    mailOrderNoHint: 'Leave it empty if you are exempt from filing.',
    notProvided: 'Not provided',
    introductionPlaceholder: 'Your experience and what you do best',
  },
  regions: {
    label: 'Service area',
    province: 'Province',
    wholeProvince: 'All of {{province}}',
    hint: 'Choose whole provinces or single districts.',
  },
  checks: {
    title: 'The three identity checks',
    passed: 'Passed',
    underReview: 'In review',
    notChecked: 'Not checked',
    notPassed: 'Not passed',
    phone: { title: labels.partnerChecks.phone, description: 'Confirmed by SMS code' },
    idDoc: { title: labels.partnerChecks.idDoc, description: 'Name and birth date compared' },
    record: { title: labels.partnerChecks.record, description: 'Checked with signed consent' },
  },
  introduction: {
    title: 'Get jobs near you',
    message:
      'We tell you about each request in your area. Offer a price only for the jobs you want.',
    apply: 'Apply to be a partner',
  },
  application: {
    title: 'Partner application',
    steps: { business: 'Business', services: 'Services', documents: 'Files', identity: 'Identity' },
    businessTitle: 'Tell us about your business',
    businessDescription:
      'Enter it as on your registration certificate. Customers see it once you are approved.',
    servicesTitle: 'What do you do, and where?',
    documentsTitle: 'Upload two documents',
    identityTitle: 'Confirm the representative’s identity',
    identityDescription: 'Enter it as on the ID. The birth date is used only for the review.',
    legalName: 'Legal name',
    birthDate: 'Date of birth',
    birthDatePlaceholder: 'YYYYMMDD',
    phone: 'Mobile number',
    sendCode: 'Send code',
    resendCode: 'Send a new code',
    codeSent: 'We sent you a code by SMS',
    code: 'Verification code',
    codeHint: 'Enter the 6 digits within 5 minutes.',
    submit: 'Submit application',
    submitted: 'Application submitted',
  },
  documents: {
    id_photo: {
      title: labels.partnerDocumentTypes.id_photo,
      hint: 'A resident card, driver’s licence or residence card. Cover the last 7 digits of the number.',
    },
    record_consent: {
      title: labels.partnerDocumentTypes.record_consent,
      hint: 'Holgabun’s form below, signed by the representative. We don’t accept a criminal-record certificate from the police.',
    },
    consentForm: {
      title: 'Consent form',
      open: 'View the consent form',
      share: 'Share the form',
      summary:
        'No government office issues this form. Print ours or copy it by hand, fill in the blanks and sign it.',
      text: `Consent to the sex-offence record check

Business name:
Business number:
Representative’s name:
Date of birth:
Mobile number:

For my review as a Holgabun partner, I agree that {{companyName}} may request a check of my sex-offence record, and record its result and date.

This form is deleted 30 days after the decision. I may refuse, but then cannot work as a partner.

Date:
Representative’s signature:`,
    },
    file: 'Choose a file',
    replace: 'Replace',
    uploading: 'Uploading',
    uploaded: 'Attached',
    privacy:
      'Documents are encrypted, and only our review staff can open them. We delete them 30 days after the decision.',
  },
  status: {
    title: 'My partner account',
    open: 'See my status',
    reason: 'Reason',
    openBoard: 'See open jobs',
    openProfile: 'My profile and reviews',
    applyAgain: 'Apply again',
    pending: {
      title: 'Awaiting approval',
      message: 'Jobs appear once all three checks pass and you are approved. We’ll notify you.',
    },
    approved: {
      title: 'You are an active partner',
      message: 'Customers see your verification badge.',
    },
    rejected: {
      title: 'Your application was declined',
      message: 'Check the reason, then apply again.',
    },
    suspended: {
      title: 'Your account is suspended',
      message: 'Your offers and upcoming jobs were cancelled. Contact support to appeal.',
    },
  },
  coverage: { title: 'Area and introduction' },
  change: {
    title: 'Details and services',
    explanation: 'We review each change. You keep working with your current details meanwhile.',
    addKinds: 'Add services',
    submit: 'Apply for the change',
    pending: 'We are reviewing your change. You can keep working meanwhile.',
    withdraw: 'Withdraw the change',
    rejected: 'Your change was declined',
    contactMissing: 'By law, customers must see your business phone and email before they book.',
    addContact: 'Add contact details',
  },
  today: {
    title: 'Today’s stops',
    description: 'In time order, with call, chat and map',
    emptyTitle: 'No stops left today',
    emptyMessage: 'Each of your jobs appears here on its day.',
    openJobs: 'See my jobs',
    reservationNo: 'Write this number on the items',
    noReservationNo: 'No Holgabun sticker for this address and date. Ask the customer for theirs.',
  },
  board: {
    title: 'Open jobs',
    allRegions: 'All areas',
    excludeOffered: 'No offer yet',
    emptyTitle: 'No open jobs right now',
    emptyMessage: 'We’ll notify you of each new request in your area.',
    clearFilters: 'Clear filters',
    addRegions: 'Widen my service area',
  },
  job: {
    sameDay: 'Same day',
    closesIn: 'Closes in {{duration}}',
    dateUnset: 'No date yet',
    ownOffer: 'My offer {{amount}}',
    clothesTitle: '{{count}} bags of clothes',
    clothesTitle_one: '1 bag of clothes',
    clothesDetail: 'About {{weight}}',
  },
  ownJobs: {
    activityType: 'My job · {{service}}',
    title: 'My jobs',
    states: { active: 'Active', offered: 'Offers', finished: 'Past' },
    empty: {
      active: 'No active jobs',
      offered: 'No offers awaiting an answer',
      finished: 'No past jobs',
    },
    emptyMessage: 'Offer a price for an open job.',
  },
  earnings: {
    title: 'Earnings',
    month: '{{month}} {{year}}',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    jobCount: '{{count}} carry-out jobs',
    jobCount_one: '1 carry-out job',
    statuses: {
      pending: 'Awaiting customer',
      disputed: 'On hold for a report',
      ready: 'To be transferred',
      settled: 'Transferred',
      paid_out: 'Paid to sellers',
    },
    refundTotal: '{{amount}} refunded',
    refundStatuses: { open: 'To be deducted', settled: 'Settled' },
    negativeBalance: 'A refund after a transfer is deducted from your next one.',
    explanation:
      'A job is ready for transfer when the customer confirms it, or 72 hours after completion.',
    empty: 'You completed no jobs in this month.',
    accountMissing: 'You have no account to receive transfers.',
    addAccount: 'Add an account',
  },
};
