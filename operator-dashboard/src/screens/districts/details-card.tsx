import {
  type DistrictDetails,
  districtDetailsSchema,
  type DistrictProfile,
} from '@holgabun/contracts/districts/profiles';
import { PencilIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { updateDistrict } from '../../api/districts';
import { Card } from '../../components/card';
import { Detail, DetailList } from '../../components/details';
import { DialogButton } from '../../components/dialogs/dialog-button';
import { FormDialog } from '../../components/dialogs/form-dialog';
import { TextAreaField, TextField } from '../../components/form-fields';
import { useInitialValue } from '../../hooks/use-initial-value';
import { useZodForm } from '../../hooks/use-zod-form';
import { SaleBadge } from './sale-badge';

const TEXT_FIELDS = [
  'departmentName',
  'departmentPhone',
  'websiteUrl',
  'putOutHours',
  'notice',
] as const;

function DetailsDialog({
  profile,
  onClose,
}: {
  profile: DistrictProfile;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const expectedFields = useInitialValue(profile);
  const form = useZodForm(districtDetailsSchema, districtDetailsSchema.parse(profile));
  const { control } = form;
  const { dirtyFields } = form.formState;
  const texts = {
    label: t('common.save'),
    title: t('districts.details.title'),
    description: t('districts.details.description'),
    success: t('districts.details.saved'),
  };

  /** Sends only the changed fields, so that it does not undo another operator's edit. */
  function saveChanges(details: DistrictDetails): Promise<DistrictProfile> {
    const changedEntries = Object.entries(details).filter(([field]) => field in dirtyFields);
    return updateDistrict(profile.districtCode, {
      ...Object.fromEntries(changedEntries),
      expectedFields,
    });
  }

  return (
    <FormDialog texts={texts} width="medium" form={form} onSubmit={saveChanges} onClose={onClose}>
      <div className="grid gap-4 sm:grid-cols-2">
        <TextField
          control={control}
          name="departmentName"
          label={t('districts.fields.departmentName')}
        />
        <TextField
          control={control}
          name="departmentPhone"
          type="tel"
          label={t('districts.fields.departmentPhone')}
          hint={t('districts.details.phoneHint')}
        />
        <TextField
          control={control}
          name="websiteUrl"
          inputMode="url"
          label={t('districts.fields.websiteUrl')}
        />
        <TextField
          control={control}
          name="putOutHours"
          label={t('districts.fields.putOutHours')}
          hint={t('districts.details.hoursHint')}
        />
      </div>
      <TextAreaField control={control} name="notice" label={t('districts.fields.notice')} />
      <label className="flex items-center gap-2 font-semibold">
        <input type="checkbox" className="checkbox" {...form.register('isStickerSaleOpen')} />
        {t('districts.details.isStickerSaleOpen')}
      </label>
    </FormDialog>
  );
}

export function DetailsCard({ profile }: { profile: DistrictProfile }): ReactNode {
  const { t } = useTranslation();
  const localOfficeLines = profile.localOffices.map(
    (office) => `${office.departmentName} ${office.departmentPhone}`,
  );
  return (
    <Card
      title={t('districts.details.title')}
      toolbar={
        <DialogButton label={t('districts.details.edit')} icon={PencilIcon}>
          {(closeDialog) => <DetailsDialog profile={profile} onClose={closeDialog} />}
        </DialogButton>
      }
    >
      <div className="break-words p-5">
        <DetailList>
          <Detail label={t('districts.sale.label')}>
            <SaleBadge isOpen={profile.isStickerSaleOpen} />
          </Detail>
          {TEXT_FIELDS.map((field) => (
            <Detail key={field} label={t(`districts.fields.${field}`)}>
              {profile[field] || <span className="text-muted">{t('districts.notSet')}</span>}
            </Detail>
          ))}
          <Detail label={t('districts.fields.localOffices')}>{localOfficeLines.join('\n')}</Detail>
        </DetailList>
      </div>
    </Card>
  );
}
