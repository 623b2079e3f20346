"""Route dependencies that authenticate the bearer token."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from sugi.auth.caller import Caller, authenticate_caller
from sugi.auth.tokens import AccessClaims, SetupClaims
from sugi.dependencies import ResourcesDependency, SessionDependency
from sugi.errors import ApiError, ErrorCode
from sugi.members.schemas import Role

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def require_token(credentials: HTTPAuthorizationCredentials | None) -> str:
    if credentials is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, "The Authorization header has no bearer token.")
    return credentials.credentials


async def get_setup_claims(credentials: Credentials, resources: ResourcesDependency) -> SetupClaims:
    return resources.token_codec.decode_token(require_token(credentials), SetupClaims)


async def get_access_claims(
    credentials: Credentials, resources: ResourcesDependency
) -> AccessClaims:
    return resources.token_codec.decode_token(require_token(credentials), AccessClaims)


SetupClaimsDependency = Annotated[SetupClaims, Depends(get_setup_claims)]
AccessClaimsDependency = Annotated[AccessClaims, Depends(get_access_claims)]


async def get_caller(session: SessionDependency, claims: AccessClaimsDependency) -> Caller:
    return await authenticate_caller(session, claims)


CallerDependency = Annotated[Caller, Depends(get_caller)]


async def get_owner(caller: CallerDependency) -> Caller:
    if caller.role is not Role.OWNER:
        raise ApiError(ErrorCode.FORBIDDEN, "This route requires the role 'owner'.")
    return caller


OwnerDependency = Annotated[Caller, Depends(get_owner)]
