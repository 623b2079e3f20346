"""Tables of synced data. They have no foreign key to `shops`: a writer holds that row's lock."""

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sugi.database import Model, UuidColumn


class RecordRow(Model):
    """The current version of a record. `body` is its validated JSON, which a pull sends as is."""

    __tablename__ = "records"
    __table_args__ = (
        # Every row satisfies the predicate. It reserves this index for queries that repeat it, so
        # that a lookup by id in a shop without statistics cannot scan the shop through it.
        Index(
            None,
            "shop_id",
            "change_number",
            unique=True,
            postgresql_where=text("change_number > 0"),
        ),
        Index(None, "shop_id", "target_id", postgresql_where=text("target_id IS NOT NULL")),
    )

    shop_id: Mapped[UuidColumn] = mapped_column(primary_key=True)
    id: Mapped[UuidColumn] = mapped_column(primary_key=True)
    type: Mapped[str] = mapped_column(primary_key=True)
    change_number: Mapped[int]
    device_letter: Mapped[str]
    # The bill or payment that a cancellation, return or void corrects.
    target_id: Mapped[UuidColumn | None]
    body: Mapped[str]


class MutationRow(Model):
    """A version of a mutable record that was received, whether it won or lost."""

    __tablename__ = "mutations"

    shop_id: Mapped[UuidColumn] = mapped_column(primary_key=True)
    mutation_id: Mapped[UuidColumn] = mapped_column(primary_key=True)
    record_id: Mapped[UuidColumn] = mapped_column(primary_key=True)
    record_type: Mapped[str] = mapped_column(primary_key=True)


class SumRow(Model):
    """A customer's outstanding in paise, or a batch's stock in thousandths."""

    __tablename__ = "sums"
    __table_args__ = (Index(None, "shop_id", "change_number"),)

    shop_id: Mapped[UuidColumn] = mapped_column(primary_key=True)
    subject_id: Mapped[UuidColumn] = mapped_column(primary_key=True)
    kind: Mapped[str] = mapped_column(primary_key=True)
    value: Mapped[int]
    change_number: Mapped[int]
