"""Writing of a table to an XLSX file, with one row in memory at a time."""

from collections.abc import Collection, Iterable
from datetime import date
from pathlib import Path

from xlsxwriter import Workbook
from xlsxwriter.worksheet import Worksheet

from sugi.backups.spreadsheets.columns import Column, Row

# Excel's limit is 1,048,576.
SHEET_ROW_COUNT = 1_000_000


def write_workbook(path: Path, rows: Iterable[Row], sheet_row_count: int = SHEET_ROW_COUNT) -> None:
    """Write `rows`, which must have the same keys, with `sheet_row_count` of them on a sheet."""
    with Workbook(path, {"constant_memory": True, "tmpdir": path.parent}) as workbook:
        for index, row in enumerate(rows):
            if index % sheet_row_count == 0:
                sheet = add_sheet(workbook, row.keys())
            write_row(sheet, index % sheet_row_count + 1, row)


def add_sheet(workbook: Workbook, columns: Collection[Column]) -> Worksheet:
    sheet = workbook.add_worksheet()
    for index, column in enumerate(columns):
        cell_format = workbook.add_format({"num_format": column.style.number_format})
        sheet.set_column(index, index, column.style.width, cell_format)
    title_format = workbook.add_format({"bold": True, "text_wrap": True, "valign": "top"})
    sheet.write_row(0, 0, [column.title for column in columns], title_format)
    sheet.freeze_panes(1, 0)
    return sheet


def write_row(sheet: Worksheet, row_index: int, row: Row) -> None:
    """Typed calls keep text as text; `sheet.write` would turn some into formulas and links."""
    for column_index, value in enumerate(row.values()):
        if isinstance(value, str):
            # XlsxWriter emits text of the form "<r>...</r>" as XML, without escaping it.
            text = f"{value} " if value.endswith("</r>") else value
            sheet.write_string(row_index, column_index, text)
        elif isinstance(value, date):
            sheet.write_datetime(row_index, column_index, value)
        elif value is not None:
            sheet.write_number(row_index, column_index, value)
