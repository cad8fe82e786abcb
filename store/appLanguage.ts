import type { AppLanguage } from '@letterdone/core';
import { create } from 'zustand';

interface AppLanguageState {
  isRestored: boolean;
  /** Null follows the device. */
  selectedLanguage: AppLanguage | null;
}

/** Written only by services/appLanguage.ts. */
export const useAppLanguageStore = create<AppLanguageState>(() => ({
  isRestored: false,
  selectedLanguage: null,
}));
