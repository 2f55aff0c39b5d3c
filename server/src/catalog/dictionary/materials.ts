import type { OperatorEntry, WasteType } from '@holgabun/contracts/catalog/dictionary';

interface Material {
  /** The word that the text of a condition uses. */
  name: string;
  /** The words that a query uses. */
  pattern: RegExp;
  /** An item of this material is none of these. */
  excludedTypes?: WasteType[];
}

const MATERIALS: Material[] = [
  {
    name: '전기',
    pattern: /전기|전동|디지털|충전식/,
    excludedTypes: ['general', 'non_combustible', 'food'],
  },
  { name: '복합', pattern: /복합|첩합/, excludedTypes: ['recyclable'] },
  { name: '코팅', pattern: /코팅/ },
  { name: '나무', pattern: /나무|원목|목재|목제|우드|라탄/, excludedTypes: ['recyclable'] },
  { name: '실리콘', pattern: /실리콘/, excludedTypes: ['recyclable', 'non_combustible'] },
  { name: '고무', pattern: /고무/, excludedTypes: ['recyclable', 'non_combustible'] },
  { name: '도자기', pattern: /도자기|사기|세라믹/, excludedTypes: ['recyclable'] },
  { name: '가죽', pattern: /가죽/ },
  { name: '섬유', pattern: /섬유(?!유연제|탈취제)|패브릭|부직포/ },
  { name: '유리', pattern: /유리/ },
  {
    name: '금속',
    pattern: /금속|스테인리스|스텐|스틸|철제|알루미늄/,
    excludedTypes: ['non_combustible'],
  },
  { name: '플라스틱', pattern: /플라스틱|합성수지/, excludedTypes: ['non_combustible'] },
  { name: '비닐', pattern: /비닐/ },
  { name: '종이', pattern: /종이/, excludedTypes: ['non_combustible'] },
];

/**
 * For `플라스틱 빗`, returns 빗 with the answer of its condition that mentions 플라스틱. Returns
 * undefined when a material rules out the entry's answer and no condition gives another.
 */
export function applyMaterials(
  entry: OperatorEntry,
  description: string,
): OperatorEntry | undefined {
  const materials = MATERIALS.filter(({ pattern }) => pattern.test(description));
  const [condition] = materials.flatMap(({ name }) =>
    entry.conditions.filter(({ text }) => text.includes(name)),
  );
  if (condition) {
    const { wasteType, text, englishText } = condition;
    return { ...entry, wasteType, method: text, englishMethod: englishText };
  }
  const isExcluded = materials.some(({ excludedTypes }) =>
    excludedTypes?.includes(entry.wasteType),
  );
  return isExcluded ? undefined : entry;
}
