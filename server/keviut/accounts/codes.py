"""One-time sign-in codes."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from keviut.accounts.mail import send_code_message
from keviut.accounts.models import SignInCode
from keviut.accounts.schemas import CODE_LENGTH
from keviut.autocommit import execute_autocommit
from keviut.database import open_transaction
from keviut.digests import compute_digest
from keviut.errors import ApiError
from keviut.rate_limits import enforce_rate_limit
from keviut.settings import get_settings

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


async def send_code(email: str, client_address: str) -> None:
    """E-mail a new code, which replaces the previous one only once it has been sent."""
    settings = get_settings()
    await enforce_rate_limit(
        "codes_per_client", client_address, f"{settings.hourly_codes_per_client}/hour"
    )
    await enforce_rate_limit("codes_per_email", email, f"{settings.hourly_codes_per_email}/hour")

    code = generate_code()
    await send_code_message(email, code, CODE_LIFETIME_MINUTES)

    now = datetime.now(UTC)
    values = {
        "code_digest": compute_digest(email, code),
        "attempt_count": 0,
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await execute_autocommit(
        insert(SignInCode)
        .values(email_digest=compute_digest(email), **values)
        .on_conflict_do_update(index_elements=[SignInCode.email_digest], set_=values)
    )
    await execute_autocommit(delete(SignInCode).where(SignInCode.expires_at <= now))


async def enforce_attempt_limits(email: str, client_address: str) -> None:
    settings = get_settings()
    client_limit = settings.hourly_codes_per_client * MAX_ATTEMPT_COUNT
    await enforce_rate_limit("attempts_per_client", client_address, f"{client_limit}/hour")
    # One hour's attempts are the allowance of a whole day, which bounds sustained guessing.
    email_limit = settings.hourly_codes_per_email * MAX_ATTEMPT_COUNT
    await enforce_rate_limit("attempts_per_email", email, f"{email_limit}/day")


async def consume_code(email: str, code: str, client_address: str) -> None:
    """Delete the code of `email` if `code` matches it; otherwise count the attempt and raise."""
    await enforce_attempt_limits(email, client_address)
    attempt_count = 0
    # A transaction of its own, because the error below rolls back that of the request.
    async with open_transaction() as session:
        stored = await session.get(SignInCode, compute_digest(email), with_for_update=True)
        if stored is not None and stored.expires_at > datetime.now(UTC):
            is_match = hmac.compare_digest(stored.code_digest, compute_digest(email, code))
            if is_match and stored.attempt_count < MAX_ATTEMPT_COUNT:
                await session.delete(stored)
                return
            stored.attempt_count += 1
            attempt_count = stored.attempt_count
    if attempt_count > MAX_ATTEMPT_COUNT:
        message = f"The code had {MAX_ATTEMPT_COUNT} wrong attempts; request a new one"
        raise ApiError(429, "too_many_attempts", message)
    raise ApiError(401, "invalid_code", "The code is wrong or has expired")
