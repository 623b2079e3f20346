from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from sugi.database import Model


class OtpCodeRow(Model):
    """A one-time code. The rate limits count the rows of the last hour, expired ones included."""

    __tablename__ = "otp_codes"
    __table_args__ = (Index(None, "client_address", "created_at"),)

    # A phone number for a sign-in, or a mail address that is being confirmed.
    recipient: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(primary_key=True)
    client_address: Mapped[str]
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    is_used: Mapped[bool] = mapped_column(default=False)
