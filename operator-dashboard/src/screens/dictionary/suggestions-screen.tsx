'use client';

import {
  type Suggestion,
  SUGGESTION_STATUSES,
  type SuggestionStatus,
} from '@holgabun/contracts/catalog/dictionary-suggestions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getSuggestion, listSuggestions } from '../../api/dictionary';
import { Badge, type Tone } from '../../components/badge';
import { Card } from '../../components/card';
import { RecordDialogLoader } from '../../components/dialogs/record-dialog-loader';
import { SegmentedControl } from '../../components/filters/segmented-control';
import { Screen } from '../../components/screen';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { useFormatters } from '../../hooks/use-formatters';
import { useOpenRecord } from '../../hooks/use-open-record';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { useStatusFilter } from '../../hooks/use-status-filter';
import { SuggestionDialog } from './suggestion-dialog';

const STATUS_TONES: Record<SuggestionStatus, Tone> = {
  pending: 'warning',
  accepted: 'success',
  dismissed: 'neutral',
};

export function SuggestionsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { status, controlProps } = useStatusFilter(
    SUGGESTION_STATUSES,
    (value) => t(`suggestions.statuses.${value}`),
    'pending',
  );
  const { openRecord } = useOpenRecord();
  const suggestions = usePagedQuery('suggestions', listSuggestions, { status });

  function renderBadge(suggestion: Suggestion): ReactNode {
    return (
      <Badge tone={STATUS_TONES[suggestion.status]}>
        {t(`suggestions.statuses.${suggestion.status}`)}
      </Badge>
    );
  }

  const columns: Column<Suggestion>[] = [
    { header: t('common.item'), renderCell: (suggestion) => suggestion.name },
    { header: t('suggestions.note'), renderCell: (suggestion) => suggestion.note },
    {
      header: t('common.submittedAt'),
      kind: 'compact',
      renderCell: (suggestion) => formatDateTime(suggestion.createdAt),
    },
    { header: t('common.status'), renderCell: renderBadge },
  ];

  return (
    <Screen title={t('navigation.suggestions')} description={t('suggestions.description')}>
      <Card toolbar={<SegmentedControl {...controlProps} />}>
        <PagedTable
          list={suggestions}
          columns={columns}
          emptyMessage={t('suggestions.empty')}
          onOpenRow={openRecord}
        />
      </Card>
      <RecordDialogLoader recordName="suggestion" fetchRecord={getSuggestion}>
        {(suggestion, closeDialog) => (
          <SuggestionDialog
            suggestion={suggestion}
            badge={renderBadge(suggestion)}
            onClose={closeDialog}
          />
        )}
      </RecordDialogLoader>
    </Screen>
  );
}
