import { MAX_LISTED_ROW_COUNT, type RowList } from '@holgabun/contracts/common/imports';
import { Tabs } from 'radix-ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/use-formatters';
import { type Column, DataTable } from '../tables/data-table';

interface ReportTab {
  label: string;
  count: number;
  table: ReactNode;
}

export function createReportTab<Row extends object>(
  label: string,
  { count, rows }: RowList<Row>,
  columns: Column<Row>[],
): ReportTab {
  return { label, count, table: <DataTable rows={rows} columns={columns} /> };
}

export function ReportTabs({ tabs }: { tabs: ReportTab[] }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const initialTab = tabs.find((tab) => tab.count > 0) ?? tabs[0];

  return (
    <Tabs.Root defaultValue={initialTab?.label} className="space-y-3">
      <Tabs.List aria-label={t('imports.preview')} className="flex flex-wrap gap-2">
        {tabs.map(({ label, count }) => (
          <Tabs.Trigger
            key={label}
            value={label}
            className="flex-1 rounded-xl border px-4 py-2.5 text-left data-[state=active]:border-primary data-[state=active]:bg-primary-tint"
          >
            <span className="whitespace-nowrap">{label}</span>{' '}
            <strong className="block text-xl">{formatNumber(count)}</strong>
          </Tabs.Trigger>
        ))}
      </Tabs.List>
      {tabs.map(({ label, count, table }) => (
        <Tabs.Content
          key={label}
          value={label}
          className="h-72 overflow-y-auto rounded-card border"
        >
          {count > MAX_LISTED_ROW_COUNT && (
            <p className="px-5 py-2 text-muted">
              {t('imports.truncated', { limit: MAX_LISTED_ROW_COUNT })}
            </p>
          )}
          {table}
        </Tabs.Content>
      ))}
    </Tabs.Root>
  );
}
