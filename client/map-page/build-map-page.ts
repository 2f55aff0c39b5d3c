import path from 'node:path';
import { buildSync } from 'esbuild';

export const MAP_PAGE_PATH = path.join(__dirname, '../assets/map-page.generated.html');

function bundleFile(fileName: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'src', fileName)],
    bundle: true,
    minify: true,
    write: false,
    legalComments: 'inline',
    target: ['chrome90', 'safari15'],
    // Leaflet's stylesheet refers to the images of controls that the page does not use.
    loader: { '.png': 'empty' },
  });
  return outputFiles.map((file) => file.text).join('');
}

/** Returns one self-contained page. Its content security policy forbids every network request. */
export function buildMapPage(): string {
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>${bundleFile('page.css')}</style>
</head>
<body>
<div id="map"></div>
<div id="pin" hidden><div id="pin-label" role="status"></div><div id="pin-head"></div></div>
<script>${bundleFile('main.ts')}</script>
</body>
</html>
`;
}
