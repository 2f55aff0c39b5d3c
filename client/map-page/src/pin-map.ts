import { getDistrict } from '@holgabun/contracts/addresses/districts';
import type { GeoPoint } from '@holgabun/contracts/addresses/geo';
import { control, type Control, map as createMap, type MapOptions } from 'leaflet';
import type { MapAppearance, MapPin } from '../../src/screens/addresses/map-messages';
import { BoundaryLayer } from './boundary-layer';
import { getLocalName, MIN_NEIGHBORHOOD_ZOOM } from './labels';
import { type Area, findArea, type MapData } from './map-data';

const MAX_INITIAL_ZOOM = 15;
// The neighbourhood spans at most this many pixels at first, so that those around it show too.
const MAX_INITIAL_AREA_SIZE = 240;

const MAP_OPTIONS: MapOptions = {
  minZoom: 7,
  maxZoom: 17,
  maxBounds: [
    [31, 122],
    [41, 134],
  ],
  attributionControl: false,
  zoomControl: false,
  fadeAnimation: false,
  // Zooming about the centre leaves the pin on its point.
  touchZoom: 'center',
  scrollWheelZoom: 'center',
  doubleClickZoom: false,
};

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`the page has no element with id ${id}`);
  }
  return element;
}

function calculateInitialZoom(area: Area | undefined): number {
  if (!area) {
    return MIN_NEIGHBORHOOD_ZOOM;
  }
  const areaSize = Math.max(area.maxX - area.minX, area.maxY - area.minY);
  const zoom = Math.floor(Math.log2(MAX_INITIAL_AREA_SIZE / areaSize));
  return Math.min(Math.max(zoom, MIN_NEIGHBORHOOD_ZOOM), MAX_INITIAL_ZOOM);
}

/** A map that is dragged or tapped to bring a point under a fixed pin. */
export class PinMap {
  private readonly map = createMap('map', MAP_OPTIONS);
  private language: MapAppearance['language'] = 'ko';
  private layer?: BoundaryLayer;
  private zoomControl?: Control;

  constructor(
    private readonly data: MapData,
    point: GeoPoint,
    onChange: (pin: MapPin) => void,
  ) {
    const pinElement = getElement('pin');
    this.map.on('click', (event) => this.map.panTo(event.latlng));
    this.map.on('dragstart', () => pinElement.classList.add('is-moving'));
    this.map.on('move', () => this.updatePinLabel());
    this.map.on('moveend', () => {
      pinElement.classList.remove('is-moving');
      onChange(this.getPin());
    });
    this.map.setView(point, calculateInitialZoom(findArea(data, point)));
    control.scale({ imperial: false }).addTo(this.map);
    pinElement.hidden = false;
  }

  setAppearance(appearance: MapAppearance): void {
    this.language = appearance.language;
    document.documentElement.lang = appearance.language;
    for (const [token, color] of Object.entries(appearance.colors)) {
      document.documentElement.style.setProperty(`--color-${token}`, color);
    }
    this.layer?.remove();
    this.layer = new BoundaryLayer(this.data, appearance).addTo(this.map);
    this.zoomControl?.remove();
    this.zoomControl = control
      .zoom({
        position: 'bottomright',
        zoomInTitle: appearance.zoomInLabel,
        zoomOutTitle: appearance.zoomOutLabel,
      })
      .addTo(this.map);
    this.updatePinLabel();
  }

  private getPin(): MapPin {
    const center = this.map.getCenter();
    return {
      lat: Number(center.lat.toFixed(6)),
      lng: Number(center.lng.toFixed(6)),
      districtCode: findArea(this.data, center)?.neighborhood.districtCode,
    };
  }

  private updatePinLabel(): void {
    const neighborhood = findArea(this.data, this.map.getCenter())?.neighborhood;
    const regions = neighborhood ? [getDistrict(neighborhood.districtCode), neighborhood] : [];
    const names = regions.map((region) => getLocalName(region, this.language));
    const text = this.language === 'ko' ? names.join(' ') : names.reverse().join(', ');
    const labelElement = getElement('pin-label');
    // A screen reader announces every write to the label.
    if (labelElement.textContent !== text) {
      labelElement.textContent = text;
    }
  }
}
