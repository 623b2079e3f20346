from datetime import datetime

from sqlalchemy import ForeignKeyConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sugi.database import Model, UuidColumn, generate_id


class DeviceRow(Model):
    """An installation of the app in a shop. `member_id` is the member who signed in last."""

    __tablename__ = "devices"
    __table_args__ = (
        ForeignKeyConstraint(["shop_id", "member_id"], ["members.shop_id", "members.id"]),
        UniqueConstraint("shop_id", "installation_id"),
        UniqueConstraint("shop_id", "letter"),
    )

    shop_id: Mapped[UuidColumn] = mapped_column(primary_key=True)
    id: Mapped[UuidColumn] = mapped_column(primary_key=True, default=generate_id)
    installation_id: Mapped[UuidColumn]
    member_id: Mapped[UuidColumn]
    letter: Mapped[str]
    name: Mapped[str]
    is_active: Mapped[bool] = mapped_column(default=True)
    # An access token with a lower version is revoked.
    token_version: Mapped[int] = mapped_column(default=0)
    last_sync_at: Mapped[datetime | None]
