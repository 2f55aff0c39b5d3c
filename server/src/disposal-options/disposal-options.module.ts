import { Module } from '@nestjs/common';
import { AddressesModule } from '../addresses/addresses.module.ts';
import { DictionaryModule } from '../dictionary/dictionary.module.ts';
import { FeesModule } from '../fees/fees.module.ts';
import { SettingsModule } from '../settings/settings.module.ts';
import { DisposalOptionsController } from './disposal-options.controller.ts';
import { DisposalOptionsService } from './disposal-options.service.ts';

/** Apart from DictionaryModule, because FeesModule imports that one. */
@Module({
  imports: [AddressesModule, DictionaryModule, FeesModule, SettingsModule],
  controllers: [DisposalOptionsController],
  providers: [DisposalOptionsService],
})
export class DisposalOptionsModule {}
