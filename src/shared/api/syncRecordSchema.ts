import { discriminatedUnion } from 'zod';

import * as schemas from './generated/zod.gen';

/** Selects the schema by `type`. The generated union tries each member, which is far slower. */
export const syncRecordSchema = discriminatedUnion('type', [
  schemas.zShopRecord,
  schemas.zCategoryRecord,
  schemas.zProductRecord,
  schemas.zBatchRecord,
  schemas.zCustomerRecord,
  schemas.zOpeningBalanceRecord,
  schemas.zBillRecord,
  schemas.zPaymentRecord,
  schemas.zBillCancellationRecord,
  schemas.zPaymentVoidRecord,
  schemas.zSalesReturnRecord,
  schemas.zRefundRecord,
  schemas.zStockMovementRecord,
]);
