import type { ColorPalette } from '@holgabun/contracts/common/design-tokens';
import { type GeoPoint, geoPointSchema } from '@holgabun/contracts/addresses/geo';
import { z } from 'zod';

export interface MapAppearance {
  colors: ColorPalette;
  language: 'ko' | 'en';
  /** The districts to highlight. */
  districtCodes: string[];
  zoomInLabel: string;
  zoomOutLabel: string;
}

/** What the app sends to the map page. */
export type MapCommand =
  | { type: 'load'; topologyJson: string; point: GeoPoint }
  | { type: 'appearance'; appearance: MapAppearance };

const mapPinSchema = geoPointSchema.extend({
  /** Undefined over the sea. */
  districtCode: z.string().optional(),
});
export type MapPin = z.infer<typeof mapPinSchema>;

/** What the map page sends to the app. */
export const mapEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('pin'), pin: mapPinSchema }),
]);
export type MapEvent = z.infer<typeof mapEventSchema>;
