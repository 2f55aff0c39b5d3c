import { parseArgs } from 'node:util';
import {
  FEE_IMPORT_FIELDS,
  type FeeImportQuery,
  feeImportQuerySchema,
} from '@holgabun/contracts/catalog/fee-imports';
import { readFeeFile } from '../catalog/fees/import/fee-file.ts';
import { applyFeeFile, previewFeeFile } from '../catalog/fees/import/fee-import.ts';
import { FEE_TABLE_DEFINITION } from '../catalog/fees/import/fee-table-definition.ts';
import { parseInput } from '../platform/http/validation.ts';
import { openTable } from '../platform/spreadsheets/table-reader.ts';
import { formatFeeReport } from './fee-report-text.ts';
import { runWithProgressBar } from './progress-bar.ts';
import { runWithDatabase } from './run-with-database.ts';
import { readTableFile, runImportCommand } from './table-import.ts';

const USAGE = `Usage: npm run import:fees -- FILE [--district CODE] [--column FIELD=NUMBER]... [--dry-run]
FIELD is one of ${FEE_IMPORT_FIELDS.join(', ')}.`;

interface Arguments {
  filePath: string;
  query: FeeImportQuery;
  isDryRun: boolean;
}

function parseArguments(): Arguments {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      district: { type: 'string' },
      column: { type: 'string', multiple: true, default: [] },
      'dry-run': { type: 'boolean', default: false },
    },
  });
  const [filePath, ...otherPaths] = positionals;
  if (!filePath || otherPaths.length > 0) {
    throw new Error(USAGE);
  }
  const mapping = Object.fromEntries(values.column.map((text) => text.split('=')));
  const input = { ...mapping, districtCode: values.district };
  const query = parseInput(feeImportQuerySchema.strict(), input, '--column');
  return { filePath, query, isDryRun: values['dry-run'] };
}

async function importFees({ filePath, query, isDryRun }: Arguments): Promise<void> {
  const { districtCode, ...mapping } = query;
  const table = await openTable(await readTableFile(filePath), FEE_TABLE_DEFINITION, mapping);
  const file = await readFeeFile(table, districtCode);
  const report = await runWithDatabase((dataSource) => {
    if (isDryRun) {
      return previewFeeFile(dataSource.manager, file);
    }
    return runWithProgressBar('Importing fees', file.rows.length, (onProgress) =>
      dataSource.transaction((manager) =>
        applyFeeFile(manager, file, { now: new Date(), onProgress }),
      ),
    );
  });
  console.log(formatFeeReport({ layout: table.layout, report }));
  if (isDryRun) {
    console.log('Dry run: no fee was changed.');
  }
}

runImportCommand(USAGE, () => importFees(parseArguments()));
