import type { DataSource, EntityManager } from 'typeorm';
import { acquireAdvisoryLock } from '../../../platform/database/locks.ts';
import { getErrorMessage } from '../../../platform/logging/error-message.ts';
import type { BuildingEntity } from '../building.entity.ts';
import { readAddressFile } from './address-file.ts';
import { type MergeCounts, mergeStagedBuildings } from './building-merge-queries.ts';
import { COLUMN_COUNT, findRoadName, parseEntranceRow, type SkipReason } from './entrance-row.ts';
import { createStagingTable, stageEntrances } from './entrance-staging-queries.ts';

interface SkippedRow {
  rowNumber: number;
  reason: SkipReason;
}

export interface AddressFileReport {
  filePath: string;
  entranceCount: number;
  skippedCount: number;
  /** The first of the skipped rows. */
  skippedRows: SkippedRow[];
  /** No building on these roads is removed, because it may be that of a skipped row. */
  skippedRoadNames: Set<string>;
}

export interface AddressImportReport extends MergeCounts {
  files: AddressFileReport[];
}

type ProgressListener = (byteCount: number) => void;

const MAX_LISTED_SKIP_COUNT = 20;

const SKIP_REASON_TEXTS: Record<SkipReason, string> = {
  column_count: `the row does not have ${COLUMN_COUNT} columns`,
  invalid_text: '도로명 is empty, or a name is too long or holds an invalid character',
  unknown_district: '시도명 and 시군구명 name no district',
  invalid_number: '지하여부, 건물본번 or 건물부번 is not a whole number',
  invalid_point: 'X and Y are not EPSG:5179 coordinates in Korea',
  missing_point:
    'X and Y are empty or outside the district, and 읍면동명 names no known neighbourhood',
};

export function formatSkippedRow({ rowNumber, reason }: SkippedRow): string {
  return `row ${rowNumber}: ${SKIP_REASON_TEXTS[reason]}`;
}

function addSkippedRow(report: AddressFileReport, row: SkippedRow, cells: string[]): void {
  report.skippedCount += 1;
  if (report.skippedCount <= MAX_LISTED_SKIP_COUNT) {
    report.skippedRows.push(row);
  }
  const roadName = findRoadName(cells);
  if (roadName) {
    report.skippedRoadNames.add(roadName);
  }
}

/** Yields the importable rows, and counts every row in `report`. */
async function* parseEntrances(
  rows: AsyncIterable<string[]>,
  report: AddressFileReport,
): AsyncGenerator<BuildingEntity> {
  let rowNumber = 0;
  for await (const cells of rows) {
    rowNumber += 1;
    const result = parseEntranceRow(cells);
    if (typeof result !== 'string') {
      report.entranceCount += 1;
      yield result;
    } else if (cells.some((cell) => cell.trim() !== '')) {
      addSkippedRow(report, { rowNumber, reason: result }, cells);
    }
  }
}

async function stageFile(
  manager: EntityManager,
  filePath: string,
  onProgress: ProgressListener,
): Promise<AddressFileReport> {
  const report: AddressFileReport = {
    filePath,
    entranceCount: 0,
    skippedCount: 0,
    skippedRows: [],
    skippedRoadNames: new Set(),
  };
  try {
    await readAddressFile(filePath, onProgress, (rows) =>
      stageEntrances(manager, parseEntrances(rows, report)),
    );
    if (report.entranceCount === 0) {
      const reasons = report.skippedRows.slice(0, 1).map(formatSkippedRow);
      throw new Error(['no row is an address of 위치정보요약DB', ...reasons].join('; '));
    }
  } catch (error) {
    const reason = getErrorMessage(error);
    throw new Error(`Nothing was imported: ${filePath}: ${reason}`, { cause: error });
  }
  return report;
}

/** Replaces the buildings of every district in the files, in one transaction. */
export function importAddressFiles(
  dataSource: DataSource,
  filePaths: string[],
  onProgress: ProgressListener,
): Promise<AddressImportReport> {
  return dataSource.transaction(async (manager) => {
    await acquireAdvisoryLock(manager, 'address_import');
    await createStagingTable(manager);
    const files: AddressFileReport[] = [];
    for (const filePath of filePaths) {
      files.push(await stageFile(manager, filePath, onProgress));
    }
    const keptRoadNames = files.flatMap((file) => [...file.skippedRoadNames]);
    return { files, ...(await mergeStagedBuildings(manager, keptRoadNames)) };
  });
}
