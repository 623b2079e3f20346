import { formatMoney } from '~/shared/lib';

import { Text, type TextProps } from '../Text';

interface AmountProps extends Omit<TextProps, 'children'> {
  paise: number;
  /** Prefixes a positive amount with a plus sign. */
  isSigned?: boolean;
}

export function Amount({ paise, isSigned, variant = 'bodyStrong', ...props }: AmountProps) {
  const isLarge = variant === 'display' || variant === 'title' || variant === 'heading';
  return (
    <Text
      variant={variant}
      numberOfLines={1}
      adjustsFontSizeToFit={isLarge}
      minimumFontScale={0.6}
      {...props}>
      {`${isSigned && paise > 0 ? '+' : ''}${formatMoney(paise)}`}
    </Text>
  );
}
