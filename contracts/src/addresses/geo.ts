import { z } from 'zod';
import { districtCodeSchema, searchQuerySchema } from '../common/fields.ts';
import { pageQuerySchema } from '../common/pagination.ts';

export const geoPointSchema = z.object({ lat: z.number(), lng: z.number() });
export type GeoPoint = z.infer<typeof geoPointSchema>;

export const geoSearchQuerySchema = pageQuerySchema.extend({ q: searchQuerySchema });
export type GeoSearchQuery = z.infer<typeof geoSearchQuerySchema>;

export const geoSearchResultSchema = geoPointSchema.extend({
  /** `typed` repeats the query as an address, for a road that no table lists. */
  kind: z.enum(['building', 'road', 'neighborhood', 'typed']),
  roadAddress: z.string(),
  englishAddress: z.string(),
  buildingName: z.string(),
  districtCode: districtCodeSchema,
  isCapital: z.boolean(),
  /** The point is only near the address, so the app asks the user to place the pin. */
  isApproximate: z.boolean(),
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
