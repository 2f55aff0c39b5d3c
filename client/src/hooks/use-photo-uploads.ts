import {
  type FetchQueryOptions,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { hasErrorCode } from '../api/api-error';
import { photoUploadKeys, uploadPhoto } from '../api/photos';
import { useDeviceServices } from '../context/device-services-context';
import type { DeviceServices } from '../services/device/device-services';
import { type DraftPhoto, isLocalPhoto, type LocalPhoto } from '../store/draft-photos';

export type GetPhotoIds = (photos: DraftPhoto[]) => string[];
type SubmitWithPhotos = <Result>(
  photos: DraftPhoto[],
  submit: (getPhotoIds: GetPhotoIds) => Promise<Result>,
) => Promise<Result>;

/**
 * An upload is idempotent, so it is a query for the photo's id. One that failed runs again when its
 * form opens, the connection returns or the app comes to the foreground.
 */
function getUploadOptions(
  deviceServices: DeviceServices,
  photo: LocalPhoto,
): FetchQueryOptions<string> {
  return {
    queryKey: photoUploadKeys.getDetailKey(photo.key),
    queryFn: async () => (await uploadPhoto(deviceServices, photo)).id,
    staleTime: ({ state }) => (state.data ? 'static' : 0),
  };
}

export function usePhotoUpload(photo: LocalPhoto): UseQueryResult<string> {
  return useQuery(getUploadOptions(useDeviceServices(), photo));
}

/** Finishes the uploads of `photos`, calls `submit`, and deletes the local files once it succeeds. */
export function useSubmitWithPhotos(): SubmitWithPhotos {
  const queryClient = useQueryClient();
  const deviceServices = useDeviceServices();

  async function finishUploads(
    localPhotos: LocalPhoto[],
    overrides: Pick<FetchQueryOptions<string>, 'staleTime'> = {},
  ): Promise<GetPhotoIds> {
    const uploads = localPhotos.map(async (photo) => {
      const options = { ...getUploadOptions(deviceServices, photo), ...overrides };
      return [photo.key, await queryClient.fetchQuery(options)] as const;
    });
    const idsByKey = new Map(await Promise.all(uploads));
    return (photos) =>
      photos.flatMap((photo) => (isLocalPhoto(photo) ? (idsByKey.get(photo.key) ?? []) : photo.id));
  }

  return async (photos, submit) => {
    const localPhotos = photos.filter(isLocalPhoto);
    const result = await submit(await finishUploads(localPhotos)).catch(async (error: unknown) => {
      if (!hasErrorCode(error, 'PHOTO_UNAVAILABLE')) {
        throw error;
      }
      // The server deletes an upload that no record has used for 7 days.
      return submit(await finishUploads(localPhotos, { staleTime: 0 }));
    });
    localPhotos.forEach((photo) => deviceServices.photoStorage.deletePhoto(photo.key));
    return result;
  };
}
