"""The /admin endpoints for classes, memberships, join requests and group links."""
