"""Request body limit. Starlette's middleware answers in plain text, not with an ErrorResponse."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sugi.files.images import MAX_IMAGE_BYTES

MAX_BODY_BYTES = 2 * 1024 * 1024
# An upload's part headers and boundaries come on top of the file.
MAX_BODY_BYTES_BY_PATH = {"/files": MAX_IMAGE_BYTES + 4096}


def check_body_size(byte_count: int, max_byte_count: int) -> None:
    if byte_count > max_byte_count:
        raise HTTPException(413, f"The request body exceeds {max_byte_count} bytes.")


class BodyLimitMiddleware:
    """Checks Content-Length before the first read, and a chunked body as it arrives."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_byte_count = MAX_BODY_BYTES_BY_PATH.get(scope["path"], MAX_BODY_BYTES)
        declared_byte_count = int(Headers(scope=scope).get("content-length", 0))
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            check_body_size(declared_byte_count, max_byte_count)
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_body_size(received_byte_count, max_byte_count)
            return message

        await self.app(scope, receive_within_limit, send)
