import io

import openpyxl

from jobslip.customers.files import read_table
from jobslip.customers.parsing import parse_table


def parse_file(content, locale="en"):
    content = content.encode() if isinstance(content, str) else content
    return parse_table(read_table(io.BytesIO(content), locale))


def read_customers(content, locale="en"):
    """Return `(name, phone, email, address, notes)` for each row of a file that skips none."""
    parsed = parse_file(content, locale)
    assert parsed.skipped_rows == []
    return [(row.name, row.phone, row.email, row.address, row.notes) for row in parsed.customers]


def build_workbook(rows):
    workbook = openpyxl.Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def send_import(actor, content, mode="save"):
    files = {"file": ("customers.csv", content)}
    data = {"mode": mode} if mode else {}
    return actor.client.post("/customers/import", files=files, data=data, headers=actor.headers)
