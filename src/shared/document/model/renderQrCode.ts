import { createQrPath } from '~/shared/ui/core';

import { html, type Html } from './html';

export function renderQrCode(text: string): Html {
  const { path, viewBoxSize } = createQrPath(text);
  return html`<svg class="qr-code" viewBox="0 0 ${viewBoxSize} ${viewBoxSize}">
    <rect width="100%" height="100%" fill="white" />
    <path d="${path}" fill="black" />
  </svg>`;
}
