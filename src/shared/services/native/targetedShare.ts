import { Platform } from 'react-native';
import Share, { Social } from 'react-native-share';

import type { ShareService } from '../core';
import { getWhatsAppNumber } from './getWhatsAppNumber';
import { shareSheet } from './shareSheet';

const WHATSAPP_APPS = [
  { packageName: 'com.whatsapp', social: Social.Whatsapp },
  { packageName: 'com.whatsapp.w4b', social: Social.Whatsappbusiness },
] as const;

/** Only Android lets one app send a file to a chosen app. */
async function findWhatsAppTarget() {
  if (Platform.OS !== 'android') return null;
  for (const { packageName, social } of WHATSAPP_APPS) {
    const { isInstalled } = await Share.isPackageInstalled(packageName);
    if (isInstalled) return social;
  }
  return null;
}

/** Adds sets of files and WhatsApp chats to `shareSheet`. */
export const targetedShare: ShareService = {
  ...shareSheet,
  async shareFiles(files) {
    if (files.length <= 1) return shareSheet.shareFiles(files);
    const isSingleType = new Set(files.map((file) => file.mimeType)).size === 1;
    await Share.open({
      urls: files.map((file) => file.uri),
      type: isSingleType ? files[0]?.mimeType : '*/*',
      failOnCancel: false,
    });
  },
  async shareFileToWhatsApp(file, phone) {
    const social = await findWhatsAppTarget();
    if (!social) return shareSheet.shareFiles([file]);
    // The library documents whatsAppNumber and reads it natively, but its types omit it.
    const recipient = phone ? { whatsAppNumber: getWhatsAppNumber(phone) } : {};
    await Share.shareSingle({ social, url: file.uri, type: file.mimeType, ...recipient });
  },
};
