'use client';

import {
  type OperatorEntry,
  operatorEntryQuerySchema,
} from '@holgabun/contracts/catalog/dictionary';
import { searchQuerySchema } from '@holgabun/contracts/common/fields';
import { PlusIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createEntry, deleteEntry, getEntry, updateEntry } from '../../api/dictionary';
import { Card } from '../../components/card';
import { ConfirmButton } from '../../components/dialogs/confirm-button';
import { DialogButton } from '../../components/dialogs/dialog-button';
import { RecordDialogLoader } from '../../components/dialogs/record-dialog-loader';
import { SearchForm } from '../../components/filters/search-form';
import { Select } from '../../components/filters/select';
import { Screen } from '../../components/screen';
import { useInitialValue } from '../../hooks/use-initial-value';
import { useOpenRecord } from '../../hooks/use-open-record';
import { useUrlParam } from '../../hooks/use-url-param';
import { EntryDialog } from './entry-dialog';
import { EMPTY_ENTRY, listWasteTypeOptions } from './entry-form-values';
import { EntryTable } from './entry-table';

interface EditEntryDialogProps {
  entry: OperatorEntry;
  onClose: () => void;
}

function EditEntryDialog({ entry, onClose }: EditEntryDialogProps): ReactNode {
  const { t } = useTranslation();
  const expectedRevision = useInitialValue(entry.revision);
  return (
    <EntryDialog
      texts={t('dictionary.update', { returnObjects: true })}
      initialFields={entry}
      onSubmit={(fields) => updateEntry(entry.id, { ...fields, expectedRevision })}
      onClose={onClose}
      secondaryAction={
        <ConfirmButton
          variant="destructive"
          texts={t('dictionary.delete', { returnObjects: true })}
          onConfirm={() => deleteEntry(entry.id, expectedRevision).then(onClose)}
        />
      }
    />
  );
}

export function DictionaryScreen(): ReactNode {
  const { t } = useTranslation();
  const [searchText = '', setSearchText] = useUrlParam('q', searchQuerySchema);
  const [wasteType, setWasteType] = useUrlParam(
    'wasteType',
    operatorEntryQuerySchema.shape.wasteType,
  );
  const { openRecord } = useOpenRecord();
  const wasteTypeOptions = [
    { value: '', label: t('dictionary.allWasteTypes') },
    ...listWasteTypeOptions(t),
  ];

  return (
    <Screen
      title={t('navigation.dictionary')}
      description={t('dictionary.description')}
      actions={
        <DialogButton label={t('dictionary.create.title')} icon={PlusIcon} variant="primary">
          {(closeDialog) => (
            <EntryDialog
              texts={t('dictionary.create', { returnObjects: true })}
              initialFields={EMPTY_ENTRY}
              onSubmit={createEntry}
              onClose={closeDialog}
            />
          )}
        </DialogButton>
      }
    >
      <Card
        toolbar={
          <>
            <SearchForm label={t('dictionary.find')} value={searchText} onSearch={setSearchText} />
            <Select
              label={t('dictionary.wasteType')}
              value={wasteType ?? ''}
              options={wasteTypeOptions}
              onChange={setWasteType}
            />
          </>
        }
      >
        <EntryTable q={searchText} wasteType={wasteType} onOpenRow={openRecord} />
      </Card>
      <RecordDialogLoader recordName="dictionaryEntry" fetchRecord={getEntry}>
        {(entry, closeDialog) => <EditEntryDialog entry={entry} onClose={closeDialog} />}
      </RecordDialogLoader>
    </Screen>
  );
}
