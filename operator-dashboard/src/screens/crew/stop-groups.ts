import type { Stop } from '@holgabun/contracts/collections/stops';

const ROAD_OR_VILLAGE_PATTERN = /\S+(?:로|길|리)(?= (?:지하 ?|산 ?)?\d)/;

export interface StopGroup {
  /** A `waiting` stop needs an action of the resident or the clerk, not a visit. */
  type: 'missed' | 'neighborhood' | 'waiting';
  /** Empty unless `type` is `neighborhood`. */
  neighborhood: string;
  stops: Stop[];
}

function getGroupType({ overdueReport, items }: Stop): StopGroup['type'] {
  if (overdueReport) {
    return overdueReport.answer === 'still_here' ? 'missed' : 'waiting';
  }
  return items.every((line) => line.collectedAt || line.collectionFailure)
    ? 'waiting'
    : 'neighborhood';
}

/** Keeps the server's order, and moves the waiting stops to the end. */
export function groupStops(stops: Stop[]): StopGroup[] {
  const groups = new Map<string, StopGroup>();
  for (const stop of stops) {
    const type = getGroupType(stop);
    const neighborhood = type === 'neighborhood' ? stop.address.neighborhood : '';
    const group = groups.get(type + neighborhood) ?? { type, neighborhood, stops: [] };
    group.stops.push(stop);
    groups.set(type + neighborhood, group);
  }
  return [...groups.values()].sort(
    (first, second) => Number(first.type === 'waiting') - Number(second.type === 'waiting'),
  );
}

export function getRoadName({ address }: Stop): string {
  return ROAD_OR_VILLAGE_PATTERN.exec(address.roadAddress)?.[0] ?? address.neighborhood;
}
