from httpx2 import Response

from dev.senders import FakeMailSender, extract_code
from sugi.database import generate_id
from tests.support.api import SignedInDevice, get_json


def generate_address() -> str:
    return f"{generate_id()}@example.com"


def request_mail_code(owner: SignedInDevice, mail_sender: FakeMailSender, address: str) -> str:
    get_json(owner.send_request("POST", "/mail-address/request", {"address": address}))
    return extract_code(mail_sender.sent_mails[-1].text)


def verify_mail_code(owner: SignedInDevice, address: str, code: str) -> Response:
    return owner.send_request("POST", "/mail-address/verify", {"address": address, "code": code})


def confirm_new_address(owner: SignedInDevice, mail_sender: FakeMailSender) -> str:
    address = generate_address()
    code = request_mail_code(owner, mail_sender, address)
    assert verify_mail_code(owner, address, code).status_code == 204
    return address
