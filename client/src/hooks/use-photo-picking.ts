export { usePhotoCleanup as useDraftPhotoRecovery } from './use-photo-cleanup';
