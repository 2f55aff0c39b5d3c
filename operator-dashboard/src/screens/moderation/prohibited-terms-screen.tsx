'use client';

import {
  createProhibitedTermRequestSchema,
  type ProhibitedTerm,
} from '@holgabun/contracts/share/prohibited-terms';
import { PlusIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createProhibitedTerm,
  deleteProhibitedTerm,
  listProhibitedTerms,
} from '../../api/moderation';
import { Card } from '../../components/card';
import { ConfirmButton } from '../../components/dialogs/confirm-button';
import { DialogButton } from '../../components/dialogs/dialog-button';
import { FormDialog } from '../../components/dialogs/form-dialog';
import { TextField } from '../../components/form-fields';
import { Screen } from '../../components/screen';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { useFormatters } from '../../hooks/use-formatters';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { useZodForm } from '../../hooks/use-zod-form';

function NewTermDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(createProhibitedTermRequestSchema, { term: '' });
  return (
    <FormDialog
      texts={t('moderation.terms.add', { returnObjects: true })}
      form={form}
      onSubmit={createProhibitedTerm}
      onClose={onClose}
    >
      <TextField control={form.control} name="term" label={t('moderation.terms.term')} />
    </FormDialog>
  );
}

export function ProhibitedTermsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const terms = usePagedQuery('prohibitedTerms', listProhibitedTerms, {});

  const columns: Column<ProhibitedTerm>[] = [
    {
      header: t('moderation.terms.term'),
      renderCell: ({ term }) => <span className="font-semibold">{term}</span>,
    },
    {
      header: t('moderation.terms.addedAt'),
      kind: 'compact',
      renderCell: ({ createdAt }) => formatDateTime(createdAt),
    },
    {
      header: t('moderation.terms.action'),
      renderCell: ({ id, term }) => (
        <ConfirmButton
          texts={t('moderation.terms.delete', { returnObjects: true, term })}
          onConfirm={() => deleteProhibitedTerm(id)}
        />
      ),
    },
  ];

  return (
    <Screen
      title={t('navigation.prohibitedTerms')}
      description={t('moderation.terms.description')}
      actions={
        <DialogButton label={t('moderation.terms.add.label')} variant="primary" icon={PlusIcon}>
          {(closeDialog) => <NewTermDialog onClose={closeDialog} />}
        </DialogButton>
      }
    >
      <Card>
        <PagedTable list={terms} columns={columns} emptyMessage={t('moderation.terms.empty')} />
      </Card>
    </Screen>
  );
}
