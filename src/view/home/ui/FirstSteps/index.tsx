import { router } from 'expo-router';
import { View } from 'react-native';

import { useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { Button, IconTile, ListRow, Notice, Text } from '~/shared/ui';

import { messages } from '../../locales';

/** The checklist of an empty shop: first product, first stock and first bill. */
export function FirstSteps() {
  const t = useTranslation(messages);
  const { catalogue, isOwner, shop } = useShopStore();
  if (!isOwner) return <Text color="secondary">{t('staffNoBills')}</Text>;

  const product = catalogue.product.list().find(({ isDeleted }) => !isDeleted);
  const hasBatch = catalogue.batch.list().some(({ isDeleted }) => !isDeleted);
  const steps = [
    {
      key: 'firstProduct',
      icon: 'cube-outline',
      isDone: product !== undefined,
      href: '/products/new',
    },
    {
      key: 'firstStock',
      icon: 'layers-outline',
      isDone: hasBatch,
      href: `/products/${product?.id}/add-stock`,
    },
    { key: 'firstBill', icon: 'receipt-outline', isDone: false, href: '/bills/new' },
  ] as const;
  const nextStep = steps.find(({ isDone }) => !isDone);

  return (
    <View>
      {/* A saved bill keeps the shop's details, so they cannot be added to it later. */}
      {hasBatch && shop.address === null && (
        <Notice
          icon="storefront-outline"
          message={t('missingAddress')}
          actionLabel={t('enterAddress')}
          onPress={() => router.navigate('/settings/shop')}
        />
      )}
      {steps.map((step) => {
        const isNext = step === nextStep;
        return (
          <ListRow
            key={step.key}
            leading={
              <IconTile
                shape="circle"
                icon={step.isDone ? 'checkmark' : step.icon}
                tone={step.isDone || isNext ? 'primary' : 'secondary'}
              />
            }
            title={t(step.key)}
            titleColor={isNext ? 'primary' : 'secondary'}
            subtitle={t(`${step.key}Hint`)}
            hasChevron={isNext}
            onPress={isNext ? () => router.navigate(step.href) : undefined}
          />
        );
      })}
      {!product && (
        <Button
          variant="text"
          label={t('importProducts')}
          onPress={() => router.navigate('/import?kind=products')}
        />
      )}
    </View>
  );
}
