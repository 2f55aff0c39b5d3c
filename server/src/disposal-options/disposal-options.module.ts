import { Module } from '@nestjs/common';
import { AddressesModule } from '../addresses/addresses.module.ts';
import { CarryOutModule } from '../carry-out/carry-out.module.ts';
import { DictionaryModule } from '../dictionary/dictionary.module.ts';
import { FeesModule } from '../fees/fees.module.ts';
import { SalesModule } from '../sales/sales.module.ts';
import { SettingsModule } from '../settings/settings.module.ts';
import { DisposalOptionsController } from './disposal-options.controller.ts';
import { DisposalOptionsService } from './disposal-options.service.ts';

/** Apart from DictionaryModule, because FeesModule imports that one. */
@Module({
  imports: [
    AddressesModule,
    CarryOutModule,
    DictionaryModule,
    FeesModule,
    SalesModule,
    SettingsModule,
  ],
  controllers: [DisposalOptionsController],
  providers: [DisposalOptionsService],
})
export class DisposalOptionsModule {}
