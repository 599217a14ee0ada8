"""The /admin endpoints for books, units, lessons, schedules and achievements."""
