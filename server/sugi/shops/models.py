from datetime import datetime

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from sugi.database import Model, UuidColumn, generate_id


class ShopRow(Model):
    """Sync state of a shop. Its name and other details are in its ShopRecord.

    Every write of a shop's records increments `change_counter` first, which locks this row until
    commit, so change numbers become visible in ascending order.
    """

    __tablename__ = "shops"

    shop_id: Mapped[UuidColumn] = mapped_column(primary_key=True, default=generate_id)
    change_counter: Mapped[int] = mapped_column(default=0)
    sync_epoch: Mapped[UuidColumn] = mapped_column(default=generate_id)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
