import { Mukta_400Regular } from '@expo-google-fonts/mukta/400Regular';
import { Mukta_700Bold } from '@expo-google-fonts/mukta/700Bold';

import type { FileService } from '~/shared/services/core';

import type { DocumentFonts } from '../model/renderPage';

export async function loadFonts(files: FileService): Promise<DocumentFonts> {
  const [regular, bold] = await Promise.all([
    files.readAssetBase64(Mukta_400Regular),
    files.readAssetBase64(Mukta_700Bold),
  ]);
  return { regular, bold };
}
