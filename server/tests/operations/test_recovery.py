"""Crashes of the API process and of PostgreSQL while phones push."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, contextmanager, suppress
from dataclasses import replace
from functools import partial
from threading import Event

import httpx2
import psycopg
import pytest
from fastapi.testclient import TestClient

from sugi.app import create_app
from sugi.migrate import migrate_database
from tests.support.api import Api
from tests.support.catalogue import push_catalogue
from tests.support.cluster import start_cluster
from tests.support.concurrency import wait_for_blocked_connections
from tests.support.process import start_server_process, wait_until
from tests.support.shop_state import pull_shop_state

PHONE_COUNT = 4
BILLS_PER_PUSH = 5


class PushLoad:
    """Phones that resend a push until it is acknowledged, and never afterwards."""

    def __init__(self, owner, catalogue):
        self.owner = owner
        self.catalogue = catalogue
        self.acknowledged_bills = []
        self.failure_count = 0
        self.stop_event = Event()

    @contextmanager
    def run_phones(self):
        with ThreadPoolExecutor(PHONE_COUNT) as executor:
            futures = [executor.submit(self.push_until_stopped) for _ in range(PHONE_COUNT)]
            try:
                yield
            finally:
                self.stop_event.set()
        for future in futures:
            future.result()

    def push_until_stopped(self):
        while not self.stop_event.is_set():
            bills = [self.catalogue.build_bill(self.owner) for _ in range(BILLS_PER_PUSH)]
            wait_until(partial(self.try_push, bills))
            self.acknowledged_bills.extend(bills)

    def try_push(self, bills):
        with suppress(httpx2.TransportError):
            status = self.owner.send_push(*bills).status_code
            assert status in (200, 503)
            if status == 200:
                return True
        self.failure_count += 1
        return False

    def wait_for_progress(self):
        expected_count = len(self.acknowledged_bills) + 5 * PHONE_COUNT * BILLS_PER_PUSH
        wait_until(lambda: len(self.acknowledged_bills) >= expected_count)

    def wait_for_failure(self):
        previous_count = self.failure_count
        wait_until(lambda: self.failure_count > previous_count)


def assert_each_bill_counts_once(owner, catalogue, bills):
    state = pull_shop_state(owner)
    assert state.list_ids("bill") == sorted(bill["id"] for bill in bills)
    assert state.outstanding_paise_by_id == {catalogue.customer["id"]: 70_800 * len(bills)}
    assert state.quantity_milli_by_id == {catalogue.batch["id"]: 10_000 - 6_000 * len(bills)}


def test_a_push_killed_during_its_write_counts_once(settings, owner, catalogue, database):
    bills = [catalogue.build_bill(owner) for _ in range(BILLS_PER_PUSH)]
    with start_server_process(settings) as server, ThreadPoolExecutor() as executor:
        # The lock stops the push inside the statement that writes its records.
        with database.transaction():
            database.execute("SELECT FROM sums WHERE shop_id = %s FOR UPDATE", [owner.shop_id])
            push = executor.submit(replace(owner, client=server.client).send_push, *bills)
            with psycopg.connect(settings.database_url, autocommit=True) as observer:
                wait_for_blocked_connections(observer, 1)
            server.process.kill()
        with pytest.raises(httpx2.TransportError):
            push.result()

    owner.push_records(*bills)

    assert_each_bill_counts_once(owner, catalogue, bills)


def test_a_server_killed_under_load_loses_and_duplicates_no_record(settings, owner, catalogue):
    with ExitStack() as servers:
        server = servers.enter_context(start_server_process(settings))
        load = PushLoad(replace(owner, client=server.client), catalogue)
        with load.run_phones():
            load.wait_for_progress()
            server.process.kill()
            load.wait_for_failure()
            servers.enter_context(start_server_process(settings, server.port))
            load.wait_for_progress()

    assert_each_bill_counts_once(owner, catalogue, load.acknowledged_bills)


@pytest.fixture(scope="module")
def cluster():
    with start_cluster() as cluster:
        migrate_database(cluster.database_url)
        yield cluster


@pytest.fixture
def cluster_owner(cluster, settings, sms_sender, mail_sender):
    cluster_settings = settings.model_copy(update={"database_url": cluster.database_url})
    app = create_app(settings=cluster_settings, sms_sender=sms_sender, mail_sender=mail_sender)
    with TestClient(app) as client:
        yield Api(client, sms_sender).create_shop()


def test_postgresql_restarted_under_load_loses_and_duplicates_no_record(cluster, cluster_owner):
    catalogue = push_catalogue(cluster_owner)
    load = PushLoad(cluster_owner, catalogue)

    with load.run_phones():
        for _ in range(2):
            load.wait_for_progress()
            cluster.crash()
            load.wait_for_failure()
            cluster.start()
        load.wait_for_progress()

    assert_each_bill_counts_once(cluster_owner, catalogue, load.acknowledged_bills)


def test_readiness_follows_the_database_and_health_does_not(cluster, cluster_owner):
    def get_statuses():
        return [cluster_owner.client.get(path).status_code for path in ("/health", "/ready")]

    cluster.crash()
    statuses_while_down = get_statuses()
    cluster.start()

    assert (statuses_while_down, get_statuses()) == ([200, 503], [200, 200])
