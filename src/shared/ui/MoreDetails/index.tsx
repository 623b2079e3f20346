import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '~/shared/i18n';

import { Icon } from '../Icon';
import { messages } from '../locales';
import { Pressable } from '../Pressable';
import { Text } from '../Text';

interface MoreDetailsProps {
  children: ReactNode;
  label?: string;
  /** Expands the content whenever it becomes true, as when a collapsed field has an error. */
  shouldExpand?: boolean;
}

export function MoreDetails({ children, label, shouldExpand = false }: MoreDetailsProps) {
  const t = useTranslation(messages);
  const [isExpanded, setIsExpanded] = useState(shouldExpand);
  const [previousShouldExpand, setPreviousShouldExpand] = useState(shouldExpand);
  if (shouldExpand !== previousShouldExpand) {
    setPreviousShouldExpand(shouldExpand);
    if (shouldExpand) setIsExpanded(true);
  }
  return (
    <View>
      <Pressable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-12 flex-row items-center gap-1.5 self-start">
        <Text variant="bodyStrong" color="primary">
          {label ?? t('moreDetails')}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="primary" />
      </Pressable>
      {isExpanded && children}
    </View>
  );
}
