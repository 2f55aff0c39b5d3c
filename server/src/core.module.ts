import { type DynamicModule, Module, type Provider } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Clock } from './platform/clock.ts';
import { Config } from './platform/config/config.ts';
import { EncryptionService } from './platform/crypto/encryption.service.ts';
import { KeyRotationService } from './platform/crypto/key-rotation.service.ts';
import { UrlSigner } from './platform/crypto/url-signer.service.ts';
import { createTypeOrmOptions } from './platform/database/database-options.ts';
import { JobsService } from './platform/queue/jobs.service.ts';
import { MediaStorage } from './platform/media/media-storage.service.ts';
import { PaymentGateway } from './billing/payments/payment-gateway.ts';
import { SmsSender } from './platform/providers/sms-sender.ts';

export interface ApplicationDependencies {
  config: Config;
  smsSender: SmsSender;
  paymentGateway: PaymentGateway;
  clock: Clock;
}

/** What every module can inject without importing another. */
@Module({})
export class CoreModule {
  static forRoot({
    config,
    smsSender,
    paymentGateway,
    clock,
  }: ApplicationDependencies): DynamicModule {
    const providers: Provider[] = [
      { provide: Config, useValue: config },
      { provide: SmsSender, useValue: smsSender },
      { provide: PaymentGateway, useValue: paymentGateway },
      { provide: Clock, useValue: clock },
      EncryptionService,
      JobsService,
      KeyRotationService,
      MediaStorage,
      UrlSigner,
    ];
    return {
      module: CoreModule,
      global: true,
      imports: [TypeOrmModule.forRoot(createTypeOrmOptions(config))],
      providers,
      exports: providers,
    };
  }
}
