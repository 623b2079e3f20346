from functools import partial

import pytest

from sugi.backups.archives import Archive
from sugi.mail.monthly import send_monthly_archive
from sugi.mail.smtp import SmtpMailSender
from sugi.maintenance import run_with_session
from sugi.senders import SendError
from tests.support.mail_address import confirm_new_address
from tests.support.process import TIMEOUT_SECONDS, find_free_port
from tests.support.smtp import get_mail_text

MAX_ATTACHMENT_BYTES = 100


@pytest.fixture
def send_archive(settings, owner, smtp_server, tmp_path):
    def send_archive_of_date(date, content=b"PK"):
        path = tmp_path / f"sugi-backup-{date}-020000.zip"
        path.write_bytes(content)
        operation = partial(
            send_monthly_archive,
            mail_sender=SmtpMailSender(smtp_server.settings, timeout_seconds=TIMEOUT_SECONDS),
            shop_id=owner.shop_id,
            archive=Archive(path),
            max_attachment_bytes=MAX_ATTACHMENT_BYTES,
        )
        run_with_session(settings, operation)

    return send_archive_of_date


def list_attachment_names(smtp_server):
    return [
        part.get_filename() for mail in smtp_server.messages for part in mail.iter_attachments()
    ]


def test_only_the_first_archive_of_a_month_is_sent(owner, mail_sender, smtp_server, send_archive):
    confirm_new_address(owner, mail_sender)

    for date in ("2027-01-30", "2027-01-31", "2027-02-01"):
        send_archive(date)

    assert list_attachment_names(smtp_server) == [
        "sugi-backup-2027-01-30-020000.zip",
        "sugi-backup-2027-02-01-020000.zip",
    ]


def test_nothing_is_sent_without_an_address(smtp_server, send_archive):
    send_archive("2027-01-01")

    assert smtp_server.messages == []


def test_the_month_stays_due_while_smtp_is_down(owner, mail_sender, smtp_server, send_archive):
    confirm_new_address(owner, mail_sender)
    open_port, smtp_server.port = smtp_server.port, find_free_port()
    with pytest.raises(SendError):
        send_archive("2027-01-01")
    smtp_server.port = open_port

    send_archive("2027-01-02")

    assert list_attachment_names(smtp_server) == ["sugi-backup-2027-01-02-020000.zip"]


def test_an_oversize_archive_is_replaced_by_a_notice(owner, mail_sender, smtp_server, send_archive):
    confirm_new_address(owner, mail_sender)

    send_archive("2027-01-01", bytes(MAX_ATTACHMENT_BYTES + 1))

    assert list_attachment_names(smtp_server) == []
    assert "खूप मोठा" in get_mail_text(smtp_server.messages[0])
