import type { OperatorEntry, WasteType } from '@holgabun/contracts/catalog/dictionary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listEntries } from '../../api/dictionary';
import { Badge } from '../../components/badge';
import { CaptionedText } from '../../components/captioned-text';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { usePagedQuery } from '../../hooks/use-paged-query';

interface EntryTableProps {
  q: string;
  wasteType?: WasteType;
  onOpenRow: (entry: OperatorEntry) => void;
}

export function EntryTable({ q, wasteType, onOpenRow }: EntryTableProps): ReactNode {
  const { t } = useTranslation();
  const entries = usePagedQuery('dictionaryEntries', listEntries, { q, wasteType });
  const columns: Column<OperatorEntry>[] = [
    {
      header: t('dictionary.name'),
      renderCell: (entry) => (
        <CaptionedText caption={entry.englishName}>{entry.name}</CaptionedText>
      ),
    },
    {
      header: t('dictionary.wasteType'),
      kind: 'compact',
      renderCell: (entry) => t(`dictionary.wasteTypes.${entry.wasteType}`),
    },
    {
      header: t('dictionary.aliases'),
      renderCell: (entry) => (
        <span className="line-clamp-2 max-w-xs text-muted">{entry.aliases.join(', ')}</span>
      ),
    },
    { header: t('dictionary.method'), renderCell: (entry) => entry.method },
    {
      header: t('dictionary.source'),
      renderCell: ({ source }) => (
        <Badge tone={source === 'operator' ? 'info' : 'neutral'}>
          {t(`dictionary.sources.${source}`)}
        </Badge>
      ),
    },
  ];
  return (
    <PagedTable
      list={entries}
      columns={columns}
      emptyMessage={t('dictionary.empty')}
      onOpenRow={onOpenRow}
    />
  );
}
