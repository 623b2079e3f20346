"""Fields common to all records."""

from typing import TypeAlias

from pydantic import StrictBool

from sugi.schemas import CalendarDate, DeviceLetter, Id, Schema, Timestamp

RecordKey: TypeAlias = tuple[str, str]
"""Type and id. The id alone is not unique: an opening balance has its customer's id."""


class BaseRecord(Schema):
    type: str
    id: Id
    updated_at: Timestamp
    device_letter: DeviceLetter
    author_id: Id

    @property
    def key(self) -> RecordKey:
        return (self.type, self.id)


class MutableRecord(BaseRecord):
    mutation_id: Id
    is_deleted: StrictBool


class ImmutableRecord(BaseRecord):
    recorded_at: Timestamp
    date: CalendarDate
