import pytest

from tests.support.transactions import build_bill, build_bill_line, build_return

UNTAXED_LINE = {"gstRate": 0, "cgstPaise": 0, "sgstPaise": 0, "amountPaise": 60_000}
INTER_STATE_LINE = {"cgstPaise": 0, "sgstPaise": 0, "igstPaise": 10_800}

CONSISTENT_BILLS = {
    "non-GST": (UNTAXED_LINE, {"billType": "NON_GST"}),
    "inter-state": (INTER_STATE_LINE, {"isInterState": True}),
    "tax-inclusive": ({"isTaxInclusive": True, "ratePaise": 11_800}, {}),
    "discount": ({"ratePaise": 11_000, "discountPaise": 6_000}, {}),
    "round-off": ({}, {"roundOffPaise": -40, "totalPaise": 70_760}),
    "half a paisa rounded up": (
        UNTAXED_LINE | {"quantityMilli": 500, "ratePaise": 119_999},
        {},
    ),
    "total of zero": (
        UNTAXED_LINE | {"discountPaise": 60_000, "taxablePaise": 0, "amountPaise": 0},
        {},
    ),
}
INCONSISTENT_BILLS = {
    "total": ({}, {"totalPaise": 70_801}),
    "taxable": ({}, {"taxablePaise": 1}),
    "discount": ({}, {"discountPaise": 1}),
    "CGST": ({}, {"cgstPaise": 1}),
    "SGST": ({}, {"sgstPaise": 1}),
    "IGST": ({}, {"igstPaise": 1}),
    "line amount": ({"amountPaise": 70_801}, {}),
    "quantity times rate": ({"quantityMilli": 5_000}, {}),
    "unequal CGST and SGST": ({"cgstPaise": 5_399, "sgstPaise": 5_401}, {}),
    "tax on a non-GST bill": ({}, {"billType": "NON_GST"}),
    "tax at a rate of zero": ({"gstRate": 0}, {}),
    "IGST within the state": (INTER_STATE_LINE, {}),
    "CGST between states": ({}, {"isInterState": True}),
}


@pytest.mark.parametrize("case", CONSISTENT_BILLS)
def test_a_consistent_bill_is_accepted(owner, catalogue, case):
    line_fields, bill_fields = CONSISTENT_BILLS[case]
    bill = build_bill(owner, [build_bill_line(catalogue.batch, **line_fields)], None, **bill_fields)

    assert owner.send_push(bill).status_code == 200


@pytest.mark.parametrize("case", INCONSISTENT_BILLS)
def test_an_inconsistent_bill_is_rejected(owner, catalogue, case):
    line_fields, bill_fields = INCONSISTENT_BILLS[case]
    bill = build_bill(owner, [build_bill_line(catalogue.batch, **line_fields)], None, **bill_fields)

    assert owner.push_for_rejections(bill) == {0: "inconsistent_totals"}


def test_an_inconsistent_return_is_rejected(owner, catalogue):
    bill = catalogue.build_bill(owner)

    rejections = owner.push_for_rejections(bill, build_return(owner, bill, totalPaise=1))

    assert rejections == {1: "inconsistent_totals"}
