import { openSettings, openURL } from 'expo-linking';

import type { SystemLinks } from '../systemLinks';

export const deviceSystemLinks: SystemLinks = {
  openSettings,
  openUrl: async (url) => {
    await openURL(url);
  },
};
