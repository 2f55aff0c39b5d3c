import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { PREFERENCES_KEY } from '../config/storage-keys';

export const LANGUAGE_PREFERENCES = ['system', 'ko', 'en'] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

const preferencesSchema = z.object({
  language: z.enum(LANGUAGE_PREFERENCES),
  theme: z.enum(THEME_PREFERENCES),
});
export type Preferences = z.infer<typeof preferencesSchema>;

const DEFAULT_PREFERENCES: Preferences = { language: 'system', theme: 'system' };

/** Settings of the phone, which outlive a sign-out. */
export const usePreferences = create<Preferences>()(
  persist(() => DEFAULT_PREFERENCES, {
    name: PREFERENCES_KEY,
    storage: createJSONStorage(() => AsyncStorage),
    merge: (storedValue) => preferencesSchema.catch(DEFAULT_PREFERENCES).parse(storedValue),
    // The root layout loads them behind the splash screen.
    skipHydration: true,
  }),
);
