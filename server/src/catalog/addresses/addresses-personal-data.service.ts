import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import type { PersonalDataProvider } from '../../platform/personal-data-provider.ts';
import { AddressEntity } from './address.entity.ts';

@Injectable()
export class AddressesPersonalDataService implements PersonalDataProvider {
  async purgeRecords(manager: EntityManager, userId: string): Promise<void> {
    await manager.delete(AddressEntity, { userId });
  }

  async exportRecords(manager: EntityManager, userId: string): Promise<Record<string, unknown>> {
    return { addresses: await manager.findBy(AddressEntity, { userId }) };
  }
}
