import hmac

from crewpin.core.dependencies import get_config


def compute_digest(value: str, *, purpose: str) -> str:
    """Hash value with SECRET_KEY, so that a copy of the database is not enough to guess a short value."""
    return hmac.digest(get_config().secret_key.encode(), f"{purpose}:{value}".encode(), "sha256").hex()
