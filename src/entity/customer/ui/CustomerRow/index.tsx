import type { ReactNode } from 'react';

import { getBalanceColor, getOutstanding } from '~/entity/ledger';
import type { CustomerRecord } from '~/shared/api';
import { useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { Amount, Avatar, ListRow } from '~/shared/ui';

import { messages } from '../../locales';
import { formatCustomerCaption } from '../../model/formatCustomerCaption';

interface CustomerRowProps {
  customer: CustomerRecord;
  onPress: () => void;
  /** Replaces the village and phone number. */
  subtitle?: ReactNode;
  /** Replaces the word under the amount. */
  valueCaption?: string;
  /** A row with an action omits the avatar, so that the name has enough width. */
  action?: ReactNode;
}

export function CustomerRow({ customer, subtitle, valueCaption, ...props }: CustomerRowProps) {
  const t = useTranslation(messages);
  const outstandingPaise = getOutstanding(useShopStore(), customer.id);
  const isSettled = outstandingPaise === 0;
  const balanceKey = outstandingPaise > 0 ? 'due' : 'advance';
  return (
    <ListRow
      {...props}
      leading={props.action ? undefined : <Avatar name={customer.name} />}
      title={customer.name}
      subtitle={subtitle ?? formatCustomerCaption(customer)}
      value={
        isSettled ? undefined : (
          <Amount paise={Math.abs(outstandingPaise)} color={getBalanceColor(outstandingPaise)} />
        )
      }
      valueCaption={valueCaption ?? t(isSettled ? 'noDues' : balanceKey)}
    />
  );
}
