import { Module } from '@nestjs/common';
import { AddressesModule } from '../../catalog/addresses/addresses.module.ts';
import { DictionaryModule } from '../../catalog/dictionary/dictionary.module.ts';
import { FeesModule } from '../../catalog/fees/fees.module.ts';
import { SettingsModule } from '../../catalog/settings/settings.module.ts';
import { PartnersModule } from '../../partners/accounts/partners.module.ts';
import { DisposalOptionsController } from './disposal-options.controller.ts';
import { DisposalOptionsService } from './disposal-options.service.ts';

/** Apart from DictionaryModule, because FeesModule imports that one. */
@Module({
  imports: [AddressesModule, DictionaryModule, FeesModule, PartnersModule, SettingsModule],
  controllers: [DisposalOptionsController],
  providers: [DisposalOptionsService],
  exports: [DisposalOptionsService],
})
export class DisposalOptionsModule {}
