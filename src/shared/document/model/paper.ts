import type { PageSize } from '~/shared/services/core';

const MM_PER_INCH = 25.4;
const POINTS_PER_INCH = 72;
const CSS_PIXELS_PER_INCH = 96;

export const PAPERS = ['a4', 'a5', 'roll80', 'roll58'] as const;
export type Paper = (typeof PAPERS)[number];

interface PaperFormat {
  widthMm: number;
  heightMm: number;
  marginMm: number;
  fontSizePoints: number;
}

/** A roll's margins leave its print head's width: 72 mm or 48 mm. Its height is the page length. */
export const PAPER_FORMATS: Record<Paper, PaperFormat> = {
  a4: { widthMm: 210, heightMm: 297, marginMm: 13, fontSizePoints: 10.5 },
  a5: { widthMm: 148, heightMm: 210, marginMm: 9, fontSizePoints: 8.5 },
  roll80: { widthMm: 80, heightMm: 297, marginMm: 4, fontSizePoints: 9 },
  roll58: { widthMm: 58, heightMm: 297, marginMm: 5, fontSizePoints: 8.5 },
};

export function isRollPaper(paper: Paper): boolean {
  return paper === 'roll80' || paper === 'roll58';
}

export function getPageSize(paper: Paper): PageSize {
  const { widthMm, heightMm } = PAPER_FORMATS[paper];
  return {
    widthPoints: (widthMm / MM_PER_INCH) * POINTS_PER_INCH,
    heightPoints: (heightMm / MM_PER_INCH) * POINTS_PER_INCH,
  };
}

export function getPaperWidthPixels(paper: Paper): number {
  return (PAPER_FORMATS[paper].widthMm / MM_PER_INCH) * CSS_PIXELS_PER_INCH;
}
