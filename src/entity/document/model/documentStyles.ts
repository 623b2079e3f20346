import { isRollPaper, type Paper } from '~/shared/document/core';

const BASE_STYLES = `
  .unbroken { white-space: nowrap; }
  .inline-list > span { display: inline-block; max-width: 100%; }
  .buyer .name { font-size: 1.15rem; font-weight: 700; }
  .notice { font-weight: 700; margin-bottom: 0.5rem; }
  .amount-row { display: flex; justify-content: space-between; gap: 0.8rem; }
  .grand-total { font-size: 1.35rem; font-weight: 700; }
  .due { font-weight: 700; color: var(--danger); }
  .payment-code, .signatures, .totals, .line { break-inside: avoid; }
  .signature { flex: 1; min-width: 0; display: flex; flex-direction: column; justify-content: flex-end; text-align: center; }
  .signature img { display: block; max-width: 100%; height: 3rem; margin: 0 auto; object-fit: contain; }
  .signature p { border-top: 1px solid var(--secondary); padding-top: 0.2rem; }
  .signatures { display: flex; justify-content: space-between; gap: 1rem; min-height: 4rem; }
  .stamp { border: 0.2rem solid; border-radius: 0.6rem; color: var(--danger); text-align: center; font-weight: 700; }
  .stamp .word { font-size: 2rem; text-transform: uppercase; }
`;

const SHEET_STYLES = `
  .inline-list > span:not(:last-child) { margin-right: 0.9rem; }
  .licences { margin-bottom: 0.7rem; }
  .parties { display: flex; gap: 1.5rem; margin-bottom: 0.8rem; padding: 0.6rem 0.9rem; border-radius: 0.7rem; background: var(--surface); }
  .parties .buyer { flex: 1; min-width: 0; }
  .parties .supply { max-width: 40%; text-align: right; }
  .line-table .grid td:nth-child(2) { min-width: 9rem; }
  .line-table .grid .batch { min-width: 4rem; max-width: 7rem; }
  .notes .grid th, .notes .grid td { padding-top: 0.15rem; padding-bottom: 0.15rem; }
  .closing { break-inside: avoid; padding-top: 1rem; }
  .summary { display: flex; gap: 1.8rem; }
  .summary .notes { flex: 1; min-width: 0; display: flex; flex-direction: column; gap: 0.7rem; }
  .totals { width: 40%; }
  .totals .amount-row { padding: 0.15rem 0.7rem; }
  .totals .grand-total { margin: 0.35rem 0; padding: 0.4rem 0.7rem; border-radius: 0.6rem; background: var(--tint); color: var(--brand); }
  .payment-code { display: flex; align-items: center; gap: 0.8rem; overflow-wrap: anywhere; }
  .qr-code { flex: none; width: 30mm; height: 30mm; border: 1px solid var(--border); border-radius: 0.3rem; }
  .document-end { display: flex; align-items: flex-end; gap: 1.8rem; margin-top: 0.5rem; }
  .terms { flex: 1; min-width: 0; }
  .signatures { width: 50%; margin-left: auto; }
  .stamp { position: fixed; top: 32%; left: 25%; width: 50%; padding: 0.5rem; transform: rotate(-14deg); opacity: 0.55; }
  .stamp .word { font-size: 3.2rem; }
  .figures { display: flex; gap: 0.6rem; margin-bottom: 0.8rem; }
  .figures > div { flex: 1; padding: 0.5rem 0.8rem; border: 1px solid var(--border); border-radius: 0.7rem; }
  .figures > div:last-child { border-color: var(--tint); background: var(--tint); color: var(--brand); }
  .figures b { font-size: 1.25rem; }
`;

const ROLL_STYLES = `
  .inline-list > span:not(:last-child) { margin-right: 0.4rem; }
  .licences { margin-bottom: 0.4rem; }
  .supply p { display: inline; }
  .supply p:last-child { display: block; }
  .lines { margin: 0.4rem 0; border: dashed black; border-width: 1px 0; }
  .line { margin: 0.4rem 0; }
  .line .numeric { font-weight: 700; }
  .summary { display: flex; flex-direction: column-reverse; }
  .grand-total { margin: 0.25rem 0; border: solid black; border-width: 1px 0; }
  .notes > *, .terms { margin-top: 0.5rem; }
  .grid { border: dashed black; border-width: 1px 0; }
  .payment-code { text-align: center; }
  .qr-code { width: 36mm; height: 36mm; margin: 0 auto; }
  .stamp { margin-bottom: 0.5rem; }
`;

export function getDocumentStyles(paper: Paper): string {
  return BASE_STYLES + (isRollPaper(paper) ? ROLL_STYLES : SHEET_STYLES);
}
