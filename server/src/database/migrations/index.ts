import { CreateAccounts1799280000001 } from './1799280000001-create-accounts.ts';
import { CreateHistory1799280000002 } from './1799280000002-create-history.ts';
import { CreateNotifications1799280000003 } from './1799280000003-create-notifications.ts';
import { CreatePhotos1799280000004 } from './1799280000004-create-photos.ts';
import { CreatePayments1799280000005 } from './1799280000005-create-payments.ts';
import { CreateAddresses1799280000006 } from './1799280000006-create-addresses.ts';
import { CreateFees1799280000007 } from './1799280000007-create-fees.ts';
import { CreateOrders1799280000008 } from './1799280000008-create-orders.ts';
import { CreateShare1799280000009 } from './1799280000009-create-share.ts';
import { CreatePartners1799280000010 } from './1799280000010-create-partners.ts';
import { CreateCarryOut1799280000011 } from './1799280000011-create-carry-out.ts';
import { CreateSales1799280000012 } from './1799280000012-create-sales.ts';
import { CreateDonations1799280000013 } from './1799280000013-create-donations.ts';
import { CreateDictionary1799280000014 } from './1799280000014-create-dictionary.ts';
import { CreateConstruction1799280000015 } from './1799280000015-create-construction.ts';
import { CreateAccountDeletion1799280000016 } from './1799280000016-create-account-deletion.ts';

/** A released migration never changes. Add a new one at the end. */
export const MIGRATIONS = [
  CreateAccounts1799280000001,
  CreateHistory1799280000002,
  CreateNotifications1799280000003,
  CreatePhotos1799280000004,
  CreatePayments1799280000005,
  CreateAddresses1799280000006,
  CreateFees1799280000007,
  CreateOrders1799280000008,
  CreateShare1799280000009,
  CreatePartners1799280000010,
  CreateCarryOut1799280000011,
  CreateSales1799280000012,
  CreateDonations1799280000013,
  CreateDictionary1799280000014,
  CreateConstruction1799280000015,
  CreateAccountDeletion1799280000016,
];
