"""Recording editors' changes, in the transaction that makes them."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated, Any

from fastapi import Depends
from pydantic_core import to_jsonable_python
from sqlalchemy.ext.asyncio import AsyncSession

from keviut.accounts.dependencies import CurrentEditor
from keviut.admin.models import AuditEntry
from keviut.database import DatabaseSession


@dataclass(frozen=True)
class AuditLog:
    session: AsyncSession
    editor_email: str | None

    def record(
        self,
        action: str,
        resource: str,
        resource_id: object = None,
        *,
        label: str = "",
        details: Mapping[str, Any] | None = None,
    ) -> None:
        """`resource` is the /admin path segment, and `label` names the row for a reader."""
        self.session.add(
            AuditEntry(
                created_at=datetime.now(UTC),
                editor_email=self.editor_email,
                action=action,
                resource=resource,
                resource_id=None if resource_id is None else str(resource_id),
                label=label,
                details=to_jsonable_python(details or {}),
            )
        )


async def provide_audit_log(editor: CurrentEditor, session: DatabaseSession) -> AuditLog:
    return AuditLog(session, editor.email)


Audit = Annotated[AuditLog, Depends(provide_audit_log)]
