import { MAX_STOP_COUNT } from '@holgabun/contracts/collections/stops';
import { RotateCwIcon } from 'lucide-react';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/notice';
import { EmptyState, QueryBoundary } from '../../components/query-states';
import { CollapsibleSection } from './collapsible-section';
import { CrewButton } from './crew-button';
import { StopCard } from './stop-card';
import { getRoadName, type StopGroup } from './stop-groups';
import { useFeeRows, useStopGroups } from './stop-queries';

/** A longer list starts with its neighbourhoods closed. */
const MAX_EXPANDED_STOP_COUNT = 40;

function countOpenStops({ stops }: StopGroup): number {
  return stops.filter((stop) => stop.status === 'scheduled').length;
}

function GroupSection({
  group,
  isShortList,
}: {
  group: StopGroup;
  isShortList: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { type, neighborhood, stops } = group;
  const roadNames = stops.map(getRoadName);
  return (
    <CollapsibleSection
      title={type === 'neighborhood' ? neighborhood : t(`crew.groups.${type}`)}
      count={countOpenStops(group)}
      tone={type === 'missed' ? 'error' : 'neutral'}
      isInitiallyOpen={type === 'missed' || (type === 'neighborhood' && isShortList)}
    >
      {stops.map((stop, index) => (
        <Fragment key={stop.id}>
          {type === 'neighborhood' && roadNames[index] !== roadNames[index - 1] && (
            <h3 className="font-semibold text-muted">{roadNames[index]}</h3>
          )}
          <StopCard stop={stop} />
        </Fragment>
      ))}
    </CollapsibleSection>
  );
}

function Groups({ groups }: { groups: StopGroup[] }): ReactNode {
  const { t } = useTranslation();
  const stopCount = groups.reduce((sum, group) => sum + group.stops.length, 0);
  if (stopCount === 0) {
    return <EmptyState message={t('crew.empty')} />;
  }
  return (
    <>
      {stopCount >= MAX_STOP_COUNT && (
        <Notice tone="warning">{t('crew.truncated', { limit: MAX_STOP_COUNT })}</Notice>
      )}
      {groups.map((group) => (
        <GroupSection
          key={group.type + group.neighborhood}
          group={group}
          isShortList={stopCount <= MAX_EXPANDED_STOP_COUNT}
        />
      ))}
    </>
  );
}

export function StopList({ districtCode }: { districtCode: string }): ReactNode {
  const { t } = useTranslation();
  const stopGroups = useStopGroups(districtCode);
  // Loaded with the list, so that a wrong size can be entered offline.
  useFeeRows(districtCode);
  return (
    <section aria-label={t('crew.stops')} className="space-y-3">
      <QueryBoundary query={stopGroups}>{(groups) => <Groups groups={groups} />}</QueryBoundary>
      <CrewButton
        icon={RotateCwIcon}
        isPending={stopGroups.isFetching}
        className="w-full"
        onClick={() => stopGroups.refetch()}
      >
        {t('crew.refresh')}
      </CrewButton>
    </section>
  );
}
