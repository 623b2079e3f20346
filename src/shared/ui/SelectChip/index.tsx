import { useState } from 'react';

import { Chip } from '../Chip';
import type { IconName } from '../Icon';
import type { Option } from '../model/option';
import { OptionSheet } from '../OptionSheet';

interface SelectChipProps<Value> {
  title: string;
  /** The first option is the default. The chip is highlighted for any other. */
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  icon?: IconName;
}

export function SelectChip<Value>({ icon, ...props }: SelectChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedIndex = props.options.findIndex((option) => option.value === props.value);
  return (
    <>
      <Chip
        hasMenu
        icon={icon}
        label={props.options[selectedIndex]?.label ?? props.title}
        isSelected={selectedIndex > 0}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
