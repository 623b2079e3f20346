"""Process-wide resources and the per-request database session."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from sugi.auth.tokens import TokenCodec
from sugi.live.listener import ChangeListener
from sugi.live.publisher import ChangePublisher
from sugi.senders import MailSender, SmsSender
from sugi.settings import Settings


@dataclass(frozen=True)
class Resources:
    settings: Settings
    sms_sender: SmsSender
    mail_sender: MailSender
    token_codec: TokenCodec
    engine: AsyncEngine
    # A separate pool, because switching the isolation level costs as much as a statement.
    autocommit_engine: AsyncEngine
    create_session: async_sessionmaker[AsyncSession]
    change_listener: ChangeListener
    change_publisher: ChangePublisher


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


ResourcesDependency = Annotated[Resources, Depends(get_resources)]


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


ClientAddressDependency = Annotated[str, Depends(get_client_address)]


async def open_session(resources: ResourcesDependency) -> AsyncIterator[AsyncSession]:
    """Yield the request's session. Whatever the route does not commit is rolled back."""
    async with resources.create_session() as session:
        yield session


# scope="function" returns the connection to the pool before the response is sent to a slow client.
SessionDependency = Annotated[AsyncSession, Depends(open_session, scope="function")]
