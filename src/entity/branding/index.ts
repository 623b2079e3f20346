export { uploadImage } from './api/uploadImage';
export { useImageDownload } from './ui/useImageDownload';
