import { MAX_RATING } from '@holgabun/contracts/partners/reviews';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, PressableArea } from '../ui';

const RATINGS = Array.from({ length: MAX_RATING }, (_value, index) => index + 1);

function Star({ isFilled, size }: { isFilled: boolean; size: number }): ReactNode {
  return (
    <Icon
      name={isFilled ? 'star' : 'star-outline'}
      size={size}
      color={isFilled ? 'warning' : 'border-strong'}
    />
  );
}

export function RatingStars({ value }: { value: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={t('partners.review.stars', { count: value })}
      className="flex-row"
    >
      {RATINGS.map((rating) => (
        <Star key={rating} isFilled={rating <= value} size={18} />
      ))}
    </View>
  );
}

interface RatingInputProps {
  value: number;
  onChange: (rating: number) => void;
}

export function RatingInput({ value, onChange }: RatingInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessibilityRole="radiogroup" className="flex-row justify-center">
      {RATINGS.map((rating) => (
        <PressableArea
          key={rating}
          accessibilityRole="radio"
          accessibilityLabel={t('partners.review.stars', { count: rating })}
          aria-checked={rating === value}
          onPress={() => onChange(rating)}
          className="h-touch w-touch items-center justify-center"
        >
          <Star isFilled={rating <= value} size={38} />
        </PressableArea>
      ))}
    </View>
  );
}
