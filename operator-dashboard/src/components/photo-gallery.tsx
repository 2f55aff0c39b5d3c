import type { Photo } from '@holgabun/contracts/common/photos';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailSection } from './details';

export function PhotoGallery({ title, photos }: { title: string; photos: Photo[] }): ReactNode {
  const { t } = useTranslation();
  if (photos.length === 0) {
    return null;
  }
  return (
    <DetailSection title={title}>
      <div className="flex flex-wrap gap-2">
        {photos.map((photo, index) => (
          <a
            key={photo.id}
            href={photo.url}
            target="_blank"
            rel="noreferrer"
            className="rounded-xl"
          >
            <img
              src={photo.thumbnailUrl}
              alt={t('common.openPhoto', { title, number: index + 1 })}
              className="size-32 rounded-xl border object-cover"
            />
          </a>
        ))}
      </div>
    </DetailSection>
  );
}
