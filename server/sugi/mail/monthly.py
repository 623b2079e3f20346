"""The monthly mail with a shop's archive."""

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from sugi.backups.archives import Archive
from sugi.mail import messages
from sugi.mail.models import MailAddressRow
from sugi.senders import MailSender


async def send_monthly_archive(
    session: AsyncSession,
    *,
    mail_sender: MailSender,
    shop_id: str,
    archive: Archive,
    max_attachment_bytes: int,
) -> None:
    """Send `archive` unless its month has been sent. After a SendError the month stays due."""
    row = await session.get(MailAddressRow, shop_id)
    await session.commit()
    if row is None or row.last_sent_month == archive.month:
        return
    is_attachable = archive.size_bytes <= max_attachment_bytes
    await mail_sender.send_mail(
        recipient=row.address,
        subject=messages.ARCHIVE_SUBJECT.format(date=archive.created_at),
        text=messages.ARCHIVE_TEXT if is_attachable else messages.OVERSIZE_ARCHIVE_TEXT,
        attachments=[archive.path] if is_attachable else [],
    )
    await session.execute(
        update(MailAddressRow)
        .where(MailAddressRow.shop_id == shop_id, MailAddressRow.address == row.address)
        .values(last_sent_month=archive.month)
    )
    await session.commit()
