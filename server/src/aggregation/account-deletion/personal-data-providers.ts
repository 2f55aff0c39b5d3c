import type { Provider, Type } from '@nestjs/common';
import { AddressesPersonalDataService } from '../../catalog/addresses/addresses-personal-data.service.ts';
import { SettlementsPersonalDataService } from '../../partners/settlements/settlements-personal-data.service.ts';
import { CarryOutPersonalDataService } from '../../services/carry-out/carry-out-personal-data.service.ts';
import { ChatPersonalDataService } from '../../messaging/chat/chat-personal-data.service.ts';
import { ClothesPersonalDataService } from '../../services/clothes/clothes-personal-data.service.ts';
import { CollectionsPersonalDataService } from '../../services/collections/collections-personal-data.service.ts';
import { ConstructionPersonalDataService } from '../../services/construction/construction-personal-data.service.ts';
import { DictionaryPersonalDataService } from '../../catalog/dictionary/dictionary-personal-data.service.ts';
import { DonationsPersonalDataService } from '../../services/donations/donations-personal-data.service.ts';
import { AccountConfirmationsService } from '../account-security/account-confirmations.service.ts';
import { PlansPersonalDataService } from '../disposal-plans/plans-personal-data.service.ts';
import { ModerationPersonalDataService } from '../moderation/moderation-personal-data.service.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { OrdersPersonalDataService } from '../../services/orders/orders-personal-data.service.ts';
import { PartnersPersonalDataService } from '../../partners/accounts/partners-personal-data.service.ts';
import { PaymentsPersonalDataService } from '../../billing/payments/payments-personal-data.service.ts';
import { PayoutsPersonalDataService } from '../../partners/payouts/payouts-personal-data.service.ts';
import type { PersonalDataProvider } from '../../platform/personal-data-provider.ts';
import { PhotosService } from '../../platform/media/photos.service.ts';
import { SalesPersonalDataService } from '../../services/sales/sales-personal-data.service.ts';
import { SessionsService } from '../../identity/sessions/sessions.service.ts';
import { SharePersonalDataService } from '../../services/share/share-personal-data.service.ts';
import { SmsLogService } from '../../messaging/sms/sms-log.service.ts';
import { SmsSettingsService } from '../../messaging/sms/sms-settings.service.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { UsersPersonalDataService } from '../../identity/users/users-personal-data.service.ts';
import { TicketsPersonalDataService } from '../support/tickets/tickets-personal-data.service.ts';
import { UserSanctionsService } from '../user-sanctions/user-sanctions.service.ts';

export const PERSONAL_DATA_PROVIDERS = Symbol('PERSONAL_DATA_PROVIDERS');

/**
 * In the order of their calls. A partner is locked before their jobs, and the shared tables follow
 * the domains that write to them.
 */
const PROVIDER_CLASSES: Type<PersonalDataProvider>[] = [
  SessionsService,
  AccountConfirmationsService,
  UserSanctionsService,
  PartnersPersonalDataService,
  PlansPersonalDataService,
  OrdersPersonalDataService,
  CarryOutPersonalDataService,
  SalesPersonalDataService,
  ClothesPersonalDataService,
  PayoutsPersonalDataService,
  SettlementsPersonalDataService,
  DonationsPersonalDataService,
  CollectionsPersonalDataService,
  ConstructionPersonalDataService,
  SharePersonalDataService,
  ChatPersonalDataService,
  ModerationPersonalDataService,
  TicketsPersonalDataService,
  DictionaryPersonalDataService,
  AddressesPersonalDataService,
  PaymentsPersonalDataService,
  StatusHistoryService,
  NotificationsService,
  SmsLogService,
  SmsSettingsService,
  PhotosService,
  UsersPersonalDataService,
];

export const personalDataProviderList: Provider = {
  provide: PERSONAL_DATA_PROVIDERS,
  inject: PROVIDER_CLASSES,
  useFactory: (...providers: PersonalDataProvider[]) => providers,
};
