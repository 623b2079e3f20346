from fastapi import APIRouter

from sugi.auth.dependencies import SetupClaimsDependency
from sugi.auth.schemas import SignInResponse
from sugi.auth.service import build_sign_in_response
from sugi.dependencies import ResourcesDependency, SessionDependency
from sugi.shops import service
from sugi.shops.schemas import ShopCreateRequest

router = APIRouter(prefix="/shops", tags=["shops"])


@router.post("")
async def create_shop(
    body: ShopCreateRequest,
    claims: SetupClaimsDependency,
    session: SessionDependency,
    resources: ResourcesDependency,
) -> SignInResponse:
    owner, device = await service.create_shop(session, claims=claims, request=body)
    await session.commit()
    return build_sign_in_response(resources.token_codec, owner, device)
