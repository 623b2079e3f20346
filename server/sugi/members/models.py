from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from sugi.database import Model, UuidColumn, generate_id


class MemberRow(Model):
    """A phone number's membership. A number is active in at most one shop."""

    __tablename__ = "members"
    __table_args__ = (
        UniqueConstraint("shop_id", "phone"),
        Index(None, "phone", unique=True, postgresql_where=text("is_active")),
    )

    shop_id: Mapped[UuidColumn] = mapped_column(ForeignKey("shops.shop_id"), primary_key=True)
    id: Mapped[UuidColumn] = mapped_column(primary_key=True, default=generate_id)
    phone: Mapped[str]
    name: Mapped[str | None]
    role: Mapped[str]
    is_active: Mapped[bool] = mapped_column(default=True)
