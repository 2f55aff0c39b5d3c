import { getDistrict } from '@holgabun/contracts/addresses/districts';
import { point, type Point } from 'leaflet';
import RBush, { type BBox } from 'rbush';
import type { MapAppearance } from '../../src/screens/addresses/map-messages';
import { type Area, type MapData, projectPoint } from './map-data';

export interface Label {
  text: string;
  /** Pixels at zoom 0. */
  center: Point;
  isMajor: boolean;
}

interface NamedRegion {
  name: string;
  shortName?: string;
  englishName: string;
}

const MIN_DISTRICT_ZOOM = 9;
export const MIN_NEIGHBORHOOD_ZOOM = 11;
// Closer in, the label of the pin names the district.
const MAX_DISTRICT_ZOOM = 12;
const LABEL_HEIGHT = 30;
const LABEL_PADDING = 8;
// A search result puts the pin on its neighbourhood's point, so the name goes below that point.
const PIN_CLEARANCE = 16;

export function getLocalName(
  { name, shortName = name, englishName }: NamedRegion,
  language: MapAppearance['language'],
): string {
  return language === 'ko' ? shortName : englishName;
}

export function getLabelFont({ isMajor }: Label): string {
  return `${isMajor ? '700 15px' : '500 13px'} system-ui, sans-serif`;
}

function calculateBoxArea({ minX, minY, maxX, maxY }: BBox): number {
  return (maxX - minX) * (maxY - minY);
}

/** Labels each district, or each province when zoomed out, at the mean of its neighbourhoods. */
function listRegionLabels(
  areas: Area[],
  zoom: number,
  language: MapAppearance['language'],
): Label[] {
  const pointsByRegion = new Map<NamedRegion, Point[]>();
  for (const { neighborhood } of areas) {
    const district = getDistrict(neighborhood.districtCode);
    const region = zoom < MIN_DISTRICT_ZOOM ? district.province : district;
    pointsByRegion.set(region, [...(pointsByRegion.get(region) ?? []), projectPoint(neighborhood)]);
  }
  return Array.from(pointsByRegion, ([region, points]) => ({
    text: getLocalName(region, language),
    center: points.reduce((sum, addend) => sum.add(addend), point(0, 0)).divideBy(points.length),
    isMajor: true,
  }));
}

/** Most important first: regions, and then neighbourhoods from the largest down. */
function listLabels(data: MapData, zoom: number, language: MapAppearance['language']): Label[] {
  const areas = data.areas
    .all()
    .sort((left, right) => calculateBoxArea(right) - calculateBoxArea(left));
  const neighborhoodLabels = areas.map(({ neighborhood }) => ({
    text: getLocalName(neighborhood, language),
    center: projectPoint(neighborhood).add([0, PIN_CLEARANCE / 2 ** zoom]),
    isMajor: false,
  }));
  return [
    ...(zoom <= MAX_DISTRICT_ZOOM ? listRegionLabels(areas, zoom, language) : []),
    ...(zoom >= MIN_NEIGHBORHOOD_ZOOM ? neighborhoodLabels : []),
  ];
}

/** Chooses labels that do not overlap. All tiles of a zoom share the result, so their edges agree. */
export function layOutLabels(
  context: CanvasRenderingContext2D,
  data: MapData,
  zoom: number,
  language: MapAppearance['language'],
): RBush<Label & BBox> {
  const layout = new RBush<Label & BBox>();
  const scale = 2 ** zoom;
  for (const label of listLabels(data, zoom, language)) {
    context.font = getLabelFont(label);
    const halfWidth = (context.measureText(label.text).width / 2 + LABEL_PADDING) / scale;
    const halfHeight = LABEL_HEIGHT / 2 / scale;
    const { x, y } = label.center;
    const box = {
      minX: x - halfWidth,
      minY: y - halfHeight,
      maxX: x + halfWidth,
      maxY: y + halfHeight,
    };
    if (!layout.collides(box)) {
      layout.insert({ ...label, ...box });
    }
  }
  return layout;
}
