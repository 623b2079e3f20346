"""Requests that overlap in PostgreSQL. A lock held by the test suspends one at a chosen point."""

from concurrent.futures import ThreadPoolExecutor

import psycopg
import pytest

from tests.support.api import get_error
from tests.support.concurrency import map_in_parallel, wait_for_blocked_connections
from tests.support.records import build_customer
from tests.support.transactions import build_cancellation, build_payment


@pytest.fixture
def executor():
    with ThreadPoolExecutor() as thread_pool:
        yield thread_pool


@pytest.fixture
def blocker(database_url, executor):
    """A transaction that ends before `executor` waits for its threads."""
    with psycopg.connect(database_url) as connection:
        yield connection


def test_a_pull_does_not_skip_a_slow_commit(owner, staff, catalogue, database, blocker, executor):
    cursor = owner.pull_page()["cursor"]
    slow_bill, fast_customer = catalogue.build_bill(owner), build_customer(staff)
    blocker.execute("SELECT FROM sums WHERE shop_id = %s FOR UPDATE", [owner.shop_id])
    slow_push = executor.submit(owner.push_records, slow_bill)
    wait_for_blocked_connections(database, 1)
    fast_push = executor.submit(staff.push_records, fast_customer)
    wait_for_blocked_connections(database, 2)

    page_during_push = owner.pull_page(cursor)
    blocker.rollback()
    slow_push.result()
    fast_push.result()

    assert owner.pull_page(page_during_push["cursor"])["records"] == [slow_bill, fast_customer]


def test_a_slow_commit_does_not_block_another_shop(owner, other_owner, database, blocker, executor):
    blocker.execute("SELECT FROM shops WHERE shop_id = %s FOR UPDATE", [owner.shop_id])
    executor.submit(owner.push_records, build_customer(owner))
    wait_for_blocked_connections(database, 1)

    assert other_owner.send_push(build_customer(other_owner)).status_code == 200


def test_a_page_is_read_from_one_snapshot(owner, catalogue, database, blocker, executor):
    blocker.execute("LOCK TABLE sums")
    pull = executor.submit(owner.pull_page)
    wait_for_blocked_connections(database, 1)

    blocker.execute("UPDATE sums SET value = 0 WHERE shop_id = %s", [owner.shop_id])
    blocker.commit()

    assert pull.result()["stockSums"][0]["quantityMilli"] == 10_000


def test_a_push_is_checked_again_if_its_member_is_removed_meanwhile(
    owner, staff, database, blocker, executor
):
    blocker.execute("LOCK TABLE mutations")
    push = executor.submit(staff.send_push, build_customer(staff))
    wait_for_blocked_connections(database, 1)

    owner.send_request("DELETE", f"/members/{staff.member_id}")
    blocker.rollback()

    assert get_error(push.result()) == (401, "access_revoked")


def test_pulls_during_parallel_pushes_receive_every_record_once(owner, catalogue, executor):
    cursor = owner.pull_page()["cursor"]
    payments = [build_payment(owner, catalogue.customer) for _ in range(40)]
    pushes = executor.submit(map_in_parallel, owner.push_records, payments)

    pulled_ids = []
    is_finished = False
    while not is_finished:
        is_finished = pushes.done()
        page = owner.pull_page(cursor)
        pulled_ids += [record["id"] for record in page["records"]]
        cursor = page["cursor"]

    assert sorted(pulled_ids) == sorted(payment["id"] for payment in payments)


def test_parallel_replays_count_a_bill_once(owner, catalogue):
    map_in_parallel(owner.push_records, [catalogue.build_bill(owner)] * 8)

    assert owner.pull_page()["outstandingSums"][0]["outstandingPaise"] == 70_800


def test_parallel_cancellations_restore_stock_once(owner, catalogue):
    bill = catalogue.build_bill(owner)
    owner.push_records(bill)

    map_in_parallel(owner.push_records, [build_cancellation(owner, bill) for _ in range(8)])

    assert owner.pull_page()["stockSums"][0]["quantityMilli"] == 10_000
