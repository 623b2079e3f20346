"""The union of all record types."""

from typing import Annotated

from pydantic import Field, TypeAdapter
from typing_extensions import TypeAliasType

from sugi.records.immutable import (
    BillCancellationRecord,
    BillRecord,
    PaymentRecord,
    PaymentVoidRecord,
    RefundRecord,
    SalesReturnRecord,
    StockMovementRecord,
)
from sugi.records.mutable import (
    BatchRecord,
    CategoryRecord,
    CustomerRecord,
    OpeningBalanceRecord,
    ProductRecord,
    ShopRecord,
)

SyncRecord = TypeAliasType(
    "SyncRecord",
    Annotated[
        ShopRecord
        | CategoryRecord
        | ProductRecord
        | BatchRecord
        | CustomerRecord
        | OpeningBalanceRecord
        | BillRecord
        | PaymentRecord
        | BillCancellationRecord
        | PaymentVoidRecord
        | SalesReturnRecord
        | RefundRecord
        | StockMovementRecord,
        Field(discriminator="type"),
    ],
)

record_adapter: TypeAdapter[SyncRecord] = TypeAdapter(SyncRecord)
