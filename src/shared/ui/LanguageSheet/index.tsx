import {
  commonMessages,
  LANGUAGE_NAMES,
  LANGUAGES,
  useLanguage,
  useSaveLanguage,
  useTranslation,
} from '~/shared/i18n';

import { useSingleFlight } from '../hooks/useSingleFlight';
import { OptionSheet } from '../OptionSheet';
import type { SheetProps } from '../Sheet';

const OPTIONS = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }));

/** Switches and stores the app's language. */
export function LanguageSheet(props: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const t = useTranslation(commonMessages);
  const language = useLanguage();
  const [saveLanguage] = useSingleFlight(useSaveLanguage());
  return (
    <OptionSheet
      {...props}
      title={t('language')}
      options={OPTIONS}
      value={language}
      onChange={saveLanguage}
    />
  );
}
