import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listAllOperators } from '../../api/operators';
import { Select } from '../../components/filters/select';

interface OperatorFilterProps {
  operatorId: string | undefined;
  onChange: (operatorId: string) => void;
}

export function OperatorFilter({ operatorId = '', onChange }: OperatorFilterProps): ReactNode {
  const { t } = useTranslation();
  const { data: operators = [] } = useQuery({
    queryKey: ['allOperators'],
    queryFn: () => listAllOperators(),
  });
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
