from sqlalchemy.ext.asyncio import AsyncSession

from sugi.auth.tokens import SetupClaims
from sugi.database import lock_name
from sugi.devices.models import DeviceRow
from sugi.devices.service import find_device, register_device
from sugi.errors import ApiError, ErrorCode
from sugi.members.models import MemberRow
from sugi.members.schemas import Role
from sugi.members.service import lock_active_member
from sugi.records.store import store_records
from sugi.shops.initial_records import build_initial_records
from sugi.shops.models import ShopRow
from sugi.shops.schemas import ShopCreateRequest


async def create_shop(
    session: AsyncSession, *, claims: SetupClaims, request: ShopCreateRequest
) -> tuple[MemberRow, DeviceRow]:
    """Create the shop, its owner and first device. A retry returns the same owner and device."""
    await lock_name(session, claims.phone)
    member = await lock_active_member(session, claims.phone)
    if member is not None:
        return member, await get_device_for_retry(session, member, claims)

    shop = ShopRow()
    session.add(shop)
    await session.flush()
    owner = MemberRow(shop_id=shop.shop_id, phone=claims.phone, role=Role.OWNER)
    session.add(owner)
    await session.flush()
    device = await register_device(
        session, member=owner, installation_id=claims.installation_id, name=claims.device_name
    )
    records = build_initial_records(request, device)
    await store_records(session, shop_id=shop.shop_id, records=records, stored_bodies={})
    return owner, device


async def get_device_for_retry(
    session: AsyncSession, member: MemberRow, claims: SetupClaims
) -> DeviceRow:
    if member.role != Role.OWNER:
        raise ApiError(ErrorCode.PHONE_IN_OTHER_SHOP, "The phone is staff of an existing shop.")
    device = await find_device(session, member.shop_id, claims.installation_id)
    # A setup token must not add a device to an existing shop or undo a device's sign-out.
    if device is None or device.member_id != member.id or device.token_version > 0:
        raise ApiError(ErrorCode.INVALID_TOKEN, "The phone has a shop already; sign in again.")
    return device
