import { writeFileSync } from 'node:fs';
import { buildMapPage, MAP_PAGE_PATH } from './build-map-page';

writeFileSync(MAP_PAGE_PATH, buildMapPage());
