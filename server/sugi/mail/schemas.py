from typing import Annotated

from pydantic import EmailStr, Field

from sugi.schemas import OtpCode, Schema

MailAddress = Annotated[EmailStr, Field(max_length=254)]


class MailCodeRequest(Schema):
    address: MailAddress


class MailVerifyRequest(Schema):
    address: MailAddress
    code: OtpCode
