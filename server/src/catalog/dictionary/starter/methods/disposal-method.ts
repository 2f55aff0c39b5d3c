import type { EntryService, WasteType } from '@holgabun/contracts/catalog/dictionary';
import type { ConditionKey } from '../conditions.ts';

export type BilingualText = readonly [korean: string, english: string];

/** The text and the answer that several items share. */
export interface DisposalMethod {
  wasteType: WasteType;
  summary: BilingualText;
  steps: BilingualText[];
  conditions?: ConditionKey[];
  services?: EntryService[];
}
