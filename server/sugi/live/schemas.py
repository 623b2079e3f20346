from typing import Annotated

from pydantic import Field

from sugi.schemas import Schema


class LiveRequest(Schema):
    """The client's first message. The token is not in the URL, which proxies log."""

    access_token: Annotated[str, Field(max_length=2048)]


class LiveUpdate(Schema):
    latest_cursor: int
