import pytest
import time_machine

from keviut.analytics.models import EventCounter


def post_counts(client, **counts):
    return client.post("/analytics", json={"counts": counts})


async def test_counts_add_up_per_israel_date(client, create_headers):
    with time_machine.travel("2027-01-09T21:30:00+00:00"):
        await post_counts(client, app_open=1)
    with time_machine.travel("2027-01-09T22:30:00+00:00"):
        await post_counts(client, app_open=2, search=1)
        await post_counts(client, app_open=3)
        headers = await create_headers("editor@example.org", is_editor=True)
        days = (await client.get("/admin/analytics?days=3", headers=headers)).json()

    assert [(day["date"], day["counts"]["app_open"], day["counts"]["search"]) for day in days] == [
        ("2027-01-08", 0, 0),
        ("2027-01-09", 1, 0),
        ("2027-01-10", 5, 1),
    ]


@pytest.mark.parametrize(
    "body",
    [
        {"counts": {"learner@example.org": 1}},
        {"counts": {"search": 101}},
        {"counts": {"search": -1}},
        {"counts": {}},
        {"counts": {"search": 1}, "device_id": "1"},
    ],
)
async def test_anything_but_bounded_allowlisted_counts_is_refused(client, body):
    assert (await client.post("/analytics", json=body)).status_code == 422


def test_counter_has_no_column_for_an_identifier():
    assert EventCounter.__table__.columns.keys() == ["date", "name", "event_count"]


async def test_counting_works_while_redis_is_down(client, redis_outage):
    assert (await post_counts(client, search=1)).status_code == 204
