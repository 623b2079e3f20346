"""The archive's spreadsheets. They are for people to read; a restore ignores them."""

from collections.abc import Iterator
from pathlib import Path

from sugi.backups.snapshot import Snapshot
from sugi.backups.spreadsheets import catalogue_tables, history_tables
from sugi.backups.spreadsheets.lookups import Lookups
from sugi.backups.spreadsheets.workbook import write_workbook

ROW_GENERATORS = {
    "customers.xlsx": catalogue_tables.generate_customer_rows,
    "products.xlsx": catalogue_tables.generate_product_rows,
    "stock.xlsx": catalogue_tables.generate_stock_rows,
    "bills.xlsx": history_tables.generate_bill_rows,
    "bill-items.xlsx": history_tables.generate_bill_line_rows,
    "payments.xlsx": history_tables.generate_payment_rows,
    "returns.xlsx": history_tables.generate_return_rows,
    "refunds.xlsx": history_tables.generate_refund_rows,
}


def write_spreadsheets(snapshot: Snapshot, output_directory: Path) -> Iterator[Path]:
    lookups = Lookups(snapshot)
    for file_name, generate_rows in ROW_GENERATORS.items():
        path = output_directory / file_name
        write_workbook(path, generate_rows(snapshot, lookups))
        yield path
