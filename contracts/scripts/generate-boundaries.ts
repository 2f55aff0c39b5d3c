import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { GeometryCollection, Topology } from 'topojson-specification';
import {
  type District,
  findDistrictByName,
  findSuccessorDistricts,
  getDistrict,
  PROVINCES,
} from '../src/addresses/districts.ts';
import type { Neighborhood } from '../src/addresses/geo.ts';

interface SourceProperties {
  CODE: string;
  KOR_NM: string;
  ENG_NM: string | null;
}

type SourceTopology<Layer extends string> = Topology<
  Record<Layer, GeometryCollection<SourceProperties>>
>;

const SOURCE_DIRECTORY = '@tenqube/react-korea-bubble-map/dist/cjs';
const OUTPUT_PATH = path.join(import.meta.dirname, '../data/boundaries.generated.topojson');
// mapshaper is large and only this script needs it, so npx fetches it on demand.
const MAPSHAPER_PACKAGE = 'mapshaper@0.6.102';

// The source predates the changes of 2026-07-01.
const FORMER_PROVINCE_NAMES: Record<string, string> = { '29': '광주광역시', '46': '전라남도' };
const SPLIT_DISTRICTS = [
  {
    formerCode: '28110',
    code: '28155',
    neighborhoodNames: [
      '중산동',
      '운남동',
      '운서동',
      '운북동',
      '을왕동',
      '남북동',
      '덕교동',
      '무의동',
    ],
  },
  {
    formerCode: '28260',
    code: '28290',
    neighborhoodNames: [
      '백석동',
      '시천동',
      '마전동',
      '당하동',
      '원당동',
      '대곡동',
      '금곡동',
      '오류동',
      '왕길동',
      '불로동',
    ],
  },
];

const require = createRequire(import.meta.url);
const districtTopology: SourceTopology<'sigungu'> = require(
  `${SOURCE_DIRECTORY}/sigungu-e2f2e835.js`,
).default;
const topology: SourceTopology<'emd'> = require(`${SOURCE_DIRECTORY}/emd-62b8c9be.js`).default;

const formerDistrictNames = new Map(
  districtTopology.objects.sigungu.geometries.map((geometry) => {
    const { CODE, KOR_NM } = geometry.properties as SourceProperties;
    return [CODE.slice(0, 5), KOR_NM];
  }),
);

function getCurrentDistrict(formerCode: string, neighborhoodName: string): District {
  const splitDistrict = SPLIT_DISTRICTS.find(
    (split) =>
      split.formerCode === formerCode && split.neighborhoodNames.includes(neighborhoodName),
  );
  if (splitDistrict) {
    return getDistrict(splitDistrict.code);
  }
  const provinceCode = formerCode.slice(0, 2);
  const province = PROVINCES.find(({ code }) => code === provinceCode);
  const provinceName = province?.name ?? FORMER_PROVINCE_NAMES[provinceCode] ?? '';
  const districtName = formerDistrictNames.get(formerCode) ?? '';
  const district =
    findDistrictByName(provinceName, districtName) ??
    findSuccessorDistricts(provinceName, districtName)[0];
  if (!district) {
    throw new Error(`no current district for code ${formerCode} (${neighborhoodName})`);
  }
  return district;
}

function convertProperties({ CODE, KOR_NM, ENG_NM }: SourceProperties): Partial<Neighborhood> {
  const formerCode = CODE.slice(0, 5);
  return {
    districtCode: getCurrentDistrict(formerCode, KOR_NM).code,
    wardName: formerDistrictNames.get(formerCode)?.split(' ')[1] ?? '',
    name: KOR_NM,
    // The source spells out each digit: `Jungang-dong 1(il)-ga`.
    englishName: ENG_NM?.replace(/\(\w+\)/g, '') ?? KOR_NM,
  };
}

const geometries = topology.objects.emd.geometries
  .filter((geometry) => geometry.type !== null)
  .map((geometry) => ({
    ...geometry,
    properties: convertProperties(geometry.properties as SourceProperties),
  }));
const input = {
  ...topology,
  objects: { neighborhoods: { type: 'GeometryCollection', geometries } },
};

const inputDirectory = mkdtempSync(path.join(tmpdir(), 'holgabun-boundaries-'));
const inputPath = path.join(inputDirectory, 'input.topojson');
writeFileSync(inputPath, JSON.stringify(input));

const mapshaperCommands = [
  ['-i', inputPath],
  // Many neighbours in the source have separate, slightly different copies of their shared border.
  ['-clean', 'gap-fill-area=0.3km2', 'overlap-rule=min-area'],
  ['-simplify', 'dp', 'interval=25', 'keep-shapes'],
  ['-each', 'lat = +this.innerY.toFixed(4), lng = +this.innerX.toFixed(4)'],
  ['-o', OUTPUT_PATH, 'format=topojson', 'quantization=100000'],
];
execFileSync('npx', ['--yes', MAPSHAPER_PACKAGE, ...mapshaperCommands.flat()], {
  stdio: 'inherit',
});
rmSync(inputDirectory, { recursive: true });
