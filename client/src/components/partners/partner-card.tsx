import type { PartnerContact } from '@holgabun/contracts/partners/partners';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, RowIcon } from '../ui';
import { CallButton } from './call-button';
import { PartnerIdentity } from './partner-identity';
import { ProfileLink } from './profile-link';

/** The partner of a job, as their customer sees them. */
export function PartnerCard({ partner }: { partner: PartnerContact }): ReactNode {
  return (
    <Card isPadded={false}>
      <View className="flex-row items-center gap-3 p-4">
        <RowIcon icon="truck-outline" />
        <PartnerIdentity partner={partner} />
        <CallButton phone={partner.phone} />
      </View>
      <ProfileLink partner={partner} />
    </Card>
  );
}
