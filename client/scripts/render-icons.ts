import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { LIGHT_COLORS } from '@holgabun/contracts/common/design-tokens';
import sharp from 'sharp';
import { LOGO_PATHS, LOGO_VIEW_BOX } from '../src/config/logo-shapes';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets/images');

interface IconDefinition {
  fileName: string;
  sizePx: number;
  /** The logo's share of the image's width. */
  logoScale: number;
  hasBackground: boolean;
}

const ICONS: IconDefinition[] = [
  { fileName: 'icon.png', sizePx: 1024, logoScale: 0.78, hasBackground: true },
  { fileName: 'adaptive-icon-background.png', sizePx: 512, logoScale: 0, hasBackground: true },
  // Android's launchers may mask everything outside a centred circle of 61% of the width.
  { fileName: 'adaptive-icon-foreground.png', sizePx: 512, logoScale: 0.54, hasBackground: false },
  { fileName: 'splash-icon.png', sizePx: 1024, logoScale: 1, hasBackground: false },
  { fileName: 'notification-icon.png', sizePx: 96, logoScale: 1, hasBackground: false },
];

const BACKGROUND = `
  <linearGradient id="background" x2="1" y2="1">
    <stop stop-color="${LIGHT_COLORS['gradient-start']}" />
    <stop offset="1" stop-color="${LIGHT_COLORS['gradient-end']}" />
  </linearGradient>
  <rect width="100%" height="100%" fill="url(#background)" />`;

function createSvg({ sizePx, logoScale, hasBackground }: IconDefinition): string {
  const logoSize = sizePx * logoScale;
  const margin = (sizePx - logoSize) / 2;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}">
      ${hasBackground ? BACKGROUND : ''}
      <svg x="${margin}" y="${margin}" width="${logoSize}" height="${logoSize}"
        viewBox="${LOGO_VIEW_BOX}" fill="${LIGHT_COLORS['on-gradient']}" fill-rule="evenodd">
        ${LOGO_PATHS.map((pathData) => `<path d="${pathData}" />`).join('')}
      </svg>
    </svg>`;
}

async function renderIcons(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const icon of ICONS) {
    // The App Store rejects an icon that has an alpha channel.
    const image = sharp(Buffer.from(createSvg(icon))).flatten(icon.hasBackground);
    await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, icon.fileName));
  }
}

void renderIcons();
