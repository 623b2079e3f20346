import { formatMoney } from '~/shared/lib';

import { Text, type TextProps } from '../Text';
import { TEXT_STYLES } from '../theme/typography';

/** A large amount with more characters is scaled down to the width of this many. */
const FULL_SIZE_CHARACTER_COUNT = 10;

interface AmountProps extends Omit<TextProps, 'children'> {
  paise: number;
  /** Prefixes a positive amount with a plus sign. */
  isSigned?: boolean;
}

export function Amount({ paise, isSigned, variant = 'bodyStrong', style, ...props }: AmountProps) {
  const isLarge = variant === 'display' || variant === 'title' || variant === 'heading';
  const text = `${isSigned && paise > 0 ? '+' : ''}${formatMoney(paise)}`;
  const scale = isLarge ? Math.min(1, FULL_SIZE_CHARACTER_COUNT / text.length) : 1;
  return (
    <Text
      variant={variant}
      numberOfLines={1}
      adjustsFontSizeToFit={isLarge}
      minimumFontScale={0.6}
      style={[{ fontSize: TEXT_STYLES[variant].fontSize * scale }, style]}
      {...props}>
      {text}
    </Text>
  );
}
