import { useState } from 'react';

import { getOpeningBalance } from '~/entity/ledger/core';
import type { CustomerRecord } from '~/shared/api';
import { useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { useToast, useZodForm } from '~/shared/ui';

import { getCustomer } from '../api/getCustomer';
import { saveCustomer } from '../api/saveCustomer';
import { messages } from '../locales';
import {
  createCustomerFormInput,
  customerSchema,
  type CustomerFormOutput,
} from '../model/customerSchema';

/** Edits `customer` when it has an id; otherwise adds a customer, starting from its fields. */
export function useCustomerForm(customer: Partial<CustomerRecord>) {
  const t = useTranslation(messages);
  const store = useShopStore();
  const { showSuccess } = useToast();
  const { id } = customer;
  const shopStateCode = store.shop.stateCode;
  const [initialOpeningPaise] = useState(id ? (getOpeningBalance(store, id)?.amountPaise ?? 0) : 0);
  const form = useZodForm(
    customerSchema,
    createCustomerFormInput(customer, initialOpeningPaise, shopStateCode)
  );

  async function saveForm({ details, openingBalancePaise }: CustomerFormOutput) {
    const isDefaultState = details.stateCode === shopStateCode && details.gstin === null;
    const isOpeningChanged = openingBalancePaise !== initialOpeningPaise;
    const savedId = await saveCustomer(
      store,
      { ...details, stateCode: isDefaultState ? null : details.stateCode },
      { id, openingBalancePaise: isOpeningChanged ? openingBalancePaise : undefined }
    );
    showSuccess(t('customerSaved'));
    return getCustomer(store, savedId);
  }

  return { form, saveForm };
}
