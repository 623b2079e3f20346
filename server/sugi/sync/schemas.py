from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field, SkipValidation

from sugi.members.schemas import Member
from sugi.records.schemas import SyncRecord
from sugi.schemas import Id, Schema, Timestamp

MAX_PUSH_RECORD_COUNT = 500


class PushRequest(Schema):
    # The service validates each record separately, to report one rejection per record.
    records: Annotated[list[SkipValidation[SyncRecord]], Field(max_length=MAX_PUSH_RECORD_COUNT)]


class PushResponse(Schema):
    sync_epoch: str
    server_time: Timestamp


class RejectionCode(StrEnum):
    INVALID_RECORD = "invalid_record"
    INCONSISTENT_TOTALS = "inconsistent_totals"
    FORBIDDEN_FOR_ROLE = "forbidden_for_role"
    MISSING_REFERENCE = "missing_reference"
    MISMATCHED_REFERENCE = "mismatched_reference"


class RecordRejection(Schema):
    """`index` is into the request's `records`. `id` is null if the record has no valid id."""

    index: int
    id: Id | None
    code: RejectionCode


class PushRejectedResponse(Schema):
    code: Literal["records_rejected"]
    message: str
    rejections: list[RecordRejection]


class OutstandingSum(Schema):
    customer_id: Id
    outstanding_paise: int


class StockSum(Schema):
    batch_id: Id
    quantity_milli: int


class PullResponse(Schema):
    """`members` is set on the last page. `accessToken` is set when the token is renewed."""

    records: list[SyncRecord]
    cursor: int
    latest_cursor: int
    has_more: bool
    sync_epoch: str
    server_time: Timestamp
    outstanding_sums: list[OutstandingSum]
    stock_sums: list[StockSum]
    members: list[Member] | None
    access_token: str | None
