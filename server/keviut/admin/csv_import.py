"""Reading CSV files as spreadsheets save them."""

import csv
import io
import unicodedata
from collections.abc import Iterator, Mapping, Sequence
from itertools import islice
from typing import Annotated, NamedTuple, TypeVar, get_args

import regex
from fastapi import Depends, Request
from pydantic import BaseModel, ValidationError
from pydantic_core import ErrorDetails
from pydantic_core.core_schema import ErrorType

from keviut.errors import MAX_REPORTED_PROBLEM_COUNT, MAX_REPORTED_VALUE_LENGTH, ApiError
from keviut.text_input import normalize_spacing

MAX_ROW_COUNT = 10_000
MAX_TITLE_ROW_COUNT = 20
DELIMITERS = ",;\t"
CAUSES_BY_ERROR_TYPE = {
    **dict.fromkeys(get_args(ErrorType), "invalid_value"),
    **dict.fromkeys(
        ["greater_than", "greater_than_equal", "less_than", "less_than_equal"], "out_of_range"
    ),
    "missing": "missing_value",
    "string_too_long": "too_long",
}
CSV_REQUEST_BODY = {
    "requestBody": {"required": True, "content": {"text/csv": {"schema": {"type": "string"}}}}
}

Row = TypeVar("Row", bound=BaseModel)


class CsvProblem(NamedTuple):
    """`row` counts from 1, as a spreadsheet does. `cause` is a stable code."""

    row: int | None
    column: str | None
    cause: str
    value: str | None = None


class InvalidCsvError(ApiError):
    def __init__(self, problems: Sequence[CsvProblem]) -> None:
        reported_problems = [
            problem._replace(value=problem.value and problem.value[:MAX_REPORTED_VALUE_LENGTH])
            for problem in problems[:MAX_REPORTED_PROBLEM_COUNT]
        ]
        super().__init__(
            422,
            "invalid_csv",
            f"The CSV file has {len(problems)} problem(s), and nothing was imported",
            {"problems": [problem._asdict() for problem in reported_problems]},
        )


async def read_request_body(request: Request) -> bytes:
    return await request.body()


CsvBody = Annotated[bytes, Depends(read_request_body)]


def normalize_header(header: str) -> str:
    return regex.sub(r"[\W_]", "", header.casefold())


def iterate_records(
    text: str, delimiter: str, *, is_strict: bool = False
) -> Iterator[tuple[int, list[str]]]:
    """Yield the row number and cells of each record that has a value."""
    reader = csv.reader(
        io.StringIO(text, newline=None),
        delimiter=delimiter,
        skipinitialspace=True,
        strict=is_strict,
    )
    row_number = 0
    try:
        for row_number, record in enumerate(reader, start=1):
            cells = [normalize_spacing(unicodedata.normalize("NFC", cell)) for cell in record]
            if any(cells):
                yield row_number, cells
    except csv.Error:
        raise InvalidCsvError([CsvProblem(row_number + 1, None, "malformed")]) from None


class Header(NamedTuple):
    delimiter: str
    row_number: int
    titles: list[str]
    # The field of each column, or None for a column that is ignored.
    fields: list[str | None]


def find_header(text: str, headers_by_field: Mapping[str, Sequence[str]]) -> Header:
    """Return the leading row, and the delimiter, that name the most fields."""
    fields_by_header = {
        normalize_header(header): field
        for field, headers in headers_by_field.items()
        for header in (field, *headers)
    }
    candidates = [
        Header(delimiter, number, cells, [fields_by_header.get(normalize_header(c)) for c in cells])
        for delimiter in DELIMITERS
        for number, cells in islice(iterate_records(text, delimiter), MAX_TITLE_ROW_COUNT + 1)
    ]
    if not candidates:
        raise InvalidCsvError([CsvProblem(None, None, "empty_file")])
    return max(candidates, key=lambda header: len(set(header.fields) - {None}))


def check_header(header: Header, row_class: type[BaseModel]) -> None:
    problems = []
    for field, definition in row_class.model_fields.items():
        if header.fields.count(field) > 1:
            problems.append(CsvProblem(header.row_number, field, "duplicate_column"))
        elif definition.is_required() and field not in header.fields:
            problems.append(CsvProblem(header.row_number, field, "missing_column"))
    if problems:
        raise InvalidCsvError(problems)


def describe_error(error: ErrorDetails, row_number: int, values: Mapping[str, str]) -> CsvProblem:
    field = str(error["loc"][0]) if error["loc"] else None
    cause = CAUSES_BY_ERROR_TYPE.get(error["type"], error["type"])
    return CsvProblem(row_number, field, cause, values.get(field) if field else None)


def read_csv(
    content: bytes, row_class: type[Row], headers_by_field: Mapping[str, Sequence[str]]
) -> list[tuple[int, Row]]:
    """Return each row's number and validated value, or raise `InvalidCsvError`.

    A column's header is its field name or one of `headers_by_field[field]`. An empty cell counts
    as missing. The type of a `PydanticCustomError` becomes the problem's cause.
    """
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError:
        raise InvalidCsvError([CsvProblem(None, None, "not_utf8")]) from None
    header = find_header(text, {**dict.fromkeys(row_class.model_fields, ()), **headers_by_field})
    check_header(header, row_class)

    rows: list[tuple[int, Row]] = []
    problems: list[CsvProblem] = []
    # Unless parsing is strict, an unclosed quote silently absorbs the rows after it.
    records = (
        record
        for record in iterate_records(text, header.delimiter, is_strict=True)
        if record[0] > header.row_number
    )
    for index, (row_number, cells) in enumerate(records):
        if index == MAX_ROW_COUNT:
            raise InvalidCsvError([CsvProblem(row_number, None, "too_many_rows", str(index))])
        if cells == header.titles:
            continue
        if extra_cell := next(filter(None, cells[len(header.fields) :]), None):
            problems.append(CsvProblem(row_number, None, "extra_cells", extra_cell))
            continue
        values = {
            field: cell for field, cell in zip(header.fields, cells, strict=False) if field and cell
        }
        try:
            rows.append((row_number, row_class.model_validate(values)))
        except ValidationError as error:
            problems.extend(describe_error(item, row_number, values) for item in error.errors())

    if problems or not rows:
        raise InvalidCsvError(problems or [CsvProblem(None, None, "empty_file")])
    return rows
