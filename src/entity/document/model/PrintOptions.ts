import type { Paper } from '~/shared/document/core';
import type { Language } from '~/shared/i18n/core';

/** This device's choices. A null `language` follows the app's language. */
export interface PrintSettings {
  paper: Paper;
  language: Language | null;
}

export interface PrintOptions {
  paper: Paper;
  language: Language;
  logoDataUri: string | null;
  signatureDataUri: string | null;
}
