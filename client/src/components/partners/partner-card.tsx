import type { PartnerContact } from '@holgabun/contracts/partners/partners';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChatButton } from '../chat/chat-button';
import { Card, RowIcon } from '../ui';
import { CallButton } from './call-button';
import { PartnerIdentity } from './partner-identity';
import { ProfileLink } from './profile-link';

interface PartnerCardProps {
  partner: PartnerContact;
  threadId?: string | null;
}

/** The partner of an assignment, as their customer sees them. */
export function PartnerCard({ partner, threadId }: PartnerCardProps): ReactNode {
  return (
    <Card isPadded={false}>
      <View className="flex-row items-center gap-3 p-4">
        <RowIcon icon="truck-outline" />
        <PartnerIdentity partner={partner} />
        <CallButton phone={partner.phone} />
      </View>
      {threadId ? (
        <View className="px-4 pb-3">
          <ChatButton threadId={threadId} size="small" />
        </View>
      ) : null}
      <ProfileLink partner={partner} />
    </Card>
  );
}
