import { isWeightFarFromEstimate } from '@holgabun/contracts/clothes/clothes-rules';
import { parseGrams, toKilograms } from '@holgabun/contracts/common/weight';
import { formatWeight } from '../../localization/formatters';
import { i18n } from '../../localization/i18n';

/** The question that precedes recording a valid `actualKg`. */
export function buildWeightQuestion(
  actualKg: number | string,
  estKg: number,
): { title: string; message: string } {
  const actualGrams = parseGrams(actualKg);
  return {
    title: i18n.t('clothes.weighing.question', { weight: formatWeight(toKilograms(actualGrams)) }),
    message: isWeightFarFromEstimate(actualGrams, parseGrams(estKg))
      ? i18n.t('clothes.weighing.farFromEstimate', { weight: formatWeight(estKg) })
      : i18n.t('clothes.weighing.message'),
  };
}
