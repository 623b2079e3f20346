import { useState, type CSSProperties } from 'react';
import { useStore } from 'zustand';

import type { FileService, LocalFile } from '~/shared/services';

import { decodeBase64 } from '../fakes/createFakeFiles';
import type { DeviceCall, FakeDevice } from '../fakes/fakeDevice';

const TITLES: Record<DeviceCall['kind'], string> = {
  signInCode: 'SMS received',
  mailCode: 'Mail received',
  whatsAppText: 'WhatsApp',
  whatsAppFile: 'WhatsApp',
  shareText: 'Share sheet',
  shareFiles: 'Share sheet',
  sms: 'SMS composer',
  dialer: 'Dialer',
  appSettings: 'App settings',
  print: 'Print dialog',
  notification: 'Notification',
  crashReport: 'Crash report',
};

const PANEL_STYLE: CSSProperties = {
  position: 'fixed',
  top: 8,
  right: 8,
  zIndex: 10_000,
  display: 'grid',
  gap: 6,
  width: 260,
  maxHeight: '40vh',
  overflow: 'auto',
  padding: 12,
  borderRadius: 12,
  background: '#17181A',
  color: '#F5F6F8',
  font: '13px system-ui',
  whiteSpace: 'pre-wrap',
};
const LINK_STYLE: CSSProperties = {
  color: '#A5CF4A',
  textAlign: 'left',
  textDecoration: 'underline',
};

function openHtml(html: BlobPart): void {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })));
}

async function openFile(files: FileService, { uri, name, mimeType }: LocalFile): Promise<void> {
  const bytes = decodeBase64(await files.readBase64(uri));
  if (mimeType === 'application/pdf') return openHtml(bytes);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
}

function listFiles(call: DeviceCall): readonly LocalFile[] {
  if ('files' in call) return call.files;
  return 'file' in call ? [call.file] : [];
}

/** Shows the latest call that a phone would have handed to another app. */
export function DevicePanel({ device, files }: { device: FakeDevice; files: FileService }) {
  const call = useStore(device.callLog, ({ calls }) => calls.at(-1));
  const [dismissedCall, setDismissedCall] = useState<DeviceCall>();
  if (!call || call === dismissedCall) return null;

  return (
    <aside aria-label="Simulated device" style={PANEL_STYLE}>
      <strong>
        {TITLES[call.kind]} (simulated) {'phone' in call && call.phone}
      </strong>
      {'title' in call && <span>{call.title}</span>}
      {'text' in call && <span>{call.text}</span>}
      {'html' in call && (
        <button style={LINK_STYLE} onClick={() => openHtml(call.html)}>
          Open document
        </button>
      )}
      {listFiles(call).map((file) => (
        <button key={file.uri} style={LINK_STYLE} onClick={() => void openFile(files, file)}>
          {file.name}
        </button>
      ))}
      <button style={LINK_STYLE} onClick={() => setDismissedCall(call)}>
        Dismiss
      </button>
    </aside>
  );
}
