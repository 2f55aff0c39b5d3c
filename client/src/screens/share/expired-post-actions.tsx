import type { SharePostDetail } from '@holgabun/contracts/share/share-posts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui';
import { useOpenPrefilledForm } from '../../hooks/use-open-prefilled-form';
import { PlanRecordGuard } from '../disposal-plans/plan-record-guard';

/** The next steps for an item that nobody took. Both keep its photos and text. */
export function ExpiredPostActions({ post }: { post: SharePostDetail }): ReactNode {
  const { t } = useTranslation();
  const openForm = useOpenPrefilledForm();
  const prefill = {
    itemName: post.title,
    description: post.description,
    photos: post.photos,
    addressId: post.addressId ?? undefined,
  };
  return (
    <PlanRecordGuard recordId={post.id}>
      <Button label={t('share.post.buySticker')} onPress={() => openForm('order', prefill)} />
      <Button
        label={t('share.post.repost')}
        variant="outline"
        size="small"
        onPress={() => openForm('share_post', prefill)}
      />
    </PlanRecordGuard>
  );
}
