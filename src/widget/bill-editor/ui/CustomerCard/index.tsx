import { View } from 'react-native';

import { BuyerAvatar } from '~/entity/bill';
import { formatBalance } from '~/entity/ledger';
import { commonMessages, useLanguage, useTranslation } from '~/shared/i18n';
import { Card, Text } from '~/shared/ui';

import { messages } from '../../locales';
import type { EditorProps } from '../../model/EditorProps';
import { useEditorState } from '../useEditorState';

export function CustomerCard({ editor, onOpenSheet }: EditorProps) {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const language = useLanguage();
  const { customer, buyerName, balancePaise } = useEditorState(editor, ({ evaluation }) => ({
    customer: evaluation.customer,
    buyerName: evaluation.sale.buyer?.name,
    balancePaise: evaluation.previousBalancePaise,
  }));

  return (
    <Card className="flex-row items-center gap-3" onPress={() => onOpenSheet('customer')}>
      <BuyerAvatar name={customer?.name} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {buyerName ?? translateCommon('walkIn')}
        </Text>
        {customer ? (
          <Text variant="caption" color="secondary">
            {customer.village ? `${customer.village} · ` : ''}
            <Text variant="caption" color={balancePaise > 0 ? 'danger' : 'secondary'}>
              {formatBalance(balancePaise, language)}
            </Text>
          </Text>
        ) : (
          <Text variant="caption" color="secondary">
            {t('walkInHint')}
          </Text>
        )}
      </View>
      <Text variant="bodyStrong" color="primary">
        {customer ? translateCommon('change') : t('choose')}
      </Text>
    </Card>
  );
}
