import {
  type AddressSnapshot,
  addressSnapshotSchema,
} from '@holgabun/contracts/addresses/address-snapshot';
import {
  type Address,
  type CreateAddressRequest,
  MAX_ADDRESS_COUNT,
  type UpdateAddressRequest,
} from '@holgabun/contracts/addresses/addresses';
import { isAddressComplete } from '@holgabun/contracts/addresses/street-address';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { acquireAdvisoryLock, lockRecord } from '../../platform/database/locks.ts';
import { findNewestFirstPage, mapPage } from '../../platform/database/pagination.ts';
import { locateAddress } from '../geo/locate-address.ts';
import { ApiError, FieldRuleError, NotFoundError } from '../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../platform/http/idempotency.ts';
import { AddressEntity } from './address.entity.ts';

function toAddress(address: AddressEntity): Address {
  return { ...address, createdAt: address.createdAt.toISOString() };
}

@Injectable()
export class AddressesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  createAddress(userId: string, id: string, request: CreateAddressRequest): Promise<Address> {
    return createIdempotentRecord(
      () => this.insertAddress(userId, id, request),
      () => this.findAddress(userId, id),
    );
  }

  async listAddresses(userId: string, query: PageQuery): Promise<Page<Address>> {
    const queryBuilder = this.dataSource
      .createQueryBuilder(AddressEntity, 'address')
      .where({ userId });
    return mapPage(await findNewestFirstPage(queryBuilder, query), toAddress);
  }

  /** Newest first. */
  async listAllAddresses(manager: EntityManager, userId: string): Promise<Address[]> {
    const addresses = await manager.find(AddressEntity, {
      where: { userId },
      order: { createdAt: 'DESC' },
    });
    return addresses.map(toAddress);
  }

  updateAddress(userId: string, id: string, request: UpdateAddressRequest): Promise<Address> {
    return this.dataSource.transaction(async (manager) => {
      const storedAddress = await lockRecord(manager, AddressEntity, { id, userId }, 'address');
      const address = { ...storedAddress, ...request };
      const area = locateAddress(address);
      await manager.update(AddressEntity, id, { ...request, ...area });
      return toAddress({ ...address, ...area });
    });
  }

  deleteAddress(userId: string, id: string): Promise<Address> {
    return this.dataSource.transaction(async (manager) => {
      const address = await lockRecord(manager, AddressEntity, { id, userId }, 'address');
      await manager.delete(AddressEntity, id);
      return toAddress(address);
    });
  }

  /** For browsing, where a neighbourhood alone is enough. */
  async getAddress(manager: EntityManager, userId: string, id: string): Promise<Address> {
    const address = await manager.findOneBy(AddressEntity, { id, userId });
    if (!address) {
      throw new NotFoundError('address', id);
    }
    return toAddress(address);
  }

  /** For a record that somebody must visit. Throws `ADDRESS_INCOMPLETE` for an address without a number. */
  async getAddressSnapshot(
    manager: EntityManager,
    userId: string,
    addressId: string,
  ): Promise<AddressSnapshot> {
    const address = await this.getAddress(manager, userId, addressId);
    if (!isAddressComplete(address.roadAddress)) {
      const message = `roadAddress of address ${addressId} must have a building number or a lot number`;
      throw new FieldRuleError('addressId', 'ADDRESS_INCOMPLETE', message);
    }
    // The schema omits the fields of the address book, such as the label.
    return addressSnapshotSchema.parse(address);
  }

  private async insertAddress(
    userId: string,
    id: string,
    request: CreateAddressRequest,
  ): Promise<Address> {
    const address: AddressEntity = {
      ...request,
      ...locateAddress(request),
      id,
      userId,
      unitDetail: request.unitDetail ?? '',
      createdAt: this.clock.now(),
    };
    await this.dataSource.transaction(async (manager) => {
      // Serializes one user's inserts, so that concurrent requests cannot pass the count together.
      await acquireAdvisoryLock(manager, `addresses ${userId}`);
      if ((await manager.countBy(AddressEntity, { userId })) >= MAX_ADDRESS_COUNT) {
        throw new ApiError(
          'ADDRESS_LIMIT_REACHED',
          `a user can have at most ${MAX_ADDRESS_COUNT} addresses`,
          { params: { limit: MAX_ADDRESS_COUNT } },
        );
      }
      await manager.insert(AddressEntity, address);
    });
    return toAddress(address);
  }

  private async findAddress(userId: string, id: string): Promise<Address | null> {
    const address = await this.dataSource.manager.findOneBy(AddressEntity, { id, userId });
    return address && toAddress(address);
  }
}
