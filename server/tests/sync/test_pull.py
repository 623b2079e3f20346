import pytest

from sugi.sync.schemas import PullResponse
from tests.support.api import get_error
from tests.support.catalogue import build_records_by_type
from tests.support.records import build_customer, build_edit
from tests.support.transactions import build_bill, build_bill_line, build_payment


def push_customers(owner, customer_count):
    for _ in range(customer_count // 500):
        owner.push_records(*(build_customer(owner) for _ in range(500)))


def test_the_response_matches_its_schema(owner):
    owner.push_records(*build_records_by_type(owner).values())

    page = owner.pull_page()

    assert PullResponse.model_validate(page).model_dump() == page


def test_a_pull_returns_only_changes_after_the_cursor(owner, catalogue):
    cursor = owner.pull_page()["cursor"]
    customer = build_customer(owner)
    owner.push_records(customer)

    page = owner.pull_page(cursor)

    assert (page["records"], page["stockSums"], page["cursor"]) == ([customer], [], cursor + 1)


def test_an_edited_record_is_returned_once(owner):
    cursor = owner.pull_page()["cursor"]
    customer = build_customer(owner)
    edit = build_edit(customer)
    owner.push_records(customer)
    owner.push_records(edit)

    assert owner.pull_page(cursor)["records"] == [edit]


def test_a_cursor_past_the_counter_gives_an_empty_page(owner):
    page = owner.pull_page(1_000_000)

    assert (page["records"], page["hasMore"], page["cursor"]) == ([], False, 5)


def test_a_page_holds_1000_records(owner):
    push_customers(owner, 1000)

    first_page = owner.pull_page()
    last_page = owner.pull_page(first_page["cursor"])

    assert [
        (len(page["records"]), page["hasMore"], page["latestCursor"])
        for page in (first_page, last_page)
    ] == [(1000, True, 1005), (5, False, 1005)]


def test_members_are_only_on_the_last_page(owner):
    push_customers(owner, 1000)

    assert owner.pull_page()["members"] is None


def test_members_include_inactive_ones(owner, staff):
    owner.send_request("DELETE", f"/members/{staff.member_id}")

    assert [member["isActive"] for member in owner.pull_page()["members"]] == [True, False]


def test_a_sum_that_changes_between_pages_arrives_with_its_final_value(owner, catalogue):
    owner.push_records(catalogue.build_bill(owner))
    push_customers(owner, 1000)
    first_page = owner.pull_page()
    owner.push_records(build_payment(owner, catalogue.customer))

    last_page = owner.pull_page(first_page["cursor"])

    assert [page["outstandingSums"][0]["outstandingPaise"] for page in (first_page, last_page)] == [
        70_800,
        50_800,
    ]


def test_large_bills_end_a_page_early_without_loss(owner, catalogue):
    cursor = owner.pull_page()["cursor"]
    bills = [build_bill(owner, [build_bill_line(catalogue.batch)] * 200, None) for _ in range(30)]
    for start in range(0, 30, 15):
        owner.push_records(*bills[start : start + 15])

    first_page = owner.pull_page(cursor)
    last_page = owner.pull_page(first_page["cursor"])

    assert first_page["hasMore"] is True
    assert first_page["records"] + last_page["records"] == bills


def test_a_page_is_compressed(owner):
    assert owner.send_request("GET", "/sync/pull?since=0").headers["Content-Encoding"] == "gzip"


def test_a_page_is_plain_for_a_client_without_gzip(owner, client):
    headers = {"Authorization": f"Bearer {owner.token}", "Accept-Encoding": "identity"}

    assert "Content-Encoding" not in client.get("/sync/pull?since=0", headers=headers).headers


@pytest.mark.parametrize("query", ["", "since=-1", "since=abc", "since=%00", f"since={10**30}"])
def test_an_invalid_cursor_is_refused(owner, query):
    assert get_error(owner.send_request("GET", f"/sync/pull?{query}")) == (422, "invalid_request")
