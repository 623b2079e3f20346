from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sugi.clock import to_epoch_milliseconds
from sugi.devices.letters import find_free_letter
from sugi.devices.models import DeviceRow
from sugi.devices.schemas import Device
from sugi.errors import ApiError, ErrorCode
from sugi.members.models import MemberRow
from sugi.records.models import RecordRow
from sugi.shops.changes import announce_change, lock_shop


async def find_device(
    session: AsyncSession, shop_id: str, installation_id: str
) -> DeviceRow | None:
    return await session.scalar(
        select(DeviceRow).where(
            DeviceRow.shop_id == shop_id, DeviceRow.installation_id == installation_id
        )
    )


async def register_device(
    session: AsyncSession,
    *,
    member: MemberRow,
    installation_id: str,
    name: str,
    previous_letter: str | None = None,
) -> DeviceRow:
    """Sign `member` in on the installation. The transaction must hold the shop's lock."""
    device = await find_device(session, member.shop_id, installation_id)
    if device is None:
        letter = await choose_letter(session, member.shop_id, previous_letter)
        device = DeviceRow(shop_id=member.shop_id, installation_id=installation_id, letter=letter)
        session.add(device)
    elif device.member_id != member.id:
        device.token_version += 1
    device.member_id = member.id
    device.name = name
    device.is_active = True
    await session.flush()
    return device


async def choose_letter(session: AsyncSession, shop_id: str, previous_letter: str | None) -> str:
    device_letters = set(
        await session.scalars(select(DeviceRow.letter).where(DeviceRow.shop_id == shop_id))
    )
    if previous_letter is not None and previous_letter not in device_letters:
        return previous_letter
    # After a database restore, records can carry the letter of a device that has no row.
    record_letters = await session.scalars(
        select(RecordRow.device_letter).where(RecordRow.shop_id == shop_id).distinct()
    )
    return find_free_letter(device_letters.union(record_letters))


async def list_devices(session: AsyncSession, *, shop_id: str) -> list[Device]:
    rows = await session.scalars(
        select(DeviceRow)
        .where(DeviceRow.shop_id == shop_id)
        .order_by(func.length(DeviceRow.letter), DeviceRow.letter)
    )
    return [
        Device(
            id=row.id,
            letter=row.letter,
            name=row.name,
            member_id=row.member_id,
            last_sync_at=to_epoch_milliseconds(row.last_sync_at) if row.last_sync_at else None,
            is_active=row.is_active,
        )
        for row in rows
    ]


async def revoke_device(session: AsyncSession, *, shop_id: str, device_id: str) -> None:
    await lock_shop(session, shop_id)
    if await session.get(DeviceRow, (shop_id, device_id)) is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"The shop has no device {device_id}.")
    await revoke_devices(session, shop_id=shop_id, condition=DeviceRow.id == device_id)


async def revoke_devices(
    session: AsyncSession, *, shop_id: str, condition: ColumnElement[bool]
) -> None:
    await session.execute(
        update(DeviceRow)
        .where(DeviceRow.shop_id == shop_id, condition)
        .values(is_active=False, token_version=DeviceRow.token_version + 1)
    )
    await announce_change(session, shop_id)


async def update_last_sync(session: AsyncSession, *, shop_id: str, device_id: str) -> None:
    await session.execute(
        update(DeviceRow)
        .where(DeviceRow.shop_id == shop_id, DeviceRow.id == device_id)
        .values(last_sync_at=func.now())
    )
