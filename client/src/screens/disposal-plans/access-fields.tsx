import { MAX_FLOOR, MIN_FLOOR } from '@holgabun/contracts/carry-out/carry-out-rules';
import type { CarryOutAccess } from '@holgabun/contracts/disposal-plans/plans';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox, SelectField } from '../../components/ui';

export const DEFAULT_ACCESS: CarryOutAccess = { floor: 1, hasLift: true };

const FLOORS = Array.from(
  { length: MAX_FLOOR - MIN_FLOOR + 1 },
  (_, index) => MIN_FLOOR + index,
).filter((floor) => floor !== 0);

interface AccessFieldsProps {
  value: CarryOutAccess;
  onChange: (access: CarryOutAccess) => void;
}

/** What a carry-out partner needs besides the plan's own list, address and date. */
export function AccessFields({ value, onChange }: AccessFieldsProps): ReactNode {
  const { t } = useTranslation();
  const options = FLOORS.map((floor) => ({
    value: String(floor),
    label: t(floor < 0 ? 'plans.carryOut.basement' : 'plans.carryOut.aboveGround', {
      floor: Math.abs(floor),
    }),
  }));
  return (
    <>
      <SelectField
        label={t('plans.carryOut.floor')}
        options={options}
        value={String(value.floor)}
        onChange={(floor) => onChange({ ...value, floor: Number(floor) })}
      />
      <Checkbox
        label={t('plans.carryOut.hasLift')}
        value={value.hasLift}
        onChange={(hasLift) => onChange({ ...value, hasLift })}
      />
    </>
  );
}
