'use client';

import type { Operator } from '@holgabun/contracts/identity/operators';
import { formatPhone } from '@holgabun/contracts/common/phone';
import { PlusIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getOperator, listOperators } from '../../api/operators';
import { Badge } from '../../components/badge';
import { Card } from '../../components/card';
import { DialogButton } from '../../components/dialogs/dialog-button';
import { RecordDialogLoader } from '../../components/dialogs/record-dialog-loader';
import { Screen } from '../../components/screen';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { useFormatters } from '../../hooks/use-formatters';
import { useOpenRecord } from '../../hooks/use-open-record';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { CreateAccountDialog, EditAccountDialog } from './account-dialogs';

export function AccountsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatRegion } = useFormatters();
  const { openRecord } = useOpenRecord();
  const operators = usePagedQuery('operators', listOperators, {});

  const columns: Column<Operator>[] = [
    { header: t('common.name'), renderCell: (operator) => operator.name },
    { header: t('common.email'), renderCell: (operator) => operator.email },
    {
      header: t('accounts.role'),
      kind: 'compact',
      renderCell: ({ role }) => t(`accounts.roles.${role}`),
    },
    {
      header: t('accounts.districts'),
      renderCell: ({ districtCodes }) =>
        districtCodes.map((code) => formatRegion(code)).join(', ') || t('common.allDistricts'),
    },
    {
      header: t('common.phone'),
      kind: 'compact',
      renderCell: (operator) => formatPhone(operator.phone),
    },
    {
      header: t('accounts.createdAt'),
      kind: 'compact',
      renderCell: (operator) => formatDateTime(operator.createdAt),
    },
    {
      header: t('common.status'),
      renderCell: ({ isEnabled }) => (
        <Badge tone={isEnabled ? 'success' : 'neutral'}>
          {t(isEnabled ? 'accounts.enabled' : 'accounts.disabled')}
        </Badge>
      ),
    },
  ];

  return (
    <Screen
      title={t('navigation.accounts')}
      description={t('accounts.description')}
      actions={
        <DialogButton label={t('accounts.create.title')} icon={PlusIcon} variant="primary">
          {(closeDialog) => <CreateAccountDialog onClose={closeDialog} />}
        </DialogButton>
      }
    >
      <Card>
        <PagedTable
          list={operators}
          columns={columns}
          emptyMessage={t('common.noRows')}
          onOpenRow={openRecord}
        />
      </Card>
      <RecordDialogLoader recordName="operator" fetchRecord={getOperator}>
        {(operator, closeDialog) => <EditAccountDialog operator={operator} onClose={closeDialog} />}
      </RecordDialogLoader>
    </Screen>
  );
}
