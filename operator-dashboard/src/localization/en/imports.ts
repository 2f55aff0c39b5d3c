import type * as korean from '../ko/imports';

export const imports: typeof korean.imports = {
  file: 'File to import',
  chooseFile: 'Drop a file here, or click to choose one',
  fileLimits: 'CSV or xlsx, up to {{size}} and {{rowCount, number}} rows',
  replaceFile: 'Click to choose another file',
  districtsInFile: 'Every district named in the file',
  ignoredSheets: 'Sheets left out because no table was found: {{sheetNames}}',
  mappingHint: 'These are the first rows of the file. Select the column that holds each field.',
  untitledColumn: 'Untitled',
  selectColumn: 'Select (required)',
  noColumn: 'None',
  columnRequired: 'Select a column.',
  columnRepeated: 'Another field uses this column.',
  submitMapping: 'Preview with these columns',
  editMapping: 'Change columns',
  preview: 'Preview',
  skipped: 'Skipped',
  rowNumber: 'Row',
  rowText: 'In the file',
  truncated: 'Only the first {{limit, number}} rows are listed.',
  notAppliedYet: 'Nothing changes until you apply.',
  noChanges: 'This file changes nothing.',
  apply: 'Apply',
  applied: 'The file was imported.',
};

export const feeImport: typeof korean.feeImport = {
  title: 'Import fees',
  description: 'Upload the district’s file unedited. It replaces that district’s whole table.',
  added: 'Added',
  changed: 'Changed',
  removed: 'Removed',
  severalFees: 'Several fees',
  districts: 'Districts',
  previous: 'Before',
  feeSum: 'Sum of fees',
  removalWarning:
    'Existing items that the file lacks or skips will be removed: {{removedCount, number}}.',
  footnote:
    'Unchanged items: {{unchangedCount, number}}. Where a size has several fees, all are kept. Past orders keep their fees.',
  skipReasons: {
    heading_or_note: 'Heading or note',
    missing_item_name: 'No item name',
    missing_fee: 'No fee',
    unreadable_fee: 'Fee cannot be read',
    invalid_text: 'Text too long or invalid',
    extra_cells: 'More cells than the header',
    unknown_district: 'Unknown district',
    abolished_district: 'District no longer exists',
    other_district: 'Not the selected district',
    duplicate: 'Repeats an earlier row',
  },
};

export const collectionImport: typeof korean.collectionImport = {
  title: 'Import collection results',
  description:
    'Upload the district’s results. A file with only reservation numbers marks them all collected.',
  now: 'Time of the import',
  fields: {
    reservationNo: 'Reservation no.',
    result: 'Result',
    date: 'Collection date',
    reason: 'Reason',
  },
  skipReasons: {
    invalid_reservation_no: 'Not a reservation number',
    missing_result: 'No result',
    unreadable_result: 'Result cannot be read',
    unreadable_date: 'Date cannot be read',
    invalid_text: 'Text too long or invalid',
    extra_cells: 'More cells than the header',
    duplicate: 'Repeats another row',
    unknown_order: 'Unknown order',
    cancelled: 'Cancelled order',
    not_scheduled: 'Not scheduled yet',
    already_collected: 'Already collected',
    already_recorded: 'Failure already recorded',
    undated_repeat_failure: 'A second failure needs a collection date',
  },
};
