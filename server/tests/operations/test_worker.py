"""The real Celery worker, on Redis at TEST_REDIS_URL under a key prefix of its own."""

import importlib
import os
import signal
import subprocess
import sys
from datetime import timedelta

import psycopg
import pytest
from fastapi.testclient import TestClient
from redis import Redis

from sugi.app import create_app
from sugi.backups.archives import list_archives
from sugi.database import generate_id
from sugi.storage import get_archive_directory
from tests.support.api import Api, generate_phone
from tests.support.database import create_temporary_database
from tests.support.mail_address import confirm_new_address
from tests.support.process import SERVER_DIRECTORY, build_environment, wait_until
from tests.support.smtp import start_smtp_server

REDIS_URL = os.environ.get("TEST_REDIS_URL", "redis://localhost")
WORKER_ARGUMENTS = ["-m", "celery", "--app", "sugi.worker", "worker", "--beat", "--concurrency=1"]


@pytest.fixture(scope="module")
def worker_settings(settings):
    """A database of its own, because the nightly job archives every shop."""
    with create_temporary_database() as database_url:
        yield settings.model_copy(update={"database_url": database_url})


@pytest.fixture(scope="module")
def worker_api(worker_settings, sms_sender, mail_sender):
    app = create_app(settings=worker_settings, sms_sender=sms_sender, mail_sender=mail_sender)
    with TestClient(app) as client:
        yield Api(client, sms_sender)


@pytest.fixture(scope="module")
def smtp_server():
    with start_smtp_server() as server:
        yield server


@pytest.fixture(scope="module")
def trigger_job(worker_settings, smtp_server):
    """Run a worker, and yield a function that enqueues an entry of its schedule."""
    key_prefix = f"sugi-test-{generate_id()}:"
    environment = build_environment(worker_settings) | smtp_server.environment
    environment |= {
        "REDIS_URL": REDIS_URL,
        "REDIS_KEY_PREFIX": key_prefix,
        "BACKUP_RECENT_COUNT": "1",
    }
    with pytest.MonkeyPatch.context() as monkeypatch, Redis.from_url(REDIS_URL) as redis:
        redis.ping()
        for name, value in environment.items():
            monkeypatch.setenv(name, value)
        app = importlib.import_module("sugi.worker").app
        with subprocess.Popen(
            [sys.executable, *WORKER_ARGUMENTS], cwd=SERVER_DIRECTORY, process_group=0
        ) as worker:
            yield lambda entry_name: app.send_task(app.conf.beat_schedule[entry_name]["task"])
            # A warm shutdown of the process pool can take 30 seconds.
            os.killpg(worker.pid, signal.SIGKILL)
        for key in redis.scan_iter(f"{key_prefix}*"):
            redis.delete(key)


def test_the_nightly_job_mails_a_new_archive(worker_api, mail_sender, smtp_server, trigger_job):
    owner = worker_api.create_shop()
    confirm_new_address(owner, mail_sender)

    trigger_job("nightly-backups")

    wait_until(lambda: smtp_server.messages)
    [attachment] = smtp_server.messages[0].iter_attachments()
    assert attachment.get_content() == owner.send_request("GET", "/backups/latest").content


def test_the_nightly_job_prunes_old_archives(worker_api, worker_settings, trigger_job):
    directory = get_archive_directory(worker_settings, worker_api.create_shop().shop_id)
    directory.mkdir(parents=True)
    paths = [directory / f"sugi-backup-2020-01-0{day}-020000.zip" for day in (1, 2)]
    for path in paths:
        path.touch()

    trigger_job("nightly-backups")

    wait_until(lambda: not paths[1].exists())
    assert [archive.path for archive in list_archives(directory)][1:] == [paths[0]]


def test_the_purge_keeps_codes_that_a_rate_limit_counts(worker_api, worker_settings, trigger_job):
    old_phone, recent_phone = generate_phone(), generate_phone()
    with psycopg.connect(worker_settings.database_url, autocommit=True) as database:
        for phone, age_minutes in ((old_phone, 61), (recent_phone, 50)):
            worker_api.request_code(phone)
            database.execute(
                "UPDATE otp_codes SET created_at = created_at - %s WHERE recipient = %s",
                [timedelta(minutes=age_minutes), phone],
            )
        query = "SELECT FROM otp_codes WHERE recipient = %s"

        trigger_job("hourly-code-purge")

        wait_until(lambda: database.execute(query, [old_phone]).rowcount == 0)
        assert database.execute(query, [recent_phone]).rowcount == 1
