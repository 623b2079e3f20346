"""Streaming reads of one shop at one point in time."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import TypeVar

from sqlalchemy import JSON, NullPool, cast, create_engine, func, select
from sqlalchemy.orm import Session

from sugi.backups.contents import Mutation
from sugi.backups.errors import BackupError
from sugi.database import CONNECT_TIMEOUT_SECONDS, parse_database_url
from sugi.members.models import MemberRow
from sugi.members.schemas import Member
from sugi.records.base import BaseRecord
from sugi.records.models import MutationRow, RecordRow, SumRow
from sugi.shops.models import ShopRow

STREAMING_OPTIONS = {"yield_per": 500}

Record = TypeVar("Record", bound=BaseRecord)


@dataclass(frozen=True)
class Snapshot:
    session: Session
    shop_id: str

    def stream_bodies(self) -> Iterator[str]:
        yield from self.session.scalars(
            select(RecordRow.body)
            .where(RecordRow.shop_id == self.shop_id)
            .order_by(RecordRow.target_id.is_not(None), RecordRow.change_number),
            execution_options=STREAMING_OPTIONS,
        )

    def stream_records(self, record_type: str, model: type[Record]) -> Iterator[Record]:
        """Yield the records of one type, by date if they have one."""
        bodies = self.session.scalars(
            select(RecordRow.body)
            .where(RecordRow.shop_id == self.shop_id, RecordRow.type == record_type)
            .order_by(cast(RecordRow.body, JSON)["date"].as_string(), RecordRow.change_number),
            execution_options=STREAMING_OPTIONS,
        )
        return map(model.model_validate_json, bodies)

    def stream_mutations(self) -> Iterator[Mutation]:
        rows = self.session.scalars(
            select(MutationRow).where(MutationRow.shop_id == self.shop_id),
            execution_options=STREAMING_OPTIONS,
        )
        return (Mutation.model_validate(row, from_attributes=True) for row in rows)

    def list_members(self) -> list[Member]:
        rows = self.session.scalars(select(MemberRow).where(MemberRow.shop_id == self.shop_id))
        return [Member.model_validate(row, from_attributes=True) for row in rows]

    def load_sums(self, kind: str) -> dict[str, int]:
        rows = self.session.scalars(
            select(SumRow).where(SumRow.shop_id == self.shop_id, SumRow.kind == kind)
        )
        return {row.subject_id: row.value for row in rows}


@contextmanager
def open_snapshot(database_url: str, shop_id: str) -> Iterator[Snapshot]:
    """Wait for any other backup of the shop, then take a snapshot. Writers are not blocked."""
    engine = create_engine(
        parse_database_url(database_url),
        poolclass=NullPool,
        isolation_level="REPEATABLE READ",
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "client_encoding": "utf8"},
    )
    with engine.connect() as connection, Session(connection) as session:
        # A session-level lock: it outlives this commit and ends with the connection.
        session.execute(select(func.pg_advisory_lock(func.hashtextextended(shop_id, 0))))
        session.commit()
        if session.get(ShopRow, shop_id) is None:
            raise BackupError(f"Shop {shop_id} does not exist.")
        yield Snapshot(session, shop_id)
