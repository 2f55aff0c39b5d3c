import type * as korean from '../ko/administration';

export const accounts: typeof korean.accounts = {
  description:
    'Operators sign in with a password and an SMS code. Their role decides what they can use.',
  role: 'Role',
  roles: {
    admin: 'Administrator',
    support: 'Support',
    finance: 'Finance',
    district_clerk: 'District clerk',
    crew: 'Collection crew',
  },
  roleHints: {
    admin: 'Everything, including operators and settings.',
    support: 'Users, tickets, records, refunds, reported content, partners and the dictionary.',
    finance: 'Payments, refunds, payouts, settlements and statements.',
    district_clerk:
      'Orders, collections, fees, construction waste and statements of their districts.',
    crew: 'The collection lists of their districts, without names or phone numbers.',
  },
  districts: 'Districts',
  addDistrict: 'Add a district',
  removeDistrict: 'Remove {{district}}',
  editorPassword: 'Your own password',
  editorPasswordHint: 'Needed to change a phone number or a password.',
  createdAt: 'Added',
  enabled: 'Active',
  disabled: 'Disabled',
  phoneHint: 'Sign-in codes go to this number.',
  passwordHint: 'At least {{limit}} characters, and hard to guess.',
  newPassword: 'New password',
  newPasswordHint: 'Leave empty to keep the current one.',
  create: {
    label: 'Add',
    title: 'Add an operator',
    description: 'Give them the password in person.',
    success: 'The operator was added.',
  },
  update: {
    label: 'Save',
    title: 'Edit the operator',
    description: '{{email}}',
    success: 'The operator was saved.',
  },
  disable: {
    label: 'Disable',
    title: 'Disable this account?',
    description: 'They are signed out at once and cannot sign in.',
    success: 'The account was disabled.',
  },
  enable: {
    label: 'Enable',
    title: 'Enable this account?',
    description: 'They can sign in again with their password.',
    success: 'The account was enabled.',
  },
};

export const settings: typeof korean.settings = {
  description: 'Values that apply to the whole service.',
  saved: 'The settings were saved.',
  clothes: 'Clothes sales',
  clothesRate: 'Rate per kg (won)',
  clothesRateHint: 'Applies to new bookings. Existing ones keep their rate.',
  charity: 'The charity on donation receipts',
  charityMissing: 'No receipt can be issued until these details are saved.',
  charityName: 'Name',
  registrationNo: 'Registration number',
  registrationNoHint: '10 digits',
  legalBasis: 'Legal basis of the deduction',
  legalBasisHint: 'For example, 법인세법 시행령 제39조제1항제1호바목',
};

export const sanctions: typeof korean.sanctions = {
  title: 'Warnings and suspensions',
  empty: 'This user has had no warning or suspension.',
  states: { warn: 'Warned', suspend: 'Suspended', reinstate: 'Reinstated' },
  warn: {
    label: 'Warn the user',
    title: 'Warn this user?',
    description: 'They read the reason as you write it. Nothing is restricted.',
    success: 'The warning was sent.',
  },
  suspend: {
    label: 'Suspend the user',
    title: 'Suspend this user?',
    description:
      'Their posts are hidden, and they cannot post, book, quote or chat. Their open listings, requests, quotes, bids and partner jobs are cancelled. Stickers, refunds, payouts, help and deletion still work. They read the reason.',
    success: 'The user was suspended.',
  },
  reinstate: {
    label: 'Reinstate the user',
    title: 'Lift this suspension?',
    description: 'They can use everything again, and they read the reason.',
    success: 'The user was reinstated.',
  },
};
