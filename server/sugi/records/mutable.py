"""Records that a later version replaces, by last write wins."""

from typing import Literal, Self

from pydantic import StrictBool, model_validator

from sugi.records.base import MutableRecord
from sugi.records.enums import CategoryKind, GstRate, Unit
from sugi.schemas import (
    BatchNumber,
    BillPrefix,
    CalendarDate,
    FileId,
    Gstin,
    Hsn,
    Id,
    LongText,
    Name,
    Paise,
    Phone,
    Quantity,
    ShortText,
    SignedPaise,
    StateCode,
)


class ShopRecord(MutableRecord):
    """The shop's details. `id` is the shop id."""

    type: Literal["shop"]
    name: Name
    phone: Phone
    gstin: Gstin | None
    state_code: StateCode
    bill_prefix: BillPrefix
    address: LongText | None
    seed_licence: ShortText | None
    fertilizer_licence: ShortText | None
    pesticide_licence: ShortText | None
    upi_id: ShortText | None
    is_composition: StrictBool
    is_round_off_enabled: StrictBool
    bill_terms: LongText | None
    logo_file_id: FileId | None
    signature_file_id: FileId | None


class CategoryRecord(MutableRecord):
    """A product category. With a null `name` the app shows the translated name of `kind`."""

    type: Literal["category"]
    kind: CategoryKind | None
    name: Name | None

    @model_validator(mode="after")
    def require_kind_or_name(self) -> Self:
        if self.kind is None and self.name is None:
            raise ValueError("kind and name are both null")
        return self


class ProductRecord(MutableRecord):
    type: Literal["product"]
    name: Name
    category_id: Id
    unit: Unit
    hsn: Hsn | None
    gst_rate: GstRate
    sale_price_paise: Paise
    is_tax_inclusive: StrictBool
    low_stock_level_milli: Quantity
    manufacturer: ShortText | None
    is_archived: StrictBool


class BatchRecord(MutableRecord):
    type: Literal["batch"]
    product_id: Id
    batch_number: BatchNumber
    expiry_date: CalendarDate | None
    cost_paise: Paise | None
    mrp_paise: Paise | None


class CustomerRecord(MutableRecord):
    """A customer. A null `stateCode` means the shop's state."""

    type: Literal["customer"]
    name: Name
    phone: Phone | None
    village: ShortText | None
    state_code: StateCode | None
    gstin: Gstin | None
    address: LongText | None
    is_archived: StrictBool


class OpeningBalanceRecord(MutableRecord):
    """Opening dues, or an advance if negative. `id` is the customer id."""

    type: Literal["openingBalance"]
    amount_paise: SignedPaise
    date: CalendarDate
