"""Tells foreground apps that something changed, so that they refresh it."""
