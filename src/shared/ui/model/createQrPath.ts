import { create } from 'qrcode';

/** The QR specification requires a margin of four modules. */
const QUIET_ZONE = 4;

/** Encodes `text` as an SVG path of unit squares inside a square of `viewBoxSize`. */
export function createQrPath(text: string): { path: string; viewBoxSize: number } {
  const { modules } = create(text, { errorCorrectionLevel: 'M' });
  let path = '';
  for (let row = 0; row < modules.size; row += 1) {
    for (let column = 0; column < modules.size; column += 1) {
      if (modules.get(row, column)) path += `M${column + QUIET_ZONE} ${row + QUIET_ZONE}h1v1h-1z`;
    }
  }
  return { path, viewBoxSize: modules.size + 2 * QUIET_ZONE };
}
