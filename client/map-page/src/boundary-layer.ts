import { type Coords, GridLayer, type Point } from 'leaflet';
import type { BBox, default as RBush } from 'rbush';
import type { MapAppearance } from '../../src/screens/addresses/map-messages';
import { getLabelFont, type Label, layOutLabels, MIN_NEIGHBORHOOD_ZOOM } from './labels';
import type { MapData, Shape } from './map-data';

const TILE_SIZE = 256;
// A shape just outside a tile can reach into it with its stroke.
const TILE_MARGIN = 4;
const SHADE_OPACITY_STEP = 0.035;

interface Tile {
  context: CanvasRenderingContext2D;
  zoom: number;
  /** Pixels at zoom 0. */
  box: BBox;
  toTilePoint: (point: Point) => Point;
}

function describeTile(context: CanvasRenderingContext2D, coords: Coords): Tile {
  const scale = 2 ** coords.z;
  const origin = coords.multiplyBy(TILE_SIZE);
  const { x: minX, y: minY } = origin.subtract([TILE_MARGIN, TILE_MARGIN]).divideBy(scale);
  const size = (TILE_SIZE + 2 * TILE_MARGIN) / scale;
  return {
    context,
    zoom: coords.z,
    box: { minX, minY, maxX: minX + size, maxY: minY + size },
    toTilePoint: (point) => point.multiplyBy(scale).subtract(origin),
  };
}

function traceShape({ context, toTilePoint }: Tile, { lines }: Shape): void {
  context.beginPath();
  for (const line of lines) {
    line
      .map(toTilePoint)
      .forEach(({ x, y }, index) => (index === 0 ? context.moveTo(x, y) : context.lineTo(x, y)));
  }
}

/** Draws each tile from the bundled boundaries and names. */
export class BoundaryLayer extends GridLayer {
  private readonly labelsByZoom = new Map<number, RBush<Label & BBox>>();

  constructor(
    private readonly data: MapData,
    private readonly appearance: MapAppearance,
  ) {
    super({ tileSize: TILE_SIZE, updateWhenIdle: false });
  }

  protected override createTile(coords: Coords): HTMLElement {
    const pixelRatio = Math.ceil(window.devicePixelRatio);
    const canvas = document.createElement('canvas');
    canvas.width = TILE_SIZE * pixelRatio;
    canvas.height = TILE_SIZE * pixelRatio;
    const context = canvas.getContext('2d');
    if (context) {
      context.scale(pixelRatio, pixelRatio);
      context.lineJoin = 'round';
      const tile = describeTile(context, coords);
      this.drawAreas(tile);
      this.drawDistrictBorders(tile);
      this.drawLabels(tile);
    }
    return canvas;
  }

  private drawAreas(tile: Tile): void {
    const { context } = tile;
    const { colors, districtCodes } = this.appearance;
    const isDetailed = tile.zoom >= MIN_NEIGHBORHOOD_ZOOM;
    for (const area of this.data.areas.search(tile.box)) {
      const isHighlighted = districtCodes.includes(area.neighborhood.districtCode);
      const accentColor = isHighlighted ? colors.primary : colors['border-strong'];
      traceShape(tile, area);
      context.fillStyle = isHighlighted ? colors['primary-tint'] : colors.surface;
      context.fill();
      context.globalAlpha = isDetailed ? area.shadeIndex * SHADE_OPACITY_STEP : 0;
      context.fillStyle = accentColor;
      context.fill();
      context.globalAlpha = isDetailed ? 0.45 : 0.1;
      context.strokeStyle = accentColor;
      context.stroke();
      context.globalAlpha = 1;
    }
  }

  private drawDistrictBorders(tile: Tile): void {
    tile.context.strokeStyle = this.appearance.colors['border-strong'];
    tile.context.lineWidth = tile.zoom >= MIN_NEIGHBORHOOD_ZOOM ? 2 : 1;
    for (const border of this.data.districtBorders.search(tile.box)) {
      traceShape(tile, border);
      tile.context.stroke();
    }
  }

  private drawLabels({ context, zoom, box, toTilePoint }: Tile): void {
    const { colors, language } = this.appearance;
    const labels = this.labelsByZoom.get(zoom) ?? layOutLabels(context, this.data, zoom, language);
    this.labelsByZoom.set(zoom, labels);

    context.textAlign = 'center';
    context.textBaseline = 'middle';
    context.strokeStyle = colors.surface;
    context.lineWidth = 3;
    for (const label of labels.search(box)) {
      const { x, y } = toTilePoint(label.center);
      context.font = getLabelFont(label);
      context.fillStyle = label.isMajor ? colors.foreground : colors.neutral;
      context.strokeText(label.text, x, y);
      context.fillText(label.text, x, y);
    }
  }
}
