"""The development editor, whose sign-in codes the mail server prints."""

from sqlalchemy.ext.asyncio import AsyncSession

from keviut.accounts.service import grant_editor_role

EDITOR_EMAIL = "editor@example.org"


async def seed_accounts(session: AsyncSession) -> None:
    await grant_editor_role(session, EDITOR_EMAIL)
