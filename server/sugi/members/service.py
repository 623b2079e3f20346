from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sugi.database import lock_name
from sugi.devices.models import DeviceRow
from sugi.devices.service import revoke_devices
from sugi.errors import ApiError, ErrorCode
from sugi.members.models import MemberRow
from sugi.members.schemas import Member, MemberCreateRequest, Role
from sugi.shops.changes import announce_change, lock_shop


async def find_active_member(session: AsyncSession, phone: str) -> MemberRow | None:
    return await session.scalar(
        select(MemberRow).where(MemberRow.phone == phone, MemberRow.is_active)
    )


async def lock_active_member(session: AsyncSession, phone: str) -> MemberRow | None:
    """Return the phone's active member with its shop locked, so that no removal can interleave."""
    member = await find_active_member(session, phone)
    if member is None:
        return None
    await lock_shop(session, member.shop_id)
    await session.refresh(member)
    return member if member.is_active else None


async def list_members(session: AsyncSession, *, shop_id: str) -> list[Member]:
    rows = await session.scalars(
        select(MemberRow)
        .where(MemberRow.shop_id == shop_id)
        .order_by(MemberRow.role, MemberRow.phone)
    )
    return [Member.model_validate(row, from_attributes=True) for row in rows]


async def add_member(
    session: AsyncSession, *, shop_id: str, request: MemberCreateRequest
) -> Member:
    """Add a staff member. A number that the shop has, or had, keeps its id and role."""
    await lock_name(session, request.phone)
    await lock_shop(session, shop_id)
    active_member = await find_active_member(session, request.phone)
    if active_member is not None and active_member.shop_id != shop_id:
        raise ApiError(ErrorCode.PHONE_IN_OTHER_SHOP, "The phone is a member of another shop.")

    member = await session.scalar(
        select(MemberRow).where(MemberRow.shop_id == shop_id, MemberRow.phone == request.phone)
    )
    if member is None:
        member = MemberRow(shop_id=shop_id, phone=request.phone, role=Role.STAFF)
        session.add(member)
    member.name = request.name or member.name
    member.is_active = True
    await session.flush()
    await announce_change(session, shop_id)
    return Member.model_validate(member, from_attributes=True)


async def remove_member(session: AsyncSession, *, shop_id: str, member_id: str) -> None:
    await lock_shop(session, shop_id)
    member = await session.get(MemberRow, (shop_id, member_id))
    if member is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"The shop has no member {member_id}.")
    if member.role == Role.OWNER:
        # Not 403: the app signs out on that status.
        raise ApiError(ErrorCode.INVALID_REQUEST, f"Member {member_id} is the owner.")
    member.is_active = False
    await revoke_devices(session, shop_id=shop_id, condition=DeviceRow.member_id == member_id)
