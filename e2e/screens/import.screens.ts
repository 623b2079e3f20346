import { refusalMessages } from '~/entity/data-import/locales/refusals';
import { messages } from '~/view/data-import/locales';

import { expect, type ScreenContext, type ScreenState } from '../support';

const PRODUCTS_CSV = `Item,Group,Unit,GST,Rate,Batch,Expiry,Qty,Rack
Urea 45 kg,Fertilizer,bag,5,266.50,00417,,120,A1
सोयाबीन बियाणे,Seed,bag,,3300,L-22,06/2027,40,A2
Imidacloprid 500 ml,Pesticide,bottle,18,1250.50,IM-77,31-02-2028,14,B1`;

async function pickProducts({ app, page, device, shops }: ScreenContext, csv: string) {
  const button = page.getByRole('button', { name: app.getTranslator(messages)('chooseFile') });
  await app.openSignedIn(await shops.createShop(), '/import?kind=products');
  await device.pickFile({ name: 'stock.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) }, () =>
    button.click()
  );
}

export const screens: ScreenState[] = [
  {
    name: 'refused',
    async openState(context) {
      const { app, page } = context;
      await pickProducts(context, 'Name,Price');
      await expect(page.getByText(app.getTranslator(refusalMessages)('noRows'))).toBeVisible();
    },
  },
  {
    name: 'preview',
    async openState(context) {
      await pickProducts(context, PRODUCTS_CSV);
      await expect(context.page.getByText('Imidacloprid 500 ml')).toBeVisible();
    },
  },
  {
    name: 'columns',
    async openState(context) {
      const { app, page } = context;
      const t = app.getTranslator(messages);
      await pickProducts(context, PRODUCTS_CSV);
      await page.getByRole('button', { name: t('changeColumns') }).click();
      await expect(page.getByRole('dialog', { name: t('columns') })).toBeVisible();
    },
  },
];
