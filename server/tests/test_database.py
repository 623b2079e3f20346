import sys
from dataclasses import replace

import pytest
from alembic import command
from fastapi.testclient import TestClient

from sugi.app import create_app
from sugi.migrate import create_alembic_config
from tests.support.api import get_error
from tests.support.database import reserve_database_url, terminate_connections
from tests.support.records import build_customer


def test_the_migrations_match_the_models(database_url, capsys):
    config = create_alembic_config(database_url)
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations" in capsys.readouterr().out


@pytest.mark.parametrize("route", [("POST", "/sync/push", {"records": []}), ("GET", "/members")])
def test_a_request_succeeds_after_pooled_connections_are_lost(owner, database, route):
    owner.send_request(*route)
    terminate_connections(database)

    assert owner.send_request(*route).status_code == 200


def test_an_unavailable_database_gives_503(settings, sms_sender, mail_sender, owner):
    with reserve_database_url() as missing_url:
        missing_database = settings.model_copy(update={"database_url": missing_url})
        app = create_app(settings=missing_database, sms_sender=sms_sender, mail_sender=mail_sender)

        with TestClient(app) as client:
            response = replace(owner, client=client).send_push()

    assert get_error(response) == (503, "service_unavailable")


def test_a_statement_timeout_gives_503(settings, sms_sender, mail_sender, owner, database):
    short_timeout = settings.model_copy(update={"statement_timeout_milliseconds": 200})
    app = create_app(settings=short_timeout, sms_sender=sms_sender, mail_sender=mail_sender)

    with TestClient(app) as client, database.transaction():
        database.execute("SELECT FROM shops WHERE shop_id = %s FOR UPDATE", [owner.shop_id])
        response = replace(owner, client=client).send_push(build_customer(owner))

    assert get_error(response) == (503, "service_unavailable")
