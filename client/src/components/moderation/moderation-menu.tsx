import type { ReportTarget } from '@holgabun/contracts/aggregation/moderation';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../hooks/use-confirm';
import { useBlockUser } from '../../hooks/use-moderation';
import { IconButton, ListGroup, ListRow, Sheet } from '../ui';
import { openReportForm } from './open-report-form';

interface ModerationMenuProps {
  userId: string;
  userName: string;
  /** Adds an entry that reports this post. */
  postId?: string;
  onBlocked?: () => void;
}

/** A header button that opens the report and block actions for another user. */
export function ModerationMenu({
  userId,
  userName,
  postId,
  onBlocked,
}: ModerationMenuProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const blockMutation = useBlockUser(userId, onBlocked);

  function openReport(target: ReportTarget): void {
    setIsSheetVisible(false);
    openReportForm(target);
  }

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('moderation.blockTitle', { name: userName }),
      message: t('moderation.blockMessage'),
      confirmLabel: t('moderation.block'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setIsSheetVisible(false);
      blockMutation.mutate();
    }
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        accessibilityLabel={t('moderation.menu')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('moderation.menu')}
        onClose={() => setIsSheetVisible(false)}
      >
        <ListGroup>
          {postId && (
            <ListRow
              icon="flag-outline"
              tone="warning"
              title={t('moderation.report.share_post')}
              onPress={() => openReport({ targetType: 'share_post', targetId: postId })}
            />
          )}
          <ListRow
            icon="account-alert-outline"
            tone="warning"
            title={t('moderation.report.user')}
            onPress={() => openReport({ targetType: 'user', targetId: userId })}
          />
          <ListRow
            icon="account-cancel-outline"
            tone="error"
            title={t('moderation.block')}
            onPress={confirmBlock}
          />
        </ListGroup>
      </Sheet>
    </>
  );
}
