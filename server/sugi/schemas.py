"""Base model and constrained field types of the wire format."""

import datetime
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StrictInt
from pydantic.alias_generators import to_camel

MAX_AMOUNT_PAISE = 10_000_000_000
MAX_QUANTITY_MILLI = 99_999_999
MAX_SAFE_INTEGER = 2**53 - 1
NO_NUL_PATTERN = r"^[^\x00]*$"


class Schema(BaseModel):
    """A JSON object with camelCase keys and no unknown keys."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True, extra="forbid"
    )


def validate_calendar_date(value: str) -> str:
    datetime.date.fromisoformat(value)
    return value


Id = Annotated[
    str, Field(pattern=r"^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$")
]
FileId = Annotated[str, Field(pattern=r"^[0-9a-f]{64}$")]
Timestamp = Annotated[StrictInt, Field(ge=0, le=MAX_SAFE_INTEGER)]
CalendarDate = Annotated[
    str, Field(pattern=r"^[0-9]{4}-[0-9]{2}-[0-9]{2}$"), AfterValidator(validate_calendar_date)
]

Name = Annotated[str, Field(min_length=1, max_length=120, pattern=NO_NUL_PATTERN)]
ShortText = Annotated[str, Field(max_length=120, pattern=NO_NUL_PATTERN)]
LongText = Annotated[str, Field(max_length=300, pattern=NO_NUL_PATTERN)]
BatchNumber = Annotated[str, Field(max_length=40, pattern=NO_NUL_PATTERN)]

Phone = Annotated[str, Field(pattern=r"^\+91[0-9]{10}$")]
MobilePhone = Annotated[str, Field(pattern=r"^\+91[6-9][0-9]{9}$")]
OtpCode = Annotated[str, Field(pattern=r"^[0-9]{6}$")]
Gstin = Annotated[str, Field(pattern=r"^[0-9]{2}[0-9A-Z]{13}$")]
StateCode = Annotated[str, Field(pattern=r"^[0-9]{2}$")]
Hsn = Annotated[str, Field(pattern=r"^([0-9]{2}){2,4}$")]
BillPrefix = Annotated[str, Field(pattern=r"^[A-Z0-9]{1,6}$")]
DeviceLetter = Annotated[str, Field(pattern=r"^[A-Z]{1,3}$")]
DocumentNumber = Annotated[str, Field(pattern=r"^[A-Z0-9-]{1,24}$")]
SequenceNumber = Annotated[StrictInt, Field(ge=1, le=999_999_999)]

Paise = Annotated[StrictInt, Field(ge=0, le=MAX_AMOUNT_PAISE)]
PositivePaise = Annotated[StrictInt, Field(ge=1, le=MAX_AMOUNT_PAISE)]
SignedPaise = Annotated[StrictInt, Field(ge=-MAX_AMOUNT_PAISE, le=MAX_AMOUNT_PAISE)]
BalancePaise = Annotated[StrictInt, Field(ge=-MAX_SAFE_INTEGER, le=MAX_SAFE_INTEGER)]
RoundOffPaise = Annotated[StrictInt, Field(ge=-99, le=99)]
Quantity = Annotated[StrictInt, Field(ge=0, le=MAX_QUANTITY_MILLI)]
PositiveQuantity = Annotated[StrictInt, Field(ge=1, le=MAX_QUANTITY_MILLI)]
SignedQuantity = Annotated[StrictInt, Field(ge=-MAX_QUANTITY_MILLI, le=MAX_QUANTITY_MILLI)]
