export * from './core';
export { useFormatter } from './ui/useFormatter';
export { useIsLanguageConfirmed, useLanguage } from './ui/useLanguage';
export { useTranslation } from './ui/useTranslation';
export { useSaveLanguage } from './ui/useSaveLanguage';
