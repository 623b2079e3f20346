"""Sign-in of a verified phone number."""

from sqlalchemy.ext.asyncio import AsyncSession

from sugi.auth.schemas import OtpVerifyRequest, Session, SignInResponse
from sugi.auth.tokens import AccessClaims, SetupClaims, TokenCodec
from sugi.devices.models import DeviceRow
from sugi.devices.service import register_device
from sugi.members.models import MemberRow
from sugi.members.schemas import Role
from sugi.members.service import lock_active_member


async def sign_in_phone(
    session: AsyncSession, *, token_codec: TokenCodec, request: OtpVerifyRequest
) -> SignInResponse:
    member = await lock_active_member(session, request.phone)
    if member is None:
        claims = SetupClaims(
            phone=request.phone,
            installation_id=request.installation_id,
            device_name=request.device_name,
        )
        return SignInResponse(
            access_token=token_codec.encode_token(claims), is_new_shop=True, session=None
        )

    letter_by_shop_id = {known.shop_id: known.device_letter for known in request.known_devices}
    device = await register_device(
        session,
        member=member,
        installation_id=request.installation_id,
        name=request.device_name,
        previous_letter=letter_by_shop_id.get(member.shop_id),
    )
    return build_sign_in_response(token_codec, member, device)


def build_sign_in_response(
    token_codec: TokenCodec, member: MemberRow, device: DeviceRow
) -> SignInResponse:
    claims = AccessClaims(
        shop_id=member.shop_id,
        member_id=member.id,
        device_id=device.id,
        token_version=device.token_version,
    )
    return SignInResponse(
        access_token=token_codec.encode_token(claims),
        is_new_shop=False,
        session=Session(
            shop_id=member.shop_id,
            member_id=member.id,
            phone=member.phone,
            role=Role(member.role),
            device_id=device.id,
            device_letter=device.letter,
        ),
    )
