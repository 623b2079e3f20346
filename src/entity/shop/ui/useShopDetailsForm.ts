import type { ShopRecord } from '~/shared/api';
import { useTranslation } from '~/shared/i18n';
import { formatPhone } from '~/shared/lib';
import { useZodForm } from '~/shared/ui';
import { messages } from '../locales';
import { createShopDetailsSchema } from '../model/shopSchemas';

export function useShopDetailsForm(shop: ShopRecord) {
  const t = useTranslation(messages);
  return useZodForm(createShopDetailsSchema(t), {
    name: shop.name,
    phone: formatPhone(shop.phone),
    gstin: shop.gstin ?? '',
    stateCode: shop.stateCode,
    billPrefix: shop.billPrefix,
    address: shop.address ?? '',
    seedLicence: shop.seedLicence ?? '',
    fertilizerLicence: shop.fertilizerLicence ?? '',
    pesticideLicence: shop.pesticideLicence ?? '',
    upiId: shop.upiId ?? '',
    billTerms: shop.billTerms ?? '',
    isComposition: shop.isComposition,
    isRoundOffEnabled: shop.isRoundOffEnabled,
  });
}
