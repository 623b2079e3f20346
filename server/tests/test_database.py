import sys

from alembic import command
from fastapi.testclient import TestClient

from sugi.app import create_app
from sugi.migrate import create_alembic_config
from tests.support.api import build_headers, get_error
from tests.support.database import terminate_connections


def test_the_migrations_match_the_models(database_url, capsys):
    config = create_alembic_config(database_url)
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations" in capsys.readouterr().out


def test_a_lost_connection_gives_one_503(owner, database):
    terminate_connections(database)

    assert get_error(owner.send_push()) == (503, "service_unavailable")
    assert owner.send_push().status_code == 200


def test_a_statement_timeout_gives_503(settings, sms_sender, mail_sender, owner, database):
    short_timeout = settings.model_copy(update={"statement_timeout_milliseconds": 200})
    app = create_app(settings=short_timeout, sms_sender=sms_sender, mail_sender=mail_sender)

    with TestClient(app) as client, database.transaction():
        database.execute("SELECT FROM shops WHERE shop_id = %s FOR UPDATE", [owner.shop_id])
        response = client.post(
            "/sync/push", json={"records": []}, headers=build_headers(owner.token)
        )

    assert get_error(response) == (503, "service_unavailable")
