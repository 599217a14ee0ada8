"""Creating and deleting accounts, and the editor role."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from keviut.accounts.models import Account, AccountDeletion, AccountSession
from keviut.admin.audit import AuditLog
from keviut.digests import compute_digest
from keviut.errors import NotFoundError


async def get_or_create_account(session: AsyncSession, email: str) -> Account:
    await session.execute(
        insert(Account).values(email=email, created_at=datetime.now(UTC)).on_conflict_do_nothing()
    )
    return (await session.scalars(select(Account).filter_by(email=email))).one()


async def remove_account(session: AsyncSession, user_key: UUID) -> None:
    """Delete the account and, by cascade, its sessions and progress records."""
    await session.execute(delete(Account).filter_by(user_key=user_key))
    await session.execute(
        insert(AccountDeletion)
        .values(user_key_digest=compute_digest(str(user_key)))
        .on_conflict_do_nothing()
    )


async def find_editor(session: AsyncSession, email: str) -> Account | None:
    return await session.scalar(select(Account).filter_by(email=email, is_editor=True))


async def list_editor_emails(session: AsyncSession) -> list[str]:
    statement = select(Account.email).filter_by(is_editor=True).order_by(Account.email)
    return list(await session.scalars(statement))


async def grant_editor_role(session: AsyncSession, email: str) -> None:
    account = await get_or_create_account(session, email)
    if not account.is_editor:
        account.is_editor = True
        AuditLog(session, editor_email=None).record("grant", "editors", label=email)


async def revoke_editor_role(session: AsyncSession, email: str) -> None:
    """Remove the role and its sessions. The account's learner sessions stay."""
    account = await find_editor(session, email)
    if account is None:
        raise NotFoundError("Editor", email)
    account.is_editor = False
    AuditLog(session, editor_email=None).record("revoke", "editors", label=email)
    await session.execute(
        delete(AccountSession).filter_by(user_key=account.user_key, is_editor=True)
    )
