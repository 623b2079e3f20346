from datetime import date
from io import BytesIO
from zipfile import ZipFile

import pytest
from openpyxl import load_workbook

from sugi.backups.spreadsheets.columns import Column
from sugi.backups.spreadsheets.workbook import write_workbook
from tests.support.catalogue import build_records_by_type
from tests.support.records import build_category, build_customer, build_product
from tests.support.transactions import build_cancellation, build_payment


def read_column(archive_path, file_name, column):
    with ZipFile(archive_path) as archive:
        sheet = load_workbook(BytesIO(archive.read(file_name))).active
    return next(cells[1:] for cells in sheet.columns if cells[0].value == column.title)


def read_values(archive_path, file_name, column):
    return [cell.value for cell in read_column(archive_path, file_name, column)]


@pytest.mark.parametrize(
    "name", ["रमेश पाटील", "=1+1", "+91 98", "-2", "@SUM(A1)", "007", "mailto:a", "<r>a & b</r>"]
)
def test_a_name_stays_text(owner, back_up, name):
    owner.push_records(build_customer(owner, name=name))

    [cell] = read_column(back_up(), "customers.xlsx", Column.CUSTOMER)

    assert (cell.data_type, cell.value.strip(), cell.hyperlink) == ("s", name, None)


def test_balances_are_in_rupees_and_units(owner, catalogue, back_up):
    payment = build_payment(owner, catalogue.customer, amountPaise=20_050)
    owner.push_records(catalogue.build_bill(owner), payment)

    path = back_up()

    assert read_values(path, "customers.xlsx", Column.OUTSTANDING) == [507.5]
    assert read_values(path, "stock.xlsx", Column.STOCK) == [4]


def test_a_product_without_a_batch_is_listed(owner, back_up):
    category = build_category(owner)
    owner.push_records(category, build_product(owner, category))

    assert read_values(back_up(), "products.xlsx", Column.RATE) == [100]


def test_each_transaction_type_has_its_amount(owner, back_up):
    owner.push_records(*build_records_by_type(owner).values())

    path = back_up()

    assert read_values(path, "bills.xlsx", Column.TOTAL) == [708]
    assert read_values(path, "bill-items.xlsx", Column.AMOUNT) == [708]
    assert read_values(path, "payments.xlsx", Column.AMOUNT) == [200]
    assert read_values(path, "returns.xlsx", Column.AMOUNT) == [118]
    assert read_values(path, "refunds.xlsx", Column.AMOUNT) == [30]


def test_bills_are_in_date_order(owner, catalogue, back_up):
    owner.push_records(
        *(catalogue.build_bill(owner, date=day) for day in ("2025-06-02", "2025-05-31"))
    )

    values = read_values(back_up(), "bills.xlsx", Column.DATE)

    assert [value.date() for value in values] == [date(2025, 5, 31), date(2025, 6, 2)]


def test_a_cancelled_bill_is_marked(owner, catalogue, back_up):
    bill = catalogue.build_bill(owner)
    owner.push_records(catalogue.build_bill(owner), bill, build_cancellation(owner, bill))

    assert read_values(back_up(), "bills.xlsx", Column.STATUS) == [None, "रद्द / Cancelled"]


def test_rows_beyond_a_sheet_continue_on_the_next(tmp_path):
    rows = ({Column.AMOUNT: amount} for amount in (1, 2, 3))

    write_workbook(tmp_path / "table.xlsx", rows, sheet_row_count=2)

    sheets = load_workbook(tmp_path / "table.xlsx")
    assert [list(sheet.values)[1:] for sheet in sheets] == [[(1,), (2,)], [(3,)]]
