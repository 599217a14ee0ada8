from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field

from keviut.text_input import normalize_email, remove_format_characters

CODE_LENGTH = 6
# The limits allow for the invisible characters that pasted text carries.
MAX_EMAIL_INPUT_LENGTH = 320
MAX_CODE_INPUT_LENGTH = 32


def remove_invisible_characters(text: str) -> str:
    """Remove whitespace and format characters, such as direction marks."""
    return "".join(remove_format_characters(text).split())


def normalize_account_email(text: str) -> str:
    """Return the address that identifies an account. Raises ValueError if it is invalid."""
    return normalize_email(remove_invisible_characters(text)).lower()


def normalize_code(text: str) -> str:
    code = remove_invisible_characters(text).replace("-", "")
    if len(code) != CODE_LENGTH or not (code.isascii() and code.isdigit()):
        raise ValueError(f"code must have {CODE_LENGTH} digits")
    return code


EmailAddress = Annotated[
    str, Field(max_length=MAX_EMAIL_INPUT_LENGTH), AfterValidator(normalize_account_email)
]


class CodeRequest(BaseModel):
    email: EmailAddress


class CodeVerification(BaseModel):
    email: EmailAddress
    code: Annotated[str, Field(max_length=MAX_CODE_INPUT_LENGTH), AfterValidator(normalize_code)]


class SessionToken(BaseModel):
    token: str
    user_key: UUID
    email: str
    expires_at: datetime
