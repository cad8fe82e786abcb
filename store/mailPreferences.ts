import { createPreferenceStore } from './createPreferenceStore';

export const useMailPreferences = createPreferenceStore('mail', {
  groupsConversations: true,
  usesShortcuts: true,
});
