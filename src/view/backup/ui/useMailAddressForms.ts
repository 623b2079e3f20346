import { useState } from 'react';
import { email, object, string } from 'zod';

import { useActiveShop } from '~/entity/auth';
import { requestMailCode, verifyMailCode } from '~/entity/backup';
import { zMailVerifyRequest } from '~/shared/api';
import { useTranslation } from '~/shared/i18n';
import { normalizeDigits } from '~/shared/lib';
import { useFormSubmit, useZodForm } from '~/shared/ui';

import { messages } from '../locales';
import { getMailErrorKey } from '../model/getMailErrorKey';

function isCompleteCode(code: string): boolean {
  return zMailVerifyRequest.shape.code.safeParse(code).success;
}

/** The two steps of confirming an address. `sentAddress` is set during the second. */
export function useMailAddressForms(onConfirmed: () => Promise<void>) {
  const t = useTranslation(messages);
  const { client } = useActiveShop();
  const [sentAddress, setSentAddress] = useState<string | null>(null);
  const addressSchema = string()
    .trim()
    .toLowerCase()
    .pipe(email(t('invalidAddress')));
  const codeSchema = string()
    .trim()
    .overwrite(normalizeDigits)
    .refine(isCompleteCode, t('codeIncomplete'));
  const addressForm = useZodForm(object({ address: addressSchema }), { address: '' });
  const codeForm = useZodForm(object({ code: codeSchema }), { code: '' });

  const submitAddress = useFormSubmit(addressForm, async ({ address }) => {
    try {
      await requestMailCode(client, address);
    } catch (error) {
      const errorKey = getMailErrorKey(error);
      // After `resendTooSoon` the code that was sent a moment ago is still valid.
      if (errorKey !== 'resendTooSoon')
        return addressForm.setError('address', { message: t(errorKey) });
      codeForm.setError('code', { message: t(errorKey) });
    }
    setSentAddress(address);
  });

  const submitCode = useFormSubmit(codeForm, async ({ code }) => {
    if (sentAddress === null) return;
    try {
      await verifyMailCode(client, { address: sentAddress, code });
    } catch (error) {
      return codeForm.setError('code', { message: t(getMailErrorKey(error)) });
    }
    await onConfirmed();
  });

  function returnToAddress() {
    codeForm.reset();
    setSentAddress(null);
  }

  return { sentAddress, addressForm, codeForm, submitAddress, submitCode, returnToAddress };
}
