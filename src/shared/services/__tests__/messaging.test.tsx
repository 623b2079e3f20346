import { shareAsync } from 'expo-sharing';
import { Linking, Platform, Share as SystemShare } from 'react-native';
import Share from 'react-native-share';

import { links } from '../native/links';
import { targetedShare } from '../native/targetedShare';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-share', () => ({
  __esModule: true,
  default: { isPackageInstalled: jest.fn(), open: jest.fn(), shareSingle: jest.fn() },
  Social: { Whatsapp: 'whatsapp', Whatsappbusiness: 'whatsappbusiness' },
}));

const PHONE = '+919876543210';
const PDF_FILE = { uri: 'file:///KK-O-001.pdf', name: 'KK-O-001.pdf', mimeType: 'application/pdf' };

function setInstalledPackages(packageNames: string[]): void {
  jest.mocked(Share.isPackageInstalled).mockImplementation(async (name) => ({
    isInstalled: packageNames.includes(name),
    message: '',
  }));
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

test('a WhatsApp link has a digits-only number and encoded text', async () => {
  jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(true);
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await links.openWhatsAppChat(PHONE, 'A & B #1');

  expect(openUrl).toHaveBeenCalledWith(
    'whatsapp://send?phone=919876543210&text=A%20%26%20B%20%231'
  );
});

test('text goes to the share sheet without WhatsApp', async () => {
  jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(false);
  const share = jest.spyOn(SystemShare, 'share').mockResolvedValue({ action: 'sharedAction' });

  await links.openWhatsAppChat(PHONE, 'Reminder');

  expect(share).toHaveBeenCalledWith({ message: 'Reminder' });
});

test.each([
  ['com.whatsapp', 'whatsapp'],
  ['com.whatsapp.w4b', 'whatsappbusiness'],
])('on Android a file goes to the chat in %s', async (packageName, social) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  setInstalledPackages([packageName]);

  await targetedShare.shareFileToWhatsApp(PDF_FILE, PHONE);

  expect(Share.shareSingle).toHaveBeenCalledWith({
    social,
    url: PDF_FILE.uri,
    type: 'application/pdf',
    whatsAppNumber: '919876543210',
  });
});

test('a file goes to the share sheet without WhatsApp', async () => {
  setInstalledPackages([]);

  await targetedShare.shareFileToWhatsApp(PDF_FILE, PHONE);

  expect(shareAsync).toHaveBeenCalledWith(PDF_FILE.uri, expect.anything());
});

test('several files open one share sheet', async () => {
  await targetedShare.shareFiles([PDF_FILE, { ...PDF_FILE, uri: 'file:///KK-O-002.pdf' }]);

  expect(Share.open).toHaveBeenCalledWith({
    urls: ['file:///KK-O-001.pdf', 'file:///KK-O-002.pdf'],
    type: 'application/pdf',
    failOnCancel: false,
  });
});
