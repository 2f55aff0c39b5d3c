import { DONATION_KINDS } from '@holgabun/contracts/donation-rules';
import { createDonationRequestSchema } from '@holgabun/contracts/donations';
import { z } from 'zod';
import { type DraftForm, useDraftForm } from '../../hooks/use-draft-form';
import type { ZodForm } from '../../hooks/use-zod-form';

const schema = createDonationRequestSchema.omit({ isReceiptRequested: true, donorName: true });

const draftSchema = z.object({
  kind: z.enum(DONATION_KINDS),
  boxes: z.number(),
  addressId: z.string(),
  pickupDate: z.string(),
});

type DonationFormInput = z.input<typeof schema>;
type DonationFormOutput = z.output<typeof schema>;
export type DonationForm = ZodForm<DonationFormInput, DonationFormOutput>;

export const DONATION_STEP_FIELDS = [
  ['kind', 'boxes'],
  ['addressId', 'pickupDate'],
] as const;

export function useDonationForm(): DraftForm<DonationFormInput, DonationFormOutput> {
  return useDraftForm({
    name: 'donation',
    version: 1,
    draftSchema,
    schema,
    defaultValues: { kind: 'clothes', boxes: 1, addressId: '', pickupDate: '' },
    applyPrefill: ({ donationKind, addressId, date }) => ({
      kind: DONATION_KINDS.find((kind) => kind === donationKind),
      addressId,
      pickupDate: date,
    }),
  });
}
