from typing import Annotated

from pydantic import Field

from sugi.devices.schemas import KnownDevice
from sugi.members.schemas import Role
from sugi.schemas import DeviceLetter, Id, MobilePhone, OtpCode, Schema, ShortText


class OtpRequest(Schema):
    phone: MobilePhone


class OtpRequestResponse(Schema):
    resend_after_seconds: int
    expires_in_seconds: int


class OtpVerifyRequest(Schema):
    phone: MobilePhone
    code: OtpCode
    installation_id: Id
    device_name: ShortText
    known_devices: Annotated[list[KnownDevice], Field(max_length=100)]


class Session(Schema):
    shop_id: Id
    member_id: Id
    phone: MobilePhone
    role: Role
    device_id: Id
    device_letter: DeviceLetter


class SignInResponse(Schema):
    """With `isNewShop`, `session` is null and `accessToken` is valid only for POST /shops."""

    access_token: str
    is_new_shop: bool
    session: Session | None
