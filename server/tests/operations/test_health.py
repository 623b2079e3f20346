from fastapi.testclient import TestClient

from dev.database import create_database_if_missing
from sugi.app import create_app
from tests.support.api import get_error
from tests.support.database import reserve_database_url


def test_a_migrated_database_is_ready(client):
    assert client.get("/ready").json() == {"status": "ok"}


def test_an_unmigrated_database_is_not_ready(settings, sms_sender, mail_sender):
    with reserve_database_url() as database_url:
        create_database_if_missing(database_url)
        app = create_app(
            settings=settings.model_copy(update={"database_url": database_url}),
            sms_sender=sms_sender,
            mail_sender=mail_sender,
        )
        with TestClient(app) as client:
            assert get_error(client.get("/ready")) == (503, "service_unavailable")


def test_the_request_id_of_the_proxy_is_kept(client):
    response = client.get("/health", headers={"X-Request-ID": "proxy-17"})

    assert response.headers["X-Request-ID"] == "proxy-17"


def test_a_malformed_request_id_is_replaced(client):
    response = client.get("/health", headers={"X-Request-ID": '"} {'})

    assert response.headers["X-Request-ID"].isalnum()
