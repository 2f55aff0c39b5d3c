import type { SharePostDetail } from '@holgabun/contracts/share/share-posts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui';
import { useConfirm } from '../../hooks/use-confirm';
import { useDeleteSharePost } from '../../hooks/use-share';

export function OwnerHeaderActions({ post }: { post: SharePostDetail }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const deleteMutation = useDeleteSharePost(post.id);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('share.post.deleteTitle'),
      message:
        post.status === 'reserved'
          ? t('share.post.deleteReservedMessage')
          : t('share.post.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMutation.mutate();
    }
  }

  return (
    <>
      {post.status === 'open' && (
        <IconButton
          icon="pencil-outline"
          accessibilityLabel={t('common.edit')}
          onPress={() => router.push(`/share-posts/${post.id}/edit`)}
        />
      )}
      {post.status !== 'deleted' && (
        <IconButton
          icon="trash-can-outline"
          accessibilityLabel={t('common.delete')}
          isDisabled={deleteMutation.isPending}
          onPress={confirmDeletion}
        />
      )}
    </>
  );
}
