'use client';

import {
  type Charity,
  type OperatorSettings,
  updateSettingsRequestSchema,
} from '@holgabun/contracts/common/settings';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getSettings } from '../../api/settings';
import { TextField } from '../../components/form-fields';
import { Notice } from '../../components/notice';
import { QueryBoundary } from '../../components/query-states';
import { Screen } from '../../components/screen';
import { useZodForm } from '../../hooks/use-zod-form';
import { SettingsCard } from './settings-card';

const clothesRateSchema = updateSettingsRequestSchema.pick({ clothesRatePerKg: true });
const charitySettingsSchema = updateSettingsRequestSchema.pick({ charity: true });
const EMPTY_CHARITY: Charity = { name: '', registrationNo: '', address: '', legalBasis: '' };

function SettingsForms({ settings }: { settings: OperatorSettings }): ReactNode {
  const { t } = useTranslation();
  const rateForm = useZodForm(clothesRateSchema, {
    clothesRatePerKg: settings.clothesRatePerKg,
  });
  const charityForm = useZodForm(charitySettingsSchema, {
    charity: settings.charity ?? EMPTY_CHARITY,
  });
  const { control } = charityForm;

  return (
    <div className="grid items-start gap-5 lg:grid-cols-[3fr_2fr]">
      <SettingsCard title={t('settings.charity')} initialSettings={settings} form={charityForm}>
        {!settings.charity && <Notice tone="warning">{t('settings.charityMissing')}</Notice>}
        <TextField control={control} name="charity.name" label={t('settings.charityName')} />
        <TextField
          control={control}
          name="charity.registrationNo"
          label={t('settings.registrationNo')}
          hint={t('settings.registrationNoHint')}
          inputMode="numeric"
        />
        <TextField control={control} name="charity.address" label={t('common.address')} />
        <TextField
          control={control}
          name="charity.legalBasis"
          label={t('settings.legalBasis')}
          hint={t('settings.legalBasisHint')}
        />
      </SettingsCard>
      <SettingsCard title={t('settings.clothes')} initialSettings={settings} form={rateForm}>
        <TextField
          control={rateForm.control}
          name="clothesRatePerKg"
          label={t('settings.clothesRate')}
          hint={t('settings.clothesRateHint')}
          inputMode="numeric"
        />
      </SettingsCard>
    </div>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  // Not cached, because the forms start from the first result.
  const settings = useQuery({ queryKey: ['settings'], queryFn: getSettings, gcTime: 0 });
  return (
    <Screen title={t('navigation.settings')} description={t('settings.description')}>
      <QueryBoundary query={settings}>{(data) => <SettingsForms settings={data} />}</QueryBoundary>
    </Screen>
  );
}
