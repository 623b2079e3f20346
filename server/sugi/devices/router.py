from typing import Annotated

from fastapi import APIRouter, Path

from sugi.auth.dependencies import OwnerDependency
from sugi.dependencies import SessionDependency
from sugi.devices import service
from sugi.devices.schemas import Device
from sugi.schemas import Id

router = APIRouter(prefix="/devices", tags=["devices"])


@router.get("")
async def list_devices(owner: OwnerDependency, session: SessionDependency) -> list[Device]:
    return await service.list_devices(session, shop_id=owner.shop_id)


@router.delete("/{deviceId}", status_code=204)
async def revoke_device(
    device_id: Annotated[Id, Path(alias="deviceId")],
    owner: OwnerDependency,
    session: SessionDependency,
) -> None:
    await service.revoke_device(session, shop_id=owner.shop_id, device_id=device_id)
    await session.commit()
