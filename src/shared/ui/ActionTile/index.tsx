import type { ButtonProps } from '../Button';
import { useSingleFlight } from '../hooks/useSingleFlight';
import { Icon, type IconName } from '../Icon';
import { Pressable } from '../Pressable';
import { Spinner } from '../Spinner';
import { Text } from '../Text';

interface ActionTileProps extends Pick<ButtonProps, 'label' | 'onPress' | 'isDisabled'> {
  icon: IconName;
}

/** One of three or four equal actions in a row. The label is under the icon to fit 360 points. */
export function ActionTile({ icon, label, onPress, isDisabled = false }: ActionTileProps) {
  const [handlePress, isPending] = useSingleFlight(onPress);
  return (
    <Pressable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={() => handlePress()}
      style={{ opacity: isDisabled ? 0.45 : 1 }}
      className="min-h-16 flex-1 items-center justify-center gap-0.5 rounded-xl bg-surface px-1 pb-1.5 pt-2.5">
      {isPending ? <Spinner size={22} /> : <Icon name={icon} />}
      <Text variant="captionStrong" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
