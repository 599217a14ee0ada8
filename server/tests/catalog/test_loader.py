import csv

from sqlalchemy import delete, select, update

from dev.backend.environment import REPOSITORY_ROOT
from keviut.catalog.loader import InsertedCounts, load_catalog, read_data_file
from keviut.catalog.models import Book, Schedule, Unit


async def test_catalog_has_every_book_and_edition(client, full_catalog):
    catalog = (await client.get("/catalog")).json()
    expected_books = [
        (book["key"], "standard", book["unit_count"])
        for book in read_data_file("structure")["books"]
    ]
    expected_books.insert(1, ("bavli", "chavruta", 2711))
    assert [
        (book["key"], book["edition"], book["unit_count"]) for book in catalog["books"]
    ] == expected_books


async def test_catalog_has_the_default_achievements(client, full_catalog):
    achievements = (await client.get("/catalog")).json()["achievements"]
    assert {(row["rule"], row["threshold"]) for row in achievements} == {
        *(("streak_n", threshold) for threshold in (3, 7, 30, 100, 365)),
        *(("total_n", threshold) for threshold in (1, 10, 100, 500, 1000)),
        *(("book_done", threshold) for threshold in (1, 3, 5)),
    }


async def test_every_book_has_a_schedule(client, full_catalog):
    schedules = (await client.get("/schedules")).json()
    assert len({schedule["book_key"] for schedule in schedules}) == 9


async def test_worldwide_schedules_equal_their_data_file(client, full_catalog):
    schedules = (await client.get("/schedules")).json()
    worldwide = {schedule["key"]: schedule for schedule in schedules if schedule["is_worldwide"]}
    for expected in read_data_file("schedules"):
        assert expected.items() <= worldwide.pop(expected["key"]).items()
    assert worldwide == {}


async def test_labels_equal_those_of_the_2027_calendars(client, full_catalog):
    labels_by_schedule = {}
    for schedule in read_data_file("schedules"):
        branches = (await client.get(f"/books/{schedule['book_key']}/units")).json()["branches"]
        labels_by_schedule[schedule["key"]] = {
            str(leaf["seq"]): f"{branch['label_he']} {leaf['label_he']}"
            for branch in branches
            for leaf in branch["leaves"]
        }
    calendar_text = (REPOSITORY_ROOT / "test/fixtures/calendar-2027.csv").read_text("utf-8")
    rows = list(csv.DictReader(calendar_text.splitlines()))

    assert len(rows) == 5 * 365
    for row in rows:
        labels = [labels_by_schedule[row["schedule"]][seq] for seq in row["expected_seqs"].split()]
        assert " | ".join(labels) == row["expected_label_he"], row


async def test_yerushalmi_lists_zeraim_and_shekalim(client, full_catalog):
    _root, *tractates = (await client.get("/books/yerushalmi/units")).json()["branches"]
    listed = [tractate for tractate in tractates if tractate["is_listed"]]
    books = (await client.get("/catalog")).json()["books"]

    assert listed[:11] == tractates[:11]
    assert [tractate["key"] for tractate in listed[10:]] == [
        "yerushalmi/bikkurim",
        "yerushalmi/shekalim",
    ]
    assert books[2]["listed_unit_count"] == sum(tractate["leaf_count"] for tractate in listed)


async def test_second_load_keeps_editors_changes(session, full_catalog):
    await session.execute(update(Book).filter_by(key="tanya").values(title_he="ספר התניא"))
    await session.execute(delete(Unit).filter_by(key="bavli/berakhot/2"))

    assert await load_catalog(session) == InsertedCounts(0, 0, 0, 0)
    assert await session.scalar(select(Book.title_he).filter_by(key="tanya")) == "ספר התניא"
    assert await session.scalar(select(Unit).filter_by(key="bavli/berakhot/2")) is None


async def test_second_load_inserts_a_missing_schedule(session, full_catalog):
    await session.execute(delete(Schedule).filter_by(key="daf_yomi"))
    assert await load_catalog(session) == InsertedCounts(0, 0, 1, 0)
