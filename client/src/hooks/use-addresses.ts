import type { Address } from '@holgabun/contracts/addresses/addresses';
import type { GeoSearchResult, Neighborhood } from '@holgabun/contracts/addresses/geo';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { addressKeys, listAddresses, listNeighborhoods, searchAddresses } from '../api/addresses';
import { TRANSIENT_QUERY_OPTIONS } from '../api/query-cache';
import { useSearchQuery } from './use-search-query';

/** Newest first. */
export function useAddresses(): UseQueryResult<Address[]> {
  return useQuery({ queryKey: addressKeys.list, queryFn: listAddresses });
}

export function useAddress(addressId: string | undefined): Address | undefined {
  return useAddresses().data?.find((address) => address.id === addressId);
}

export function useAddressSearch(text: string): UseQueryResult<GeoSearchResult[]> {
  const query = useSearchQuery(text);
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: addressKeys.getSearchKey(query),
    queryFn: () => searchAddresses(query),
    enabled: query !== '',
    placeholderData: keepPreviousData,
  });
}

/** The neighbourhoods of all the districts, in the order of their names. */
export function useNeighborhoods(districtCodes: string[]): UseQueryResult<Neighborhood[]> {
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: addressKeys.getNeighborhoodsKey(districtCodes),
    queryFn: async () => {
      const lists = await Promise.all(districtCodes.map(listNeighborhoods));
      return lists.flat().sort((left, right) => left.name.localeCompare(right.name));
    },
  });
}
