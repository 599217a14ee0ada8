"""Keyed digests, stored in place of codes, e-mail addresses and client addresses."""

import hmac

from keviut.settings import get_settings


def compute_digest(*parts: str) -> str:
    """Return the HMAC-SHA256 of `parts` under CODE_SECRET, in hexadecimal."""
    key = get_settings().code_secret.get_secret_value().encode()
    return hmac.digest(key, "\n".join(parts).encode(), "sha256").hex()
