import type {
  Address,
  CreateAddressRequest,
  UpdateAddressRequest,
} from '@holgabun/contracts/addresses/addresses';
import type { GeoSearchResult, Neighborhood } from '@holgabun/contracts/addresses/geo';
import type { Page } from '@holgabun/contracts/common/pagination';
import { deleteJson, getJson, patchJson, postJson } from './client';

export const addressKeys = {
  root: 'addresses',
  list: ['addresses'],
  mapAssets: ['map-assets'],
  getSearchKey: (query: string) => ['address-search', query],
  getNeighborhoodsKey: (districtCodes: string[]) => ['neighborhoods', ...districtCodes],
};

export async function listAddresses(): Promise<Address[]> {
  const page = await getJson<Page<Address>>('/addresses');
  return page.items;
}

export function createAddress(request: CreateAddressRequest): Promise<Address> {
  return postJson('/addresses', request);
}

export function updateAddress(id: string, request: UpdateAddressRequest): Promise<Address> {
  return patchJson(`/addresses/${id}`, request);
}

export function deleteAddress(id: string): Promise<Address> {
  return deleteJson(`/addresses/${id}`);
}

export async function searchAddresses(query: string): Promise<GeoSearchResult[]> {
  const page = await getJson<Page<GeoSearchResult>>('/geo/search', { q: query });
  return page.items;
}

export async function listNeighborhoods(districtCode: string): Promise<Neighborhood[]> {
  const page = await getJson<Page<Neighborhood>>('/geo/neighborhoods', { districtCode });
  return page.items;
}
