import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Section } from '../../components/ui';
import { useConfirm } from '../../hooks/use-confirm';
import { useSignOutOtherDevices } from '../../hooks/use-profile';

export function SecuritySection(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const signOutMutation = useSignOutOtherDevices();

  async function signOutOtherDevices(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('security.otherDevices.question'),
      message: t('security.otherDevices.message'),
      confirmLabel: t('profile.signOut.label'),
    });
    if (isConfirmed) {
      signOutMutation.mutate();
    }
  }

  return (
    <Section title={t('security.title')}>
      <ListGroup>
        <ListRow
          icon="cellphone"
          title={t('security.phone.title')}
          onPress={() => router.push('/settings/phone')}
        />
        <ListRow
          icon="devices"
          title={t('security.otherDevices.label')}
          onPress={signOutOtherDevices}
        />
      </ListGroup>
    </Section>
  );
}
