import pytest
from pydantic import TypeAdapter, ValidationError

from keviut.text_input import Title, normalize_paragraphs

validate_title = TypeAdapter(Title).validate_python


@pytest.mark.parametrize(
    "text", ["\u200f דף  יומי ", "דף\u200b יומי\u061c", "דף\tיומי", "דף\u202fיו\u00adמי\n"]
)
def test_pasted_line_equals_the_typed_one(text):
    assert validate_title(text) == "דף יומי"


@pytest.mark.parametrize("text", ["\u200b", "\u2060 \u200d", "דף\nיומי", "דף\x00"])
def test_invisible_line_or_control_character_is_rejected(text):
    with pytest.raises(ValidationError):
        validate_title(text)


def test_joined_emoji_is_kept():
    family_emoji = "👨\u200d👩\u200d👧"
    assert validate_title(family_emoji) == family_emoji


def test_paragraphs_keep_only_their_inner_line_breaks():
    assert normalize_paragraphs("\u200f\r\nשורה \r\n\r\n\tשורה\n") == "שורה\n\nשורה"
