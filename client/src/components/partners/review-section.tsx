import {
  type CreateReviewRequest,
  createReviewRequestSchema,
  MAX_RATING,
  MAX_REVIEW_LENGTH,
  type Review,
} from '@holgabun/contracts/partners/reviews';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useZodForm } from '../../hooks/use-zod-form';
import { showSuccessToast } from '../../services/feedback';
import { FormSheet } from '../form-sheet';
import { Card, FormTextField, Section, Text } from '../ui';
import { RatingInput } from './rating-stars';
import { ReviewCard } from './review-card';
import { ReviewPolicy } from './review-policy';

interface ReviewSectionProps {
  review: Review | null;
  onSubmit: (request: CreateReviewRequest) => Promise<unknown>;
}

/** Shows the customer's review of a completed assignment, or asks for one. */
export function ReviewSection({ review, onSubmit }: ReviewSectionProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const form = useZodForm({
    schema: createReviewRequestSchema,
    defaultValues: { rating: MAX_RATING, text: '' },
  });
  const { field: ratingField } = useController({ control: form.control, name: 'rating' });
  async function submitReview(request: CreateReviewRequest): Promise<void> {
    await onSubmit(request);
    showSuccessToast(t('partners.review.submitted'));
  }

  function openSheet(rating: number): void {
    ratingField.onChange(rating);
    setIsSheetVisible(true);
  }

  return (
    <>
      {review ? (
        <Section title={t('partners.review.own')}>
          <ReviewCard review={review} isOwn />
        </Section>
      ) : (
        <Card>
          <Text variant="heading" className="text-center">
            {t('partners.review.prompt')}
          </Text>
          <RatingInput value={0} onChange={openSheet} />
        </Card>
      )}
      <FormSheet
        form={form}
        isVisible={isSheetVisible}
        title={t('partners.review.prompt')}
        onClose={() => setIsSheetVisible(false)}
        submitLabel={t('partners.review.submit')}
        onSubmit={submitReview}
      >
        <RatingInput value={Number(ratingField.value)} onChange={ratingField.onChange} />
        <FormTextField
          control={form.control}
          name="text"
          label={t('partners.review.text')}
          hint={t('partners.review.textHint')}
          maxCharacters={MAX_REVIEW_LENGTH}
          multiline
        />
        <ReviewPolicy />
      </FormSheet>
    </>
  );
}
