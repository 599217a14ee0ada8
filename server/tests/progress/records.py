from uuid import uuid4

EARLY = "2024-01-08T08:00:00.000Z"
LATE = "2024-01-08T09:00:00.123Z"
UNIT_KEY = "bavli/berakhot/2"


def create_completion(**fields):
    return {
        "id": str(uuid4()),
        "unit_key": UNIT_KEY,
        "study_date": "2024-01-08",
        "completed": True,
        "completed_at": EARLY,
        "updated_at": EARLY,
        **fields,
    }


def create_batch():
    """Return one record of each type."""
    common = {"id": str(uuid4()), "unit_key": UNIT_KEY, "position_seconds": 30, "updated_at": LATE}
    follow = {
        "id": "book:bavli",
        "book_key": "bavli",
        "schedule_key": None,
        "started_at": "2024-01-08",
        "active": True,
        "start_unit_key": UNIT_KEY,
        "units_per_day": 2,
        "edition": "chavruta",
        "backlog_dismissed_through": None,
        "updated_at": LATE,
    }
    note = 'רש״י: "\\" {a,b}\n\x00 🙂'
    return {
        "completions": [create_completion()],
        "progress_entries": [{**common, "listened_seconds": 120, "count_started_at": EARLY}],
        "follows": [follow],
        "bookmarks": [{**common, "lesson_id": str(uuid4()), "note": note, "deleted": False}],
    }
