"""Field types for text that people type or paste."""

from typing import Annotated

import regex
from email_validator import EmailNotValidError, validate_email
from pydantic import BeforeValidator, Field
from pydantic_core import PydanticCustomError

# Hebrew keyboards and pasted text add direction marks and zero-width spaces. A zero-width joiner
# inside an emoji is part of the text.
FORMAT_CHARACTERS = regex.compile(r"(?!\u200d\p{Extended_Pictographic})\p{Format}")
SPACE_RUNS = regex.compile(r"[\t\p{Space_Separator}]+")
CONTROL_CHARACTERS = regex.compile(r"[\p{Cc}\p{Cs}]")


def remove_format_characters(text: str) -> str:
    return FORMAT_CHARACTERS.sub("", text)


def normalize_spacing(text: str) -> str:
    """Remove format characters, collapse runs of spaces and tabs, and strip both ends."""
    return SPACE_RUNS.sub(" ", remove_format_characters(text)).strip()


def normalize_line(value: object) -> object:
    """Normalize the spacing of a string, and reject control characters."""
    if not isinstance(value, str):
        return value
    line = normalize_spacing(value)
    if CONTROL_CHARACTERS.search(line):
        raise PydanticCustomError("invalid_text", "Text must not contain control characters")
    return line


def normalize_paragraphs(value: object) -> object:
    if not isinstance(value, str):
        return value
    return "\n".join(str(normalize_line(line)) for line in normalize_spacing(value).splitlines())


def normalize_email(text: str) -> str:
    """Accept exactly one ASCII address, without a display name."""
    try:
        return validate_email(text, allow_smtputf8=False, check_deliverability=False).normalized
    except EmailNotValidError:
        raise PydanticCustomError("invalid_email", "Expected one e-mail address") from None


SINGLE_LINE = BeforeValidator(normalize_line)
MULTILINE = BeforeValidator(normalize_paragraphs)

Title = Annotated[str, Field(min_length=1, max_length=100), SINGLE_LINE]
