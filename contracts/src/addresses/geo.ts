import { z } from 'zod';
import { districtCodeSchema, searchQuerySchema } from '../common/fields.ts';
import { pageQuerySchema } from '../common/pagination.ts';
import { knownDistrictCodeSchema } from './districts.ts';

export const geoPointSchema = z.object({ lat: z.number(), lng: z.number() });
export type GeoPoint = z.infer<typeof geoPointSchema>;

export const geoSearchQuerySchema = pageQuerySchema.extend({ q: searchQuerySchema });
export type GeoSearchQuery = z.infer<typeof geoSearchQuerySchema>;

export const neighborhoodQuerySchema = z.object({ districtCode: knownDistrictCodeSchema });
export type NeighborhoodQuery = z.infer<typeof neighborhoodQuerySchema>;

export const geoSearchResultSchema = geoPointSchema.extend({
  /**
   * `typed` repeats the query as an address that no table lists. `similar` has another name than
   * the query, so it may be another place.
   */
  kind: z.enum(['building', 'road', 'neighborhood', 'typed', 'similar']),
  roadAddress: z.string(),
  englishAddress: z.string(),
  buildingName: z.string(),
  districtCode: districtCodeSchema,
  isCapital: z.boolean(),
  /** The building and unit that the query has after its address. */
  unitDetail: z.string(),
  /** The point is only near the address. */
  isApproximate: z.boolean(),
  /** The point may be in another neighbourhood than the address, so the app asks for it. */
  needsNeighborhood: z.boolean(),
  /** The abolished district that the query names, if the address may be in either successor. */
  splitDistrictName: z.string().nullable(),
});
export type GeoSearchResult = z.infer<typeof geoSearchResultSchema>;

/** The properties of each 읍면동 in `boundaries.generated.topojson`. The point lies inside it. */
export const neighborhoodSchema = geoPointSchema.extend({
  districtCode: districtCodeSchema,
  /** The ward (일반구), or an empty string outside the cities that have wards. */
  wardName: z.string(),
  name: z.string(),
  englishName: z.string(),
});
export type Neighborhood = z.infer<typeof neighborhoodSchema>;
