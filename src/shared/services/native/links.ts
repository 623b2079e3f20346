import { canOpenURL, openSettings, openURL } from 'expo-linking';

import type { LinkService } from '../core';
import { getWhatsAppNumber } from './getWhatsAppNumber';
import { shareSheet } from './shareSheet';

export const links: LinkService = {
  async openWhatsAppChat(phone, text) {
    const url = `whatsapp://send?phone=${getWhatsAppNumber(phone)}&text=${encodeURIComponent(text)}`;
    if (await canOpenURL(url)) await openURL(url);
    else await shareSheet.shareText(text);
  },
  async openDialer(phone) {
    await openURL(`tel:${phone}`);
  },
  openAppSettings: openSettings,
};
