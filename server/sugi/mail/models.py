from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sugi.database import Model, UuidColumn


class MailAddressRow(Model):
    """The confirmed address that receives a shop's monthly archive."""

    __tablename__ = "mail_addresses"

    shop_id: Mapped[UuidColumn] = mapped_column(ForeignKey("shops.shop_id"), primary_key=True)
    address: Mapped[str]
    # YYYY-MM of the last archive that was sent to `address`.
    last_sent_month: Mapped[str | None]
