"""The application factory."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from sqlalchemy.ext.asyncio import async_sessionmaker

from sugi.auth.router import router as auth_router
from sugi.auth.tokens import TokenCodec
from sugi.backups.router import router as backups_router
from sugi.body_limit import BodyLimitMiddleware
from sugi.database import create_database_engine
from sugi.dependencies import Resources
from sugi.devices.router import router as devices_router
from sugi.error_handlers import add_error_handlers
from sugi.errors import ErrorResponse
from sugi.files.router import router as files_router
from sugi.health.router import router as health_router
from sugi.live.listener import ChangeListener
from sugi.live.publisher import ChangePublisher
from sugi.live.router import router as live_router
from sugi.logs import RequestLogMiddleware
from sugi.mail.router import router as mail_router
from sugi.members.router import router as members_router
from sugi.senders import MailSender, SmsSender
from sugi.settings import Settings
from sugi.shops.router import router as shops_router
from sugi.sync.router import router as sync_router

ROUTERS = (
    sync_router,
    live_router,
    auth_router,
    shops_router,
    members_router,
    devices_router,
    files_router,
    backups_router,
    mail_router,
    health_router,
)
# A full push allocates about 20,000 containers and frees them by reference count. At the default of
# 700 the cycle collector traverses them repeatedly, which doubles the time to validate them.
GC_THRESHOLD = 50_000


def create_api() -> FastAPI:
    """Build the routes and middleware, without resources. Enough to derive the OpenAPI file."""
    app = FastAPI(
        title="Sugi",
        version="1.0.0",
        docs=None,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        lifespan=manage_resources,
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app


def create_app(*, settings: Settings, sms_sender: SmsSender, mail_sender: MailSender) -> FastAPI:
    gc.set_threshold(GC_THRESHOLD)
    app = create_api()
    engine = create_database_engine(settings)
    autocommit_engine = create_database_engine(settings, is_autocommit=True)
    app.state.resources = Resources(
        settings=settings,
        sms_sender=sms_sender,
        mail_sender=mail_sender,
        token_codec=TokenCodec(settings.token_secret.get_secret_value()),
        engine=engine,
        autocommit_engine=autocommit_engine,
        create_session=async_sessionmaker(engine, expire_on_commit=False),
        change_publisher=ChangePublisher(autocommit_engine),
        change_listener=ChangeListener(settings.database_url),
    )
    return app


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    resources: Resources = app.state.resources
    async with asyncio.TaskGroup() as task_group:
        tasks = [
            task_group.create_task(resources.change_listener.listen_forever()),
            task_group.create_task(resources.change_publisher.publish_forever()),
        ]
        yield
        for task in tasks:
            task.cancel()
    await resources.engine.dispose()
    await resources.autocommit_engine.dispose()
