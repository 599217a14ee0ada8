"""Field types for text that people type or paste."""

import regex
from email_validator import EmailNotValidError, validate_email
from pydantic import BeforeValidator
from pydantic_core import PydanticCustomError

# Hebrew keyboards and pasted text add these invisible characters.
DIRECTION_MARKS = regex.compile("[\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]")
SPACE_RUNS = regex.compile("[ \u00a0]+")
CONTROL_CHARACTERS = regex.compile(r"[\p{Cc}\p{Cs}]")


def normalize_line(value: object) -> object:
    """Remove direction marks and surplus spaces, and reject control characters."""
    if not isinstance(value, str):
        return value
    line = SPACE_RUNS.sub(" ", DIRECTION_MARKS.sub("", value)).strip()
    if CONTROL_CHARACTERS.search(line):
        raise PydanticCustomError("invalid_text", "Text must not contain control characters")
    return line


def normalize_paragraphs(value: object) -> object:
    if not isinstance(value, str):
        return value
    return "\n".join(str(normalize_line(line)) for line in value.strip().splitlines())


def normalize_email(text: str) -> str:
    """Accept exactly one ASCII address, without a display name."""
    try:
        return validate_email(text, allow_smtputf8=False, check_deliverability=False).normalized
    except EmailNotValidError:
        raise PydanticCustomError("invalid_email", "Expected one e-mail address") from None


SINGLE_LINE = BeforeValidator(normalize_line)
MULTILINE = BeforeValidator(normalize_paragraphs)
