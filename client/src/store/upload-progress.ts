import { create } from 'zustand';

/** The sent fraction of each upload, by the photo's key. */
export const useUploadProgress = create<Record<string, number>>(() => ({}));
