export { renderPdf } from './api/renderPdf';
export { createFileName } from './model/createFileName';
export { html, type Html, type HtmlValue } from './model/html';
export { isRollPaper, PAPERS, type Paper } from './model/paper';
export { renderLetterhead, renderParagraphs } from './model/renderLetterhead';
export { renderPage, type DocumentFonts, type PrintableDocument } from './model/renderPage';
export { renderQrCode } from './model/renderQrCode';
export { renderTable, type TableColumn } from './model/renderTable';
