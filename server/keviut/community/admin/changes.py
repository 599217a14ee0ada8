from typing import Any
from uuid import UUID

from keviut.admin.audit import AuditLog
from keviut.live.events import publish_after_commit


def record_change(
    audit: AuditLog,
    action: str,
    resource: str,
    resource_id: UUID | None = None,
    label: str = "",
    details: dict[str, Any] | None = None,
) -> None:
    """Audit a change to public community data, and announce it to open apps."""
    audit.record(action, resource, resource_id, label=label, details=details)
    publish_after_commit(audit.session, "community")
