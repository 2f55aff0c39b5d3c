import { DONATION_KINDS } from '@holgabun/contracts/donations/donation-rules';
import { createDonationRequestSchema } from '@holgabun/contracts/donations/donations';
import type { z } from 'zod';
import { type DraftForm, useDraftForm } from '../../hooks/use-draft-form';
import type { ZodForm } from '../../hooks/use-zod-form';
import { DONATION_DRAFT } from '../../store/draft-definitions/donations';

const schema = createDonationRequestSchema.omit({ isReceiptRequested: true, donorName: true });

type DonationFormInput = z.input<typeof schema>;
type DonationFormOutput = z.output<typeof schema>;
export type DonationForm = ZodForm<DonationFormInput, DonationFormOutput>;

export const DONATION_STEP_FIELDS = [
  ['kind', 'boxes'],
  ['addressId', 'pickupDate'],
] as const;

export function useDonationForm(): DraftForm<DonationFormInput, DonationFormOutput> {
  return useDraftForm({
    draft: DONATION_DRAFT,
    schema,
    defaultValues: { kind: 'clothes', boxes: 1, addressId: '', pickupDate: '' },
    applyPrefill: ({ donationKind, addressId, date }) => ({
      kind: DONATION_KINDS.find((kind) => kind === donationKind),
      addressId,
      pickupDate: date,
    }),
  });
}
