import { useSingleFlight } from '../hooks/useSingleFlight';
import { Icon, type IconName } from '../Icon';
import { Pressable } from '../Pressable';
import { Spinner } from '../Spinner';
import { Text } from '../Text';

const VARIANTS = {
  primary: { className: 'bg-primary px-3', color: 'on-primary', text: 'subheading' },
  secondary: { className: 'bg-primary-container px-3', color: 'primary', text: 'subheading' },
  danger: { className: 'bg-danger-container px-3', color: 'danger', text: 'subheading' },
  neutral: { className: 'bg-surface px-3', color: 'foreground', text: 'bodyStrong' },
  text: { className: 'px-1', color: 'primary', text: 'bodyStrong' },
} as const;

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps) {
  const [handlePress, isPending] = useSingleFlight(onPress);
  const isBusy = isLoading || isPending;
  const appearance = VARIANTS[variant];
  return (
    <Pressable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isLoading}
      onPress={() => handlePress()}
      style={{ minHeight: variant === 'text' ? 48 : 52, opacity: isDisabled ? 0.45 : 1 }}
      className={`min-w-12 flex-row items-center justify-center gap-2 rounded-xl py-1 ${appearance.className} ${className}`}>
      {isBusy && <Spinner color={appearance.color} />}
      {!isBusy && icon && <Icon name={icon} color={appearance.color} />}
      <Text variant={appearance.text} color={appearance.color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
