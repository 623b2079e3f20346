"""Fixtures. A run has one temporary database and one app; each test creates its own shops."""

from collections.abc import Iterator

import psycopg
import pytest
from fastapi.testclient import TestClient

from dev.senders import FakeMailSender, FakeSmsSender
from sugi.app import create_app
from sugi.settings import Settings
from tests.support.api import Api, SignedInDevice
from tests.support.catalogue import Catalogue, push_catalogue
from tests.support.database import create_temporary_database
from tests.support.process import ServerProcess, start_server_process
from tests.support.smtp import SmtpServer, start_smtp_server


@pytest.fixture(scope="session")
def database_url() -> Iterator[str]:
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def database(database_url: str) -> Iterator[psycopg.Connection]:
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield connection


@pytest.fixture(scope="session")
def settings(database_url: str, tmp_path_factory: pytest.TempPathFactory) -> Settings:
    return Settings(
        database_url=database_url,
        storage_directory=tmp_path_factory.mktemp("storage"),
        token_secret="test-only-token-secret-0123456789abcdef",
        otp_hourly_limit_per_address=100_000,
    )


@pytest.fixture(scope="session")
def sms_sender() -> FakeSmsSender:
    return FakeSmsSender()


@pytest.fixture(scope="session")
def mail_sender() -> FakeMailSender:
    return FakeMailSender()


@pytest.fixture(scope="session")
def client(
    settings: Settings, sms_sender: FakeSmsSender, mail_sender: FakeMailSender
) -> Iterator[TestClient]:
    app = create_app(settings=settings, sms_sender=sms_sender, mail_sender=mail_sender)
    with TestClient(app) as test_client:
        yield test_client


@pytest.fixture(scope="session")
def api(client: TestClient, sms_sender: FakeSmsSender) -> Api:
    return Api(client, sms_sender)


@pytest.fixture
def owner(api: Api) -> SignedInDevice:
    return api.create_shop()


@pytest.fixture
def other_owner(api: Api) -> SignedInDevice:
    return api.create_shop()


@pytest.fixture
def staff(api: Api, owner: SignedInDevice) -> SignedInDevice:
    return api.add_staff(owner)


@pytest.fixture
def catalogue(owner: SignedInDevice) -> Catalogue:
    return push_catalogue(owner)


@pytest.fixture(scope="module")
def server_process(settings: Settings) -> Iterator[ServerProcess]:
    with start_server_process(settings) as server:
        yield server


@pytest.fixture
def smtp_server() -> Iterator[SmtpServer]:
    with start_smtp_server() as server:
        yield server
