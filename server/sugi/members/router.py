from typing import Annotated

from fastapi import APIRouter, Path

from sugi.auth.dependencies import OwnerDependency
from sugi.dependencies import SessionDependency
from sugi.members import service
from sugi.members.schemas import Member, MemberCreateRequest
from sugi.schemas import Id

router = APIRouter(prefix="/members", tags=["members"])


@router.get("")
async def list_members(owner: OwnerDependency, session: SessionDependency) -> list[Member]:
    return await service.list_members(session, shop_id=owner.shop_id)


@router.post("")
async def add_member(
    body: MemberCreateRequest, owner: OwnerDependency, session: SessionDependency
) -> Member:
    member = await service.add_member(session, shop_id=owner.shop_id, request=body)
    await session.commit()
    return member


@router.delete("/{memberId}", status_code=204)
async def remove_member(
    member_id: Annotated[Id, Path(alias="memberId")],
    owner: OwnerDependency,
    session: SessionDependency,
) -> None:
    await service.remove_member(session, shop_id=owner.shop_id, member_id=member_id)
    await session.commit()
