"""Tells foreground apps that something changed, so that they refresh it."""

from keviut.live.events import publish_after_commit

__all__ = ["publish_after_commit"]
