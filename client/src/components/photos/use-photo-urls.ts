import type { Photo } from '@holgabun/contracts/common/photos';
import { useDeviceServices } from '../../context/device-services-context';
import { type DraftPhoto, isLocalPhoto } from '../../store/draft-photos';

/** Returns the URLs of each photo. Those of a photo on this phone are the URI of its file. */
export function usePhotoUrls(photos: DraftPhoto[]): Pick<Photo, 'url' | 'thumbnailUrl'>[] {
  const { photoStorage } = useDeviceServices();
  return photos.map((photo) => {
    if (!isLocalPhoto(photo)) {
      return photo;
    }
    const url = photoStorage.findPhotoUri(photo.key) ?? photo.pickedUri;
    return { url, thumbnailUrl: url };
  });
}
