import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listOperators } from '../../api/operators';
import { Select } from '../../components/filters/select';
import { usePagedQuery } from '../../hooks/use-paged-query';

interface OperatorFilterProps {
  operatorId: string | undefined;
  onChange: (operatorId: string) => void;
}

export function OperatorFilter({ operatorId = '', onChange }: OperatorFilterProps): ReactNode {
  const { t } = useTranslation();
  const { data: operators = [] } = usePagedQuery('operators', listOperators, {});
  const options = [
    { value: '', label: t('auditLog.allOperators') },
    ...operators.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Select
      label={t('common.actors.operator')}
      value={operatorId}
      options={options}
      onChange={onChange}
    />
  );
}
