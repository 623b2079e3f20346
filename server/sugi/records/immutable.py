"""Transactions. A stored one never changes; a correction is a record of its own."""

from typing import Annotated, Literal, Self

from pydantic import Field, StrictBool, StrictInt, model_validator

from sugi.records.base import ImmutableRecord
from sugi.records.enums import BillType, GstRate, PaymentMode, StockMovementReason, Unit
from sugi.schemas import (
    BalancePaise,
    BatchNumber,
    CalendarDate,
    DocumentNumber,
    FileId,
    Gstin,
    Hsn,
    Id,
    LongText,
    Name,
    Paise,
    Phone,
    PositivePaise,
    PositiveQuantity,
    RoundOffPaise,
    Schema,
    SequenceNumber,
    ShortText,
    SignedPaise,
    SignedQuantity,
    StateCode,
)

MAX_LINE_COUNT = 200


class BillSeller(Schema):
    name: Name
    phone: Phone
    gstin: Gstin | None
    state_code: StateCode
    address: LongText | None
    seed_licence: ShortText | None
    fertilizer_licence: ShortText | None
    pesticide_licence: ShortText | None
    upi_id: ShortText | None
    is_composition: StrictBool
    bill_terms: LongText | None
    logo_file_id: FileId | None
    signature_file_id: FileId | None


class BillBuyer(Schema):
    name: Name
    phone: Phone | None
    village: ShortText | None
    state_code: StateCode
    gstin: Gstin | None
    address: LongText | None


class BillLine(Schema):
    product_id: Id
    batch_id: Id
    category_id: Id
    name: Name
    manufacturer: ShortText | None
    hsn: Hsn | None
    unit: Unit
    batch_number: BatchNumber
    expiry_date: CalendarDate | None
    quantity_milli: PositiveQuantity
    rate_paise: Paise
    gst_rate: GstRate
    is_tax_inclusive: StrictBool
    discount_paise: Paise
    taxable_paise: Paise
    cgst_paise: Paise
    sgst_paise: Paise
    igst_paise: Paise
    amount_paise: Paise
    cost_paise: Paise | None


class BillRecord(ImmutableRecord):
    """A sale, with a copy of all that it prints. A walk-in bill has a null `customerId`."""

    type: Literal["bill"]
    number: DocumentNumber
    sequence: SequenceNumber
    bill_type: BillType
    customer_id: Id | None
    seller: BillSeller
    buyer: BillBuyer | None
    is_inter_state: StrictBool
    lines: Annotated[list[BillLine], Field(min_length=1, max_length=MAX_LINE_COUNT)]
    discount_paise: Paise
    taxable_paise: Paise
    cgst_paise: Paise
    sgst_paise: Paise
    igst_paise: Paise
    round_off_paise: RoundOffPaise
    total_paise: Paise
    previous_balance_paise: BalancePaise


class PaymentRecord(ImmutableRecord):
    """Money received. `billId` is set if it was paid with that bill."""

    type: Literal["payment"]
    customer_id: Id | None
    bill_id: Id | None
    amount_paise: PositivePaise
    mode: PaymentMode
    upi_reference: ShortText | None

    @model_validator(mode="after")
    def require_customer_or_bill(self) -> Self:
        if self.customer_id is None and self.bill_id is None:
            raise ValueError("customerId and billId are both null")
        return self


class BillCancellationRecord(ImmutableRecord):
    type: Literal["billCancellation"]
    bill_id: Id
    bill_date: CalendarDate
    customer_id: Id | None
    reason: LongText


class PaymentVoidRecord(ImmutableRecord):
    type: Literal["paymentVoid"]
    payment_id: Id
    payment_date: CalendarDate
    customer_id: Id
    reason: LongText


class SalesReturnLine(Schema):
    line_index: Annotated[StrictInt, Field(ge=0, lt=MAX_LINE_COUNT)]
    product_id: Id
    batch_id: Id
    quantity_milli: PositiveQuantity
    taxable_paise: Paise
    cgst_paise: Paise
    sgst_paise: Paise
    igst_paise: Paise
    amount_paise: Paise


class SalesReturnRecord(ImmutableRecord):
    """A credit note. `totalPaise` is negative if the bill's round-off exceeds the last return."""

    type: Literal["salesReturn"]
    number: DocumentNumber
    sequence: SequenceNumber
    bill_id: Id
    bill_date: CalendarDate
    bill_type: BillType
    customer_id: Id | None
    lines: Annotated[list[SalesReturnLine], Field(min_length=1, max_length=MAX_LINE_COUNT)]
    round_off_paise: RoundOffPaise
    total_paise: SignedPaise


class RefundRecord(ImmutableRecord):
    """Money paid back. `billId` and `billDate` are set for a walk-in bill or a return."""

    type: Literal["refund"]
    customer_id: Id | None
    bill_id: Id | None
    bill_date: CalendarDate | None
    amount_paise: PositivePaise
    mode: PaymentMode

    @model_validator(mode="after")
    def require_customer_or_bill(self) -> Self:
        if self.customer_id is None and self.bill_id is None:
            raise ValueError("customerId and billId are both null")
        if (self.bill_id is None) != (self.bill_date is None):
            raise ValueError("exactly one of billId and billDate is null")
        return self


class StockMovementRecord(ImmutableRecord):
    type: Literal["stockMovement"]
    product_id: Id
    batch_id: Id
    reason: StockMovementReason
    quantity_milli: SignedQuantity
    cost_paise: Paise | None
    supplier: ShortText | None
    invoice_number: ShortText | None
    note: LongText | None

    @model_validator(mode="after")
    def require_nonzero_quantity(self) -> Self:
        if self.quantity_milli == 0:
            raise ValueError("quantityMilli is 0")
        return self
