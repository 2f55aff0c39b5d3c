import { FEED_RADII_KM } from '@holgabun/contracts/share/share-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChipGroup } from '../../components/ui';
import { useStoredValue } from '../../hooks/use-stored-value';

const DEFAULT_RADIUS_KM = 3;
const radiusSchema = z.literal(FEED_RADII_KM);
type RadiusKm = z.infer<typeof radiusSchema>;

export function useFeedRadius(): [RadiusKm, (radiusKm: RadiusKm) => void] {
  const [radiusKm = DEFAULT_RADIUS_KM, setRadiusKm] = useStoredValue('feed-radius', radiusSchema);
  return [radiusKm, setRadiusKm];
}

interface RadiusChipsProps {
  label: string;
  value: RadiusKm;
  onChange: (radiusKm: RadiusKm) => void;
}

export function RadiusChips(props: RadiusChipsProps): ReactNode {
  const { t } = useTranslation();
  const options = FEED_RADII_KM.map((value) => ({
    value,
    label: t('share.distance.kilometers', { value }),
  }));
  return <ChipGroup {...props} options={options} isScrollable />;
}
