import { type DynamicModule, Module, type Provider } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Clock } from './clock/clock.ts';
import { Config } from './config/config.ts';
import { EncryptionService } from './crypto/encryption.service.ts';
import { KeyRotationService } from './crypto/key-rotation.service.ts';
import { UrlSigner } from './crypto/url-signer.service.ts';
import { createTypeOrmOptions } from './database/database-options.ts';
import { JobsService } from './jobs/jobs.service.ts';
import { MediaStorage } from './media/media-storage.service.ts';
import { PaymentGateway } from './payments/payment-gateway.ts';
import { SmsSender } from './sms/sms-sender.ts';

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
