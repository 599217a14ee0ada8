import pytest

from keviut.admin.csv_import import InvalidCsvError
from keviut.catalog.admin.tree_import import import_units
from keviut.catalog.loader import create_book_tree
from keviut.catalog.tree import Node
from tests.catalog.fixtures import SMALL_BOOK

HEADER = "שם,בתוך,ממספר,עד מספר,סוג יחידה,שם באנגלית\n"


def import_rows(root, rows):
    import_units(root, (HEADER + rows).encode(), "פרק")
    return [(leaf.key.partition("/")[2], leaf.path_he) for leaf in root.list_leaves()]


def test_rows_become_named_leaves_branches_and_numbered_leaves():
    rows = "הקדמה,,,,,Preface\nחלק א׳\nשער הזהירות,חלק א',ט\"ו,16,סימן,\nחתימה,חלק א / שער הזהירות"
    assert import_rows(Node("book", "ספר"), rows) == [
        ("preface", "הקדמה"),
        ("section-2/section-1/15", "חלק א׳ › שער הזהירות › סימן ט״ו"),
        ("section-2/section-1/16", "חלק א׳ › שער הזהירות › סימן ט״ז"),
        ("section-2/section-1/section-3", "חלק א׳ › שער הזהירות › חתימה"),
    ]


def test_existing_branch_is_extended_and_a_new_one_follows_it():
    leaves = import_rows(create_book_tree(SMALL_BOOK), "ברכות,,2,5,דף,\nפאה,,1,1,,Peah")
    assert [key for key, _path in leaves][2:6] == [
        "berakhot/4",
        "berakhot/5",
        "peah/1",
        "shabbat/2",
    ]


@pytest.mark.parametrize(
    ("rows", "expected_problem"),
    [
        ("א,עירובין", (2, "parent", "unknown_parent")),
        ("א,דף ב", (2, "parent", "ambiguous_parent")),
        ("א,שבת/דף ב", (2, "parent", "parent_is_leaf")),
        ("א,,5,4", (2, "last_number", "invalid_range")),
        ("א,,5", (2, "last_number", "missing_value")),
        ("א,,1,2000", (2, "last_number", "out_of_range")),
        ("א,,1,הרבה", (2, "last_number", "invalid_value")),
        ("---", (2, "label_he", "invalid_value")),
        ('סה"כ,,5,40', (2, "label_he", "invalid_value")),
        ("א\nא׳", (3, "label_he", "duplicate_row")),
        ("א,,,,,Shabbat", (2, "title_en", "duplicate_row")),
        ("1\n2,1\n3,2\n4,3\n5,4\n6,5\n7,6", (8, "parent", "too_deep")),
    ],
)
def test_problem_names_its_row_column_and_cause(rows, expected_problem):
    with pytest.raises(InvalidCsvError) as error:
        import_rows(create_book_tree(SMALL_BOOK), rows)
    [problem] = error.value.details["problems"]
    assert (problem["row"], problem["column"], problem["cause"]) == expected_problem


@pytest.fixture
def post_rows(editor_client, book):
    async def post_csv(rows, query=""):
        url = f"/admin/books/{book.id}/units/import{query}"
        return (await editor_client.post(url, content=HEADER + rows)).json()

    return post_csv


async def test_second_import_changes_nothing(post_rows):
    assert (await post_rows("עירובין,,2,3"))["created_count"] == 3
    assert (await post_rows("עירובין,,2,3"))["created_count"] == 0


async def test_dry_run_saves_nothing(post_rows):
    assert len((await post_rows("עירובין,,2,3", "?dry_run=true"))["leaves_after"]) == 8
    assert len((await post_rows("עירובין,,2,3"))["leaves_before"]) == 6


async def test_import_is_all_or_nothing(post_rows):
    assert (await post_rows("עירובין,,2,3\nפסחים,,3,2"))["code"] == "invalid_csv"
    assert (await post_rows("עירובין,,2,3"))["created_count"] == 3
