from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from dev.senders import extract_code
from sugi.app import create_app
from sugi.mail.smtp import SmtpMailSender
from tests.support.api import get_error, get_json
from tests.support.mail_address import (
    confirm_new_address,
    generate_address,
    request_mail_code,
    verify_mail_code,
)
from tests.support.process import TIMEOUT_SECONDS
from tests.support.smtp import get_mail_text


@pytest.fixture
def smtp_owner(settings, sms_sender, smtp_server, owner):
    """The owner, on an app that sends through SMTP."""
    sender = SmtpMailSender(smtp_server.settings, timeout_seconds=TIMEOUT_SECONDS)
    with TestClient(
        create_app(settings=settings, sms_sender=sms_sender, mail_sender=sender)
    ) as client:
        yield replace(owner, client=client)


def get_address(owner):
    return get_json(owner.send_request("GET", "/backups/status"))["mailAddress"]


def send_code_request(owner, address):
    return owner.send_request("POST", "/mail-address/request", {"address": address})


def test_the_code_from_the_mail_confirms_the_address(smtp_owner, smtp_server):
    address = generate_address()
    get_json(send_code_request(smtp_owner, address))
    [message] = smtp_server.messages

    verify_mail_code(smtp_owner, address, extract_code(get_mail_text(message)))

    assert get_address(smtp_owner) == message["To"].addresses[0].addr_spec == address


def test_a_refused_mail_can_be_retried_at_once(smtp_owner, smtp_server):
    address = generate_address()
    smtp_server.reply = "451 Try again"
    assert get_error(send_code_request(smtp_owner, address)) == (503, "mail_send_failed")

    smtp_server.reply = "250 OK"

    assert send_code_request(smtp_owner, address).status_code == 200


def test_a_wrong_code_keeps_the_old_address(owner, mail_sender):
    old_address, new_address = confirm_new_address(owner, mail_sender), generate_address()
    code = request_mail_code(owner, mail_sender, new_address)

    response = verify_mail_code(owner, new_address, f"{(int(code) + 1) % 10**6:06d}")

    assert get_error(response) == (400, "code_incorrect")
    assert get_address(owner) == old_address


def test_a_code_does_not_confirm_another_address(owner, mail_sender):
    code = request_mail_code(owner, mail_sender, generate_address())

    assert get_error(verify_mail_code(owner, generate_address(), code)) == (400, "code_expired")


def test_a_new_address_replaces_the_old_one(owner, mail_sender):
    confirm_new_address(owner, mail_sender)

    address = confirm_new_address(owner, mail_sender)

    assert get_address(owner) == address


def test_the_resend_delay_ignores_letter_case(owner, mail_sender):
    address = generate_address()
    request_mail_code(owner, mail_sender, address)

    assert get_error(send_code_request(owner, address.upper())) == (429, "resend_too_soon")


def test_the_address_can_be_removed(owner, mail_sender):
    confirm_new_address(owner, mail_sender)

    owner.send_request("DELETE", "/mail-address")

    assert get_address(owner) is None


@pytest.mark.parametrize(
    "address", ["", "patil", "a@example.com\nb", "a@example.com,b@example.com"]
)
def test_a_malformed_address_is_refused(owner, address):
    assert get_error(send_code_request(owner, address)) == (422, "invalid_request")


@pytest.mark.parametrize("address", ["पाटील@example.com", "patil@उदाहरण.example.com"])
def test_an_address_that_is_not_ascii_is_refused(smtp_owner, address):
    assert get_error(send_code_request(smtp_owner, address)) == (422, "invalid_request")


def test_staff_are_refused(staff):
    responses = [
        send_code_request(staff, generate_address()),
        verify_mail_code(staff, generate_address(), "123456"),
        staff.send_request("DELETE", "/mail-address"),
    ]

    assert {get_error(response) for response in responses} == {(403, "forbidden")}
