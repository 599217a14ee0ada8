"""Issuing, checking and revoking session tokens."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache
from uuid import UUID

import jwt
from sqlalchemy import any_, bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from keviut.accounts.models import Account, AccountDeletion, AccountSession
from keviut.accounts.schemas import SessionToken
from keviut.autocommit import execute_autocommit
from keviut.digests import compute_digest
from keviut.errors import ApiError
from keviut.settings import get_settings
from keviut.shared_query import SharedQuery

ALGORITHM = "HS256"
LEARNER_TOKEN_LIFETIME = timedelta(days=180)
EDITOR_TOKEN_LIFETIME = timedelta(hours=8)

SELECT_IDENTITIES = (
    select(
        Account.user_key,
        AccountSession.id.label("session_id"),
        Account.email,
        (AccountSession.is_editor & Account.is_editor).label("is_editor"),
        Account.progress_revision,
    )
    .join_from(AccountSession, Account)
    .where(AccountSession.id == any_(bindparam("session_ids")))
)


@dataclass(frozen=True)
class Identity:
    user_key: UUID
    session_id: UUID
    email: str
    is_editor: bool
    progress_revision: int


@cache
def get_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().token_secret.get_secret_value(), ALGORITHM)


def create_token_error(code: str, message: str) -> ApiError:
    return ApiError(401, code, message, headers={"WWW-Authenticate": "Bearer"})


def issue_token(user_key: UUID, session_id: UUID, email: str, expires_at: datetime) -> SessionToken:
    claims = {"sub": str(user_key), "sid": str(session_id), "exp": expires_at}
    token = jwt.encode(claims, get_signing_key(), ALGORITHM)
    return SessionToken(token=token, user_key=user_key, email=email, expires_at=expires_at)


async def is_account_deleted(user_key: UUID) -> bool:
    digest = compute_digest(str(user_key))
    result = await execute_autocommit(select(AccountDeletion).filter_by(user_key_digest=digest))
    return result.first() is not None


async def fetch_identities(session_ids: list[UUID]) -> dict[tuple[UUID, UUID], Identity]:
    """Return the existing sessions' identities by user key and session id."""
    rows = await execute_autocommit(SELECT_IDENTITIES, {"session_ids": session_ids})
    return {(row.user_key, row.session_id): Identity(**row._asdict()) for row in rows}


identity_query = SharedQuery(fetch_identities)


async def authenticate_token(token: str) -> Identity:
    """Return the identity of `token`, or raise a 401 whose code names the cause."""
    try:
        # Expiry is checked last, so that an expired token still reports a deleted account.
        claims = jwt.decode(
            token,
            get_signing_key(),
            algorithms=[ALGORITHM],
            options={"require": ["sub", "sid", "exp"], "verify_exp": False},
        )
        user_key, session_id = UUID(claims["sub"]), UUID(claims["sid"])
    except (jwt.InvalidTokenError, ValueError):
        raise create_token_error("token_invalid", "The token is malformed or forged") from None

    identity = (await identity_query.fetch_result(session_id)).get((user_key, session_id))
    if identity is None and await is_account_deleted(user_key):
        raise create_token_error("account_deleted", "The token's account was deleted")
    if claims["exp"] <= datetime.now(UTC).timestamp():
        raise create_token_error("token_expired", "The token has expired")
    if identity is None:
        raise create_token_error("token_revoked", "The token's session was revoked")
    return identity


async def start_session(
    session: AsyncSession, account: Account, *, is_editor: bool = False
) -> SessionToken:
    now = datetime.now(UTC)
    await session.execute(
        delete(AccountSession).where(
            AccountSession.user_key == account.user_key, AccountSession.expires_at <= now
        )
    )
    expires_at = now + (EDITOR_TOKEN_LIFETIME if is_editor else LEARNER_TOKEN_LIFETIME)
    row = AccountSession(user_key=account.user_key, is_editor=is_editor, expires_at=expires_at)
    session.add(row)
    await session.flush()
    return issue_token(account.user_key, row.id, account.email, expires_at)


async def renew_session(session: AsyncSession, identity: Identity) -> SessionToken:
    """Extend a learner's session. Its earlier tokens stay valid, so a lost response is harmless."""
    expires_at = datetime.now(UTC) + LEARNER_TOKEN_LIFETIME
    renewed_id = await session.scalar(
        update(AccountSession)
        .filter_by(id=identity.session_id, is_editor=False)
        .values(expires_at=expires_at)
        .returning(AccountSession.id)
    )
    if renewed_id is None:
        raise ApiError(403, "token_not_renewable", "An editor token cannot be renewed")
    return issue_token(identity.user_key, identity.session_id, identity.email, expires_at)


async def revoke_session(session: AsyncSession, identity: Identity) -> None:
    await session.execute(delete(AccountSession).filter_by(id=identity.session_id))
