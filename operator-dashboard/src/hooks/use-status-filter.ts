import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { ChoiceProps } from '../utils/choices';
import { useUrlParam } from './use-url-param';

const ALL_STATUSES = 'all';

interface StatusFilter<Status> {
  /** Undefined when the list shows every status. */
  status: Status | undefined;
  controlProps: ChoiceProps;
}

/** The `status` parameter of a list. A work queue opens on `defaultStatus`. */
export function useStatusFilter<Status extends string>(
  statuses: readonly Status[],
  getLabel: (status: Status) => string,
  defaultStatus?: NoInfer<Status>,
): StatusFilter<Status> {
  const { t } = useTranslation();
  const [value, setValue] = useUrlParam('status', z.string());
  const status =
    value === ALL_STATUSES
      ? undefined
      : (statuses.find((candidate) => candidate === value) ?? defaultStatus);
  const options = [
    { value: ALL_STATUSES, label: t('common.all') },
    ...statuses.map((option) => ({ value: option, label: getLabel(option) })),
  ];
  return {
    status,
    controlProps: {
      label: t('common.status'),
      value: status ?? ALL_STATUSES,
      options,
      onChange: setValue,
    },
  };
}
