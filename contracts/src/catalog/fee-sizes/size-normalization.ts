import { applyReplacements, type Replacement } from '../../search/normalization.ts';
import { COMPARATOR, DIMENSION, UNIT } from './size-terms.ts';

/** NFKC would turn these characters into digits or letters. */
const SYMBOL_REPLACEMENTS: Replacement[] = [
  [/㎠|cm²/gi, '제곱센티미터'],
  [/㎡|m²|m2(?![\d.인개단쪽])/gi, '제곱미터'],
  [/㎥|m³|m3(?![\d.인개단쪽])/gi, '세제곱미터'],
  [/[″”]/g, '"'],
  [/[ㆍ‧․]/g, '·'],
];

const TEXT_REPLACEMENTS: Replacement[] = [
  [/[∼〜–]/g, '~'],
  [/\[/g, '('],
  [/]/g, ')'],
  // The national file has a plus sign for each comma of some districts.
  [/(\d)[,+](?=\d00(?!\d))/g, '$1'],
  [/(\d)·(?=\dm)/g, '$1.'],
  [/1\/2쪽/g, '반쪽'],
  [/(\d)\s+(?=\d)/g, '$1/'],
  [/\s/g, ''],
  [/(\d)\.(?!\d)/g, '$1'],
  // ㎡당 is 1㎡당.
  [/(?<=^|[(,/+])(?=(?:세?제곱미터|미터|m|kg|킬로그램|톤|평|인|단)당)/g, '1'],
  // 1m20cm
  [/(\d)m(\d\d)(?:cm|(?=[이미초]))/g, '$1$2cm'],
  // Misspellings of 이상.
  [new RegExp(`(\\d${UNIT}용?)(?:상|이사)$`), '$1이상'],
  // 66㎡(20평)이상 repeats its amount in a traditional unit.
  [/([lm터][형용]?)\([\d.]+(?:평형?|자|드럼|박스)\)형?/g, '$1'],
  [new RegExp(`(${COMPARATOR})\\([\\d.]+평형?\\)`, 'g'), '$1'],
  [/\(\d+자\)(?=[\d.~]+m)/g, ''],
  // In 13000cal/h(66㎡)미만 and 50cm또는길이1m미만, one comparator applies to two amounts.
  [new RegExp(`(\\d${UNIT})(\\([\\d.]+${UNIT})\\)(${COMPARATOR})`, 'g'), '$1$3$2$3)'],
  [new RegExp(`(\\d${UNIT})(또는${DIMENSION}?[\\d.]+${UNIT})(${COMPARATOR})`, 'g'), '$1$3$2$3'],
  // 100cm(길이)초과 and 소형(50cm)미만 separate the comparator from its amount.
  [new RegExp(`(\\d${UNIT}[형용]?)(\\([^()]*\\))(${COMPARATOR}|당)`, 'g'), '$1$3$2'],
  [new RegExp(`(\\d${UNIT})\\)(${COMPARATOR})`, 'g'), '$1$2)'],
  // 지름(50cm미만) and 120cm이상(너비기준) separate the dimension from its amount.
  [new RegExp(`(?<!\\d)(${DIMENSION})\\((?=\\d)`, 'g'), '($1'],
  [new RegExp(`^(\\d[^()/]*)\\((${DIMENSION})(?:기준)?\\)`), '$2$1'],
  [new RegExp(`(${DIMENSION})기준(?=\\d)`, 'g'), '$1'],
  // 가로100cm높이60cm이하 is a product without its sign.
  [new RegExp(`(${DIMENSION})([\\d.]+${UNIT})[,+~-]?(?!\\1)(?=${DIMENSION}\\d)`, 'g'), '$1$2*'],
];

/** Rewrites the spelling variants of districts into one form without spaces. */
export function normalizeSizeLabel(sizeLabel: string): string {
  const text = applyReplacements(sizeLabel, SYMBOL_REPLACEMENTS).normalize('NFKC').toLowerCase();
  return applyReplacements(text, TEXT_REPLACEMENTS);
}
