import { DISTRICTS } from '@holgabun/contracts/addresses/districts';
import type { Operator } from '@holgabun/contracts/identity/operators';
import { isDistrictRole, OPERATOR_ROLES } from '@holgabun/contracts/identity/permissions';
import { XIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { type Control, useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { FieldLayout, SelectField } from '../../components/form-fields';
import { NativeSelect } from '../../components/native-select';
import { useFormatters } from '../../hooks/use-formatters';

type RoleValues = Pick<Operator, 'role' | 'districtCodes'>;

function DistrictsField({ control }: { control: Control<RoleValues> }): ReactNode {
  const { t } = useTranslation();
  const { formatRegion } = useFormatters();
  const { field, fieldState } = useController({ control, name: 'districtCodes' });
  const selectedCodes = field.value;
  const otherDistricts = DISTRICTS.filter(({ code }) => !selectedCodes.includes(code));

  return (
    <FieldLayout label={t('accounts.districts')} errorMessage={fieldState.error?.message}>
      {(attributes) => (
        <>
          <NativeSelect
            {...attributes}
            value=""
            onChange={(event) => field.onChange([...selectedCodes, event.target.value])}
          >
            <option value="">{t('accounts.addDistrict')}</option>
            {otherDistricts.map(({ code }) => (
              <option key={code} value={code}>
                {formatRegion(code)}
              </option>
            ))}
          </NativeSelect>
          <div className="flex flex-wrap gap-2 empty:hidden">
            {selectedCodes.map((code) => (
              <Button
                key={code}
                icon={XIcon}
                aria-label={t('accounts.removeDistrict', { district: formatRegion(code) })}
                onClick={() => field.onChange(selectedCodes.filter((other) => other !== code))}
              >
                {formatRegion(code)}
              </Button>
            ))}
          </div>
        </>
      )}
    </FieldLayout>
  );
}

/** The `role` and `districtCodes` fields of the surrounding `FormProvider`. */
export function RoleFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<RoleValues>();
  const role = useWatch({ control, name: 'role' });
  return (
    <>
      <SelectField
        control={control}
        name="role"
        label={t('accounts.role')}
        hint={t(`accounts.roleHints.${role}`)}
        options={OPERATOR_ROLES.map((value) => ({ value, label: t(`accounts.roles.${value}`) }))}
      />
      {isDistrictRole(role) && <DistrictsField control={control} />}
    </>
  );
}
