import type { EntryFields, OperatorEntry } from '@holgabun/contracts/catalog/dictionary';
import type { Suggestion } from '@holgabun/contracts/catalog/dictionary-suggestions';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  acceptSuggestion,
  createEntry,
  dismissSuggestion,
  updateEntry,
} from '../../api/dictionary';
import { Card } from '../../components/card';
import { ConfirmButton } from '../../components/dialogs/confirm-button';
import { Dialog } from '../../components/dialogs/dialog';
import { DialogButton } from '../../components/dialogs/dialog-button';
import { SearchForm } from '../../components/filters/search-form';
import { RecordAnchor } from '../../components/record-anchor';
import { EntryDialog } from './entry-dialog';
import { EMPTY_ENTRY } from './entry-form-values';
import { EntryTable } from './entry-table';

interface SuggestionDialogProps {
  suggestion: Suggestion;
  badge: ReactNode;
  onClose: () => void;
}

/** A suggestion becomes a new entry, or an alias of the existing entry that the operator picks. */
export function SuggestionDialog({ suggestion, badge, onClose }: SuggestionDialogProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState(suggestion.name);
  const [selectedEntry, setSelectedEntry] = useState<OperatorEntry>();
  const acceptTexts = t('suggestions.accept', { returnObjects: true });

  async function acceptAsNewEntry(fields: EntryFields, idempotencyKey: string): Promise<void> {
    const entry = await createEntry(fields, idempotencyKey);
    await acceptSuggestion(suggestion.id, entry.id);
  }

  async function acceptAsAlias(entry: OperatorEntry, fields: EntryFields): Promise<void> {
    await updateEntry(entry.id, { ...fields, expectedRevision: entry.revision });
    await acceptSuggestion(suggestion.id, entry.id);
  }

  if (suggestion.status !== 'pending') {
    return (
      <Dialog title={suggestion.name} description={suggestion.note} badge={badge} onClose={onClose}>
        {suggestion.entryId && (
          <RecordAnchor record={{ type: 'dictionary_entry', id: suggestion.entryId }}>
            {t('suggestions.viewEntry')}
          </RecordAnchor>
        )}
      </Dialog>
    );
  }
  return (
    <Dialog
      title={suggestion.name}
      description={suggestion.note}
      badge={badge}
      width="large"
      onClose={onClose}
      actions={
        <>
          <ConfirmButton
            texts={t('suggestions.dismiss', { returnObjects: true })}
            onConfirm={() => dismissSuggestion(suggestion.id)}
          />
          <DialogButton label={t('suggestions.addEntry')} variant="primary">
            {(closeDialog) => (
              <EntryDialog
                texts={acceptTexts}
                initialFields={{ ...EMPTY_ENTRY, name: suggestion.name }}
                onSubmit={acceptAsNewEntry}
                onClose={closeDialog}
              />
            )}
          </DialogButton>
        </>
      }
    >
      <Card
        toolbar={
          <>
            <SearchForm label={t('dictionary.find')} value={searchText} onSearch={setSearchText} />
            <p className="text-muted">{t('suggestions.aliasHint')}</p>
          </>
        }
      >
        <EntryTable q={searchText} onOpenRow={setSelectedEntry} />
      </Card>
      {selectedEntry && (
        <EntryDialog
          texts={acceptTexts}
          initialFields={{
            ...selectedEntry,
            aliases: [...new Set([suggestion.name, ...selectedEntry.aliases])],
          }}
          onSubmit={(fields) => acceptAsAlias(selectedEntry, fields)}
          onClose={() => setSelectedEntry(undefined)}
        />
      )}
    </Dialog>
  );
}
