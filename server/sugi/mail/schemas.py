from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from sugi.schemas import OtpCode, Schema


def require_ascii(address: str) -> str:
    """A non-ASCII address needs the SMTPUTF8 extension on every relay."""
    if not address.isascii():
        raise ValueError("the address has characters outside ASCII")
    return address


MailAddress = Annotated[EmailStr, Field(max_length=254), AfterValidator(require_ascii)]


class MailCodeRequest(Schema):
    address: MailAddress


class MailVerifyRequest(Schema):
    address: MailAddress
    code: OtpCode
