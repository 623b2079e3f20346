export { createPdf } from './api/createPdf';
export { loadFonts } from './api/loadFonts';
export { printDocument } from './api/printDocument';
export * from './core';
export { DocumentPreview } from './ui/DocumentPreview';
