"""The dedications export, in the form that Excel opens directly."""

import csv
import io
from collections.abc import AsyncIterable, Callable, Iterable
from datetime import datetime

from keviut.donations.models import Dedication
from keviut.israel_time import ISRAEL_TIME_ZONE

# A spreadsheet evaluates a cell that starts with one of these, also in full-width form.
FORMULA_PREFIXES = tuple("=+-@\t\r\n\uff1d\uff0b\uff0d\uff20")
TYPE_LABELS = {"soul": "לעילוי נשמת", "healing": "לרפואה שלמה", "success": "להצלחה"}
STATUS_LABELS = {"pending": "ממתינה", "paid": "שולמה", "failed": "נכשלה", "refunded": "הוחזרה"}

GETTERS_BY_HEADER: dict[str, Callable[[Dedication], object]] = {
    "מועד היצירה": lambda row: row.created_at,
    "מצב": lambda row: STATUS_LABELS[row.status],
    "סוג ההקדשה": lambda row: TYPE_LABELS[row.type],
    "השם להקדשה": lambda row: row.name_text,
    "סכום בשקלים": lambda row: row.amount_ils,
    "מוצגת מתאריך": lambda row: row.display_from,
    "מוצגת עד תאריך": lambda row: row.display_to,
    "מוסתרת": lambda row: row.is_hidden,
    "נוספה ידנית": lambda row: row.is_manual,
    "שם לקבלה": lambda row: row.receipt_name,
    "דוא״ל": lambda row: row.receipt_email,
    "מספר קבלה": lambda row: row.receipt_number,
    "הקבלה נכשלה": lambda row: row.is_receipt_failed,
    "מספר עסקה": lambda row: row.provider_txn_id,
    "מועד התשלום": lambda row: row.paid_at,
    "מועד ההחזר": lambda row: row.refunded_at,
    "מזהה": lambda row: row.id,
}


def format_cell(value: object) -> str:
    match value:
        case None:
            return ""
        case bool():
            return "כן" if value else "לא"
        case datetime():
            return value.astimezone(ISRAEL_TIME_ZONE).strftime("%Y-%m-%d %H:%M")
        case _:
            # Where the list separator is a semicolon, Excel would start a new cell after one.
            text = str(value).replace(";", ",")
            return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text


async def render_csv(batches: AsyncIterable[Iterable[Dedication]]) -> bytes:
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(GETTERS_BY_HEADER)
    async for batch in batches:
        for row in batch:
            writer.writerow(format_cell(get_value(row)) for get_value in GETTERS_BY_HEADER.values())
    # Without a byte-order mark, Excel decodes the file with the system code page.
    return output.getvalue().encode("utf-8-sig")
