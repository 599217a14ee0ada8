import json

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.backend.environment import REPOSITORY_ROOT
from keviut.catalog.hebrew import MAX_NUMBER, format_hebrew_numeral, parse_number, split_words

NUMERALS = json.loads((REPOSITORY_ROOT / "test/fixtures/hebrew-numerals.json").read_text("utf-8"))


def test_numerals_have_their_standard_spelling():
    assert [format_hebrew_numeral(row["number"]) for row in NUMERALS] == [
        row["standard"] for row in NUMERALS
    ]


@given(st.integers(1, MAX_NUMBER))
def test_formatted_numeral_parses_back(number):
    [word] = split_words(format_hebrew_numeral(number))
    assert parse_number(word) == number


@pytest.mark.parametrize(
    ("text", "expected"), [("ער״ה", 275), ("שד״ם", 344), ("טוב", None), ("final", None)]
)
def test_only_a_numeral_in_some_order_is_a_number(text, expected):
    assert parse_number(*split_words(text)) == expected
