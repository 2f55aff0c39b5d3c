import type { Provider, Type } from '@nestjs/common';
import { AddressesPersonalDataService } from '../addresses/addresses-personal-data.service.ts';
import { CarryOutPersonalDataService } from '../carry-out/carry-out-personal-data.service.ts';
import { ChatPersonalDataService } from '../chat/chat-personal-data.service.ts';
import { ClothesPersonalDataService } from '../clothes/clothes-personal-data.service.ts';
import { ConstructionPersonalDataService } from '../construction/construction-personal-data.service.ts';
import { DictionaryPersonalDataService } from '../dictionary/dictionary-personal-data.service.ts';
import { DonationsPersonalDataService } from '../donations/donations-personal-data.service.ts';
import { ModerationPersonalDataService } from '../moderation/moderation-personal-data.service.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { OrdersPersonalDataService } from '../orders/orders-personal-data.service.ts';
import { PartnersPersonalDataService } from '../partners/partners-personal-data.service.ts';
import { PaymentsPersonalDataService } from '../payments/payments-personal-data.service.ts';
import { PayoutsPersonalDataService } from '../payouts/payouts-personal-data.service.ts';
import type { PersonalDataProvider } from '../personal-data/personal-data-provider.ts';
import { PhotosService } from '../photos/photos.service.ts';
import { SalesPersonalDataService } from '../sales/sales-personal-data.service.ts';
import { SessionsService } from '../sessions/sessions.service.ts';
import { SharePersonalDataService } from '../share/share-personal-data.service.ts';
import { StatusHistoryService } from '../status-history/status-history.service.ts';
import { UsersPersonalDataService } from '../users/users-personal-data.service.ts';

export const PERSONAL_DATA_PROVIDERS = Symbol('PERSONAL_DATA_PROVIDERS');

/**
 * In the order of their calls. A partner is locked before their jobs, and the shared tables follow
 * the domains that write to them.
 */
const PROVIDER_CLASSES: Type<PersonalDataProvider>[] = [
  SessionsService,
  PartnersPersonalDataService,
  OrdersPersonalDataService,
  CarryOutPersonalDataService,
  SalesPersonalDataService,
  ClothesPersonalDataService,
  PayoutsPersonalDataService,
  DonationsPersonalDataService,
  ConstructionPersonalDataService,
  SharePersonalDataService,
  ChatPersonalDataService,
  ModerationPersonalDataService,
  DictionaryPersonalDataService,
  AddressesPersonalDataService,
  PaymentsPersonalDataService,
  StatusHistoryService,
  NotificationsService,
  PhotosService,
  UsersPersonalDataService,
];

export const personalDataProviderList: Provider = {
  provide: PERSONAL_DATA_PROVIDERS,
  inject: PROVIDER_CLASSES,
  useFactory: (...providers: PersonalDataProvider[]) => providers,
};
