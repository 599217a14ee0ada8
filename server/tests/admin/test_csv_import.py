import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import BaseModel, Field

from keviut.admin.csv_import import MAX_ROW_COUNT, InvalidCsvError, read_csv


class Row(BaseModel):
    title: str = Field(max_length=20)
    page_count: int = Field(default=1, ge=1)


def read_rows(content):
    encoded = content.encode() if isinstance(content, str) else content
    return [(row.title, row.page_count) for _, row in read_csv(encoded, Row, {"title": ["שם"]})]


@pytest.mark.parametrize(
    "content",
    [
        'title,page_count\n"א, ב",2\nרמב"ם,\n',
        '\ufefftitle,page_count\r\n"א, ב",2\r\n"רמב""ם",\r\n',
        'title;page_count\nא, ב;2\nרמב"ם;',
        'sep=;\ntitle;page_count\nא, ב;2\nרמב"ם',
        'title\tpage_count\rא, ב\t2\rרמב"ם\t\r',
        'רשימת ספרים,\n,\n Page Count , שם ,הערות\n\n2.0, "א,\u00a0 ב",x\n,,\n,\u200fרמב"ם ,\n',
    ],
    ids=["clean", "excel", "semicolons", "separator-line", "tabs", "title-and-empty-rows"],
)
def test_spreadsheet_variants_give_the_same_rows(content):
    assert read_rows(content) == [("א, ב", 2), ('רמב"ם', 1)]


@pytest.mark.parametrize(
    ("content", "expected_problem"),
    [
        ("", (None, None, "empty_file", None)),
        ("title\n", (None, None, "empty_file", None)),
        ("שם\nברכות".encode("cp1255"), (None, None, "not_utf8", None)),
        ("name\nx", (1, "title", "missing_column", None)),
        ("title,שם\nx,y", (1, "title", "duplicate_column", None)),
        ("title\nx\n\nx,y", (4, None, "extra_cells", "y")),
        ('title,notes\nx,"unclosed\ny,z', (2, None, "malformed", None)),
        ("title,page_count\n,2", (2, "title", "missing_value", None)),
        ("title,page_count\nx,0", (2, "page_count", "out_of_range", "0")),
        ("title,page_count\nx,many", (2, "page_count", "invalid_value", "many")),
        ("title\n" + "x" * 21, (2, "title", "too_long", "x" * 21)),
        ("title\n" + "x" * 200_000, (2, None, "malformed", None)),
        (
            "title\n" + "x\n" * (MAX_ROW_COUNT + 1),
            (MAX_ROW_COUNT + 2, None, "too_many_rows", "10000"),
        ),
    ],
    ids=lambda value: value[2] if isinstance(value, tuple) else "",
)
def test_problem_names_its_row_column_and_cause(content, expected_problem):
    with pytest.raises(InvalidCsvError) as error:
        read_rows(content)
    assert [tuple(problem.values()) for problem in error.value.details["problems"]] == [
        expected_problem
    ]


@given(st.text(alphabet='ab1,;\t"\r\n\0 '))
def test_any_text_gives_rows_or_problems(text):
    try:
        outcome = read_rows(f"title,page_count\n{text}")
    except InvalidCsvError as error:
        outcome = error.details["problems"]
    assert outcome
