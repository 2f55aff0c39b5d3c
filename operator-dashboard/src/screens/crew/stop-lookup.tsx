import type { Stop, StopLookupResult } from '@holgabun/contracts/collections/stops';
import { clsx } from 'clsx';
import {
  BanIcon,
  CalendarXIcon,
  CircleCheckIcon,
  CircleHelpIcon,
  type LucideIcon,
  PackageCheckIcon,
  RulerIcon,
} from 'lucide-react';
import { type ReactNode, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Tone, TONE_CLASSES } from '../../components/badge';
import { Notice } from '../../components/notice';
import { ErrorState, Skeleton } from '../../components/query-states';
import { CrewButton } from './crew-button';
import { isLineCollectable } from './results/stop-actions';
import { StopCard } from './stop-card';
import { lookUpLoadedStops, useStopGroups, useStopLookup } from './stop-queries';

type Verdict = Stop['validity'] | 'unpaid' | 'unknown';

const VERDICT_STYLES: Record<Verdict, { tone: Tone; icon: LucideIcon }> = {
  valid: { tone: 'success', icon: CircleCheckIcon },
  wrong_day: { tone: 'warning', icon: CalendarXIcon },
  unpaid: { tone: 'warning', icon: RulerIcon },
  refunded: { tone: 'error', icon: BanIcon },
  collected: { tone: 'info', icon: PackageCheckIcon },
  unknown: { tone: 'error', icon: CircleHelpIcon },
};

function getVerdict({ validity, items }: Stop): Verdict {
  return validity === 'valid' && !items.some(isLineCollectable) ? 'unpaid' : validity;
}

function VerdictBanner({ verdict }: { verdict: Verdict }): ReactNode {
  const { t } = useTranslation();
  const { tone, icon: Icon } = VERDICT_STYLES[verdict];
  return (
    <div
      role="status"
      className={clsx('flex flex-wrap items-center gap-3 p-gutter', TONE_CLASSES[tone])}
    >
      <Icon className="size-11 shrink-0" />
      <div className="min-w-0 grow basis-40">
        <p className="text-2xl font-bold">{t(`crew.verdicts.${verdict}.title`)}</p>
        <p>{t(`crew.verdicts.${verdict}.advice`)}</p>
      </div>
    </div>
  );
}

function Matches({ result: { matchType, stops } }: { result: StopLookupResult }): ReactNode {
  const { t } = useTranslation();
  if (stops.length === 0) {
    return (
      <div className="overflow-hidden rounded-card border bg-surface">
        <VerdictBanner verdict="unknown" />
        {matchType === 'last_digits' && <p className="p-4">{t('crew.lookup.noLastDigits')}</p>}
      </div>
    );
  }
  return (
    <>
      {matchType !== 'exact' && <Notice tone="warning">{t(`crew.lookup.${matchType}`)}</Notice>}
      {stops.map((stop) => (
        <StopCard key={stop.id} stop={stop} header={<VerdictBanner verdict={getVerdict(stop)} />} />
      ))}
    </>
  );
}

function LookupResult({ districtCode, q }: { districtCode: string; q: string }): ReactNode {
  const { t } = useTranslation();
  const lookup = useStopLookup(districtCode, q);
  const groups = useStopGroups(districtCode).data ?? [];
  if (!lookup.error) {
    return lookup.data ? <Matches result={lookup.data} /> : <Skeleton />;
  }
  // The list lacks finished and future orders, so a miss in it does not make a number unknown.
  const loadedResult = lookUpLoadedStops(groups, districtCode, q);
  if (loadedResult.stops.length === 0) {
    return <ErrorState error={lookup.error} onRetry={lookup.refetch} />;
  }
  return (
    <>
      <Notice tone="info">{t('crew.lookup.offline')}</Notice>
      <Matches result={loadedResult} />
    </>
  );
}

interface StopLookupProps {
  districtCode: string;
  /** Hidden while a result shows, so that no other stop's button appears below the lookup result. */
  children: ReactNode;
}

export function StopLookup({ districtCode, children }: StopLookupProps): ReactNode {
  const { t } = useTranslation();
  const inputId = useId();
  const [text, setText] = useState('');
  // A new `key` makes a repeated search send a new request.
  const [search, setSearch] = useState({ q: '', key: 0 });

  function submitSearch(q: string): void {
    setText(q);
    setSearch({ q, key: search.key + 1 });
  }

  return (
    <>
      <section aria-label={t('crew.lookup.title')} className="space-y-3">
        <form
          role="search"
          onSubmit={(event) => {
            event.preventDefault();
            submitSearch(text.trim());
          }}
        >
          <label htmlFor={inputId} className="font-semibold">
            {t('crew.lookup.label')}
          </label>
          <div className="mt-1.5 flex flex-wrap gap-2">
            <input
              id={inputId}
              value={text}
              inputMode="numeric"
              enterKeyHint="search"
              autoComplete="off"
              placeholder={t('crew.lookup.placeholder')}
              className="input min-h-14 w-40 grow-[20] text-ellipsis text-xl font-bold placeholder:text-base placeholder:font-normal"
              onFocus={(event) => event.target.select()}
              onChange={(event) => setText(event.target.value)}
            />
            <CrewButton type="submit" variant="primary" className="grow">
              {t('crew.lookup.submit')}
            </CrewButton>
          </div>
        </form>
        {search.q && (
          <>
            <LookupResult key={search.key} districtCode={districtCode} q={search.q} />
            <CrewButton className="w-full" onClick={() => submitSearch('')}>
              {t('crew.lookup.clear')}
            </CrewButton>
          </>
        )}
      </section>
      <div hidden={search.q !== ''} className="space-y-5">
        {children}
      </div>
    </>
  );
}
