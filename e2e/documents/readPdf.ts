import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';

import { renderPage, type PrintableDocument } from '~/shared/document/core';

const MM_PER_POINT = 25.4 / 72;

function readFont(variant: string): string {
  return readFileSync(
    require.resolve(`@expo-google-fonts/mukta/${variant}/Mukta_${variant}.ttf`),
    'base64'
  );
}

const fonts = { regular: readFont('400Regular'), bold: readFont('700Bold') };

/** Prints `printable` with Chromium, the engine of Android's WebView. */
export async function printToPdf(page: Page, printable: PrintableDocument): Promise<Buffer> {
  await page.setContent(renderPage(printable, fonts));
  return page.pdf({ preferCSSPageSize: true });
}

function runPoppler(command: string, parameters: string[], pdf: Buffer): Buffer {
  return execFileSync(command, parameters, { input: pdf, maxBuffer: 50_000_000 });
}

/** Returns each page's text, with every run of white space as one space. */
export function readPageTexts(pdf: Buffer): string[] {
  const pages = runPoppler('pdftotext', ['-raw', '-', '-'], pdf).toString().split('\f');
  return pages.slice(0, -1).map((text) => text.replace(/\s+/g, ' '));
}

export function readPageSizeMm(pdf: Buffer): number[] {
  const size = /Page size: +([\d.]+) x ([\d.]+)/.exec(runPoppler('pdfinfo', ['-'], pdf).toString());
  return (size?.slice(1) ?? []).map((points) => Math.round(Number(points) * MM_PER_POINT));
}

/** Returns the names of the embedded fonts without their subset prefix. */
export function readFontNames(pdf: Buffer): string[] {
  const rows = runPoppler('pdffonts', ['-'], pdf).toString().trim().split('\n').slice(2);
  return rows.map((row) => row.replace(/^[A-Z]{6}\+| .*/g, '')).sort();
}

/** Decodes the first page's QR code at the 203 dpi of a thermal printer. */
export function readQrCode(pdf: Buffer): string | undefined {
  const { data, width, height } = PNG.sync.read(
    runPoppler('pdftoppm', ['-png', '-r', '203', '-singlefile', '-'], pdf)
  );
  return decodeQrCode(new Uint8ClampedArray(data), width, height)?.data;
}
