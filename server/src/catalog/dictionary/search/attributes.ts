import type { OperatorEntry, WasteType } from '@holgabun/contracts/catalog/dictionary';

/** A state or a material that can change an item's answer. */
interface Attribute {
  /** The words that the text of a condition uses. */
  conditionPattern: RegExp;
  /** The words that a query uses. */
  queryPattern: RegExp;
  /** An item with this attribute is none of these. */
  excludedTypes?: WasteType[];
}

const STATES: Attribute[] = [
  {
    conditionPattern: /깨졌|깨진/,
    queryPattern: /깨어?[진짐]|깨졌\S*|깨뜨린|금이? ?간|파손된?|\b(?:broken|cracked|shattered)\b/,
  },
  {
    conditionPattern: /이물질|얼룩|오염/,
    queryPattern:
      /\S* ?(?:묻은|묻음|묻었\S*)|기름(?:진| ?밴)|오염된?|더러운|얼룩진|곰팡이 ?[핀난]|\b(?:greasy|oily|dirty|soiled|stained|mou?ldy)\b/,
  },
  {
    conditionPattern: /젖었|찢어졌/,
    queryPattern: /젖은|찢어진|해진|구멍 ?난|\b(?:wet|torn|ripped)\b/,
  },
  { conditionPattern: /부서졌/, queryPattern: /부서진|분해[한된]|\b(?:stripped|dismantled)\b/ },
];

const MATERIALS: Attribute[] = [
  {
    conditionPattern: /전기/,
    queryPattern: /전기|전동|디지털|충전식|\belectric\b/,
    excludedTypes: ['general', 'non_combustible', 'food'],
  },
  { conditionPattern: /복합/, queryPattern: /복합|첩합/, excludedTypes: ['recyclable'] },
  { conditionPattern: /코팅/, queryPattern: /코팅|\bcoated\b/ },
  {
    conditionPattern: /나무/,
    queryPattern: /나무|원목|목재|목제|우드|라탄|\bwood/,
    excludedTypes: ['recyclable'],
  },
  {
    conditionPattern: /실리콘/,
    queryPattern: /실리콘|\bsilicone\b/,
    excludedTypes: ['recyclable', 'non_combustible'],
  },
  {
    conditionPattern: /고무/,
    queryPattern: /고무|\brubber\b/,
    excludedTypes: ['recyclable', 'non_combustible'],
  },
  {
    conditionPattern: /도자기/,
    queryPattern: /도자기|사기|세라믹|\bceramic\b/,
    excludedTypes: ['recyclable'],
  },
  { conditionPattern: /가죽/, queryPattern: /가죽|\bleather\b/ },
  { conditionPattern: /섬유/, queryPattern: /섬유(?! ?유연제| ?탈취제)|패브릭|부직포/ },
  { conditionPattern: /유리/, queryPattern: /유리|\bglass\b/ },
  {
    conditionPattern: /금속/,
    queryPattern: /금속|스테인리스|스텐|스틸|철제|알루미늄|\b(?:metal|steel)\b/,
    excludedTypes: ['non_combustible'],
  },
  {
    conditionPattern: /플라스틱/,
    queryPattern: /플라스틱|합성수지|\bplastic\b/,
    excludedTypes: ['non_combustible'],
  },
  { conditionPattern: /비닐/, queryPattern: /비닐/ },
  { conditionPattern: /종이/, queryPattern: /종이|\bpaper\b/, excludedTypes: ['non_combustible'] },
];

/** `소주병 깨진 거` gives `소주병`. */
export function removeStateWords(query: string): string {
  const text = STATES.reduce((rest, { queryPattern }) => rest.replace(queryPattern, ' '), query);
  return text.replace(/ [거것]$/, '');
}

/**
 * For `플라스틱 빗`, returns 빗 with the answer of its condition that mentions 플라스틱. A state
 * outranks a material. Returns undefined when a material rules out the entry's answer and no
 * condition gives another.
 */
export function applyAttributes(
  entry: OperatorEntry,
  description: string,
): OperatorEntry | undefined {
  const attributes = [...STATES, ...MATERIALS].filter(({ queryPattern }) =>
    queryPattern.test(description),
  );
  const [condition] = attributes.flatMap(({ conditionPattern }) =>
    entry.conditions.filter(({ text }) => conditionPattern.test(text)),
  );
  if (condition) {
    const { wasteType, text, englishText } = condition;
    return { ...entry, wasteType, method: text, englishMethod: englishText };
  }
  const isExcluded = attributes.some(({ excludedTypes }) =>
    excludedTypes?.includes(entry.wasteType),
  );
  return isExcluded ? undefined : entry;
}
