import type { LocalFile } from './files';

// Each `phone` parameter is in E.164 format. Dismissing a share sheet or composer is not an error.

export interface ShareService {
  shareText(text: string): Promise<void>;
  shareFiles(files: readonly LocalFile[]): Promise<void>;
  /**
   * Opens WhatsApp with `file` attached, in the chat of `phone` if given. Falls back to the share
   * sheet when WhatsApp is not installed or the platform cannot address it.
   */
  shareFileToWhatsApp(file: LocalFile, phone: string | null): Promise<void>;
}

export interface LinkService {
  /** Opens a WhatsApp chat with `text` prefilled. Falls back to the share sheet. */
  openWhatsAppChat(phone: string, text: string): Promise<void>;
  openDialer(phone: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface SmsComposer {
  /** Resolves to false when the device cannot send SMS. */
  composeMessage(phone: string, text: string): Promise<boolean>;
}
