import type { ShopCreateRequest } from '~/shared/api';

import { createPhoneNumber } from '../../dev/api/createPhoneNumber';
import { createSampleShop } from '../../dev/api/createSampleShop';
import type { DevApi } from '../../dev/api/DevApi';
import { ShopClient } from '../../dev/api/ShopClient';
import { pushDemoRecords } from '../../dev/demo';
import { buildBatch, buildCustomer, buildProduct, buildStockMovement } from '../../dev/factories';

export class ShopFactory {
  private demoShop: Promise<ShopClient> | undefined;

  constructor(private readonly api: DevApi) {}

  /** Creates a shop that holds only its four categories. Returns the owner's device, letter O. */
  createShop(details: Partial<ShopCreateRequest> = {}): Promise<ShopClient> {
    return createSampleShop(this.api, details);
  }

  /** Creates a shop with one product (₹100 plus 18% GST), one batch of 10 and one customer. */
  async createStockedShop(details: Partial<ShopCreateRequest> = {}) {
    const owner = await this.createShop(details);
    const shop = await owner.pullShop();
    const [category] = await owner.pullRecords('category');
    if (!category) throw new Error(`Shop ${shop.id} has no category record`);

    const product = buildProduct({ categoryId: category.id });
    const batch = buildBatch({ productId: product.id });
    const customer = buildCustomer();
    await owner.saveRecords([product, batch, buildStockMovement(batch), customer]);
    return { owner, shop, category, product, batch, customer };
  }

  /** Returns the owner of a shop with a season of data. Tests share it, so they must not write. */
  getDemoShop(): Promise<ShopClient> {
    this.demoShop ??= this.createShop().then(async (owner) => {
      await pushDemoRecords(owner);
      return owner;
    });
    return this.demoShop;
  }

  /** Adds a staff member to the shop of `owner`, and returns that member's device. */
  async createStaff(owner: ShopClient, name = 'सचिन'): Promise<ShopClient> {
    const phone = createPhoneNumber();
    await owner.addStaff(phone, name);
    return new ShopClient(this.api, await this.api.signIn(phone));
  }
}
