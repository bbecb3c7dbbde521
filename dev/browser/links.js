import { links as phoneLinks } from '../../device/links.js';

export const links = {
  ...phoneLinks,
  openSettings: async () => console.info('On a phone, the system settings for Smalt open here.')
};
