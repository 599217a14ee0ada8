from pathlib import Path

import pytest

from keviut.admin.csv_import import InvalidCsvError
from keviut.community.admin.class_import import read_classes

CLEAN_CSV = Path(__file__).with_name("classes.csv").read_text(encoding="utf-8")
HEADER = "title,city,lat,lng,weekday,time"


def read_row(lat="31.7", weekday="ראשון", time="07:30"):
    [row] = read_classes(f'{HEADER}\nשיעור,חיפה,"{lat}",35,{weekday},{time}'.encode())
    return row


@pytest.fixture
def import_csv(client, editor_headers):
    async def post_csv(text):
        return await client.post("/admin/classes/import", content=text, headers=editor_headers)

    return post_csv


def test_spreadsheet_formatting_gives_the_same_classes():
    saved_csv = (
        "\ufeffשיעורי תשפ״ז;;;;;;;\r\n;;;;;;;\r\n"
        " Title ;CITY;Venue;Latitude;Longitude;Day;Time;Contact\r\n"
        "הדף היומי ;ירושלים;בית הכנסת המרכזי;31,78;35,218;יום א';7:30;"
        "קומה ב׳, classes@example.org\r\n"
        ";;;;;;;\r\n"
        "ליקוטי מוהר״ן;בית שמש;הספרייה;31,747;34,988;Thursday;9:00:00 PM;\r\n"
        "פרקי אבות;חיפה;;32,803;34,987;יום שבת;16:30:00;שיעור לדוגמה\r\n"
    )
    assert read_classes(saved_csv.encode()) == read_classes(CLEAN_CSV.encode())


@pytest.mark.parametrize(
    ("cell", "expected_weekday"),
    [("ראשון", 0), ("יום ב׳", 1), ("ג", 2), ("WED", 3), ("שִׁשִּׁי", 5), ("שבת", 6)],
)
def test_weekday_names(cell, expected_weekday):
    assert read_row(weekday=cell).weekday == expected_weekday


@pytest.mark.parametrize(
    ("cell", "expected_time"),
    [("7:30", "07:30"), ("12:15 AM", "00:15"), ("12:15 pm", "12:15"), ("23:59:00", "23:59")],
)
def test_time_formats(cell, expected_time):
    assert read_row(time=cell).time == expected_time


@pytest.mark.parametrize(
    ("column", "cell", "expected_cause"),
    [
        ("weekday", "1", "numeric_weekday"),
        ("weekday", "א-ה", "invalid_weekday"),
        ("time", "24:00", "invalid_time"),
        ("time", "0.25", "invalid_time"),
        ("time", "19:30 PM", "invalid_time"),
        ("lat", "91", "out_of_range"),
        ("lat", "nan", "invalid_value"),
    ],
)
def test_invalid_cell_is_reported_with_its_row_and_cause(column, cell, expected_cause):
    with pytest.raises(InvalidCsvError) as error:
        read_row(**{column: cell})
    assert error.value.details["problems"] == [
        {"row": 2, "column": column, "cause": expected_cause, "value": cell}
    ]


def test_duplicate_row_names_the_earlier_row():
    with pytest.raises(InvalidCsvError) as error:
        read_classes((CLEAN_CSV + CLEAN_CSV.splitlines()[1]).encode())
    [problem] = error.value.details["problems"]
    assert (problem["row"], problem["cause"], problem["value"]) == (5, "duplicate_row", "2")


async def test_import_publishes_the_classes(import_csv, client, published_topics):
    assert (await import_csv(CLEAN_CSV)).json() == {"created_count": 3, "updated_count": 0}
    classes = (await client.get("/classes")).json()
    assert [(item["weekday"], item["time"]) for item in classes] == [
        (0, "07:30"),
        (4, "21:00"),
        (6, "16:30"),
    ]
    assert published_topics == ["community"]


async def test_one_invalid_row_imports_nothing(import_csv, client):
    response = await import_csv(CLEAN_CSV.replace("16:30", "ערב"))
    assert (response.status_code, response.json()["code"]) == (422, "invalid_csv")
    assert (await client.get("/classes")).json() == []


async def test_second_import_updates_only_changed_rows(import_csv):
    await import_csv(CLEAN_CSV)
    response = await import_csv(CLEAN_CSV.replace("32.803", "32.81"))
    assert response.json() == {"created_count": 0, "updated_count": 1}
