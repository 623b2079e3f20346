from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from isal import igzip

from sugi.auth.caller import authenticate_caller
from sugi.auth.dependencies import AccessClaimsDependency
from sugi.clock import get_current_time, get_epoch_milliseconds
from sugi.dependencies import ResourcesDependency, SessionDependency
from sugi.devices.service import update_last_sync
from sugi.errors import ErrorResponse
from sugi.schemas import MAX_SAFE_INTEGER
from sugi.sync.pull import render_pull_response
from sugi.sync.push import apply_push
from sugi.sync.schemas import PullResponse, PushRejectedResponse, PushRequest, PushResponse

LAST_SYNC_RESOLUTION = timedelta(minutes=1)

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("/push", responses={422: {"model": PushRejectedResponse | ErrorResponse}})
async def push_records(
    body: PushRequest, claims: AccessClaimsDependency, resources: ResourcesDependency
) -> PushResponse:
    sync_epoch = await apply_push(resources, claims, body.records)
    resources.change_publisher.queue_changes(claims.shop_id)
    return PushResponse(sync_epoch=sync_epoch, server_time=get_epoch_milliseconds())


@router.get("/pull", response_model=PullResponse)
async def pull_records(
    request: Request,
    since: Annotated[int, Query(ge=0, le=MAX_SAFE_INTEGER)],
    claims: AccessClaimsDependency,
    session: SessionDependency,
    resources: ResourcesDependency,
) -> Response:
    # The change counter, the records and the sums must come from one snapshot.
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    caller = await authenticate_caller(session, claims)
    content = await render_pull_response(
        session, caller=caller, since=since, renewed_token=resources.token_codec.renew_token(claims)
    )
    await session.commit()

    last_sync_at = caller.last_sync_at
    if last_sync_at is None or get_current_time() - last_sync_at >= LAST_SYNC_RESOLUTION:
        await update_last_sync(session, shop_id=caller.shop_id, device_id=caller.device_id)
        await session.commit()
    return create_json_response(request, content)


def create_json_response(request: Request, content: str) -> Response:
    """Compress with ISA-L, which is 4 times as fast as the zlib of Starlette's middleware."""
    body = content.encode()
    headers = {"Vary": "Accept-Encoding"}
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        body = igzip.compress(body)
        headers["Content-Encoding"] = "gzip"
    return Response(body, headers=headers, media_type="application/json")
