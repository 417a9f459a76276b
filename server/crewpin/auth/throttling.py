"""Limits on guessing passwords, codes and faces."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from crewpin.auth.errors import FailedAttemptError
from crewpin.core.database import db
from crewpin.core.rate_limits import RateLimit

WINDOW = timedelta(minutes=15)
ACCOUNT_FAILURE_LIMIT = RateLimit("account_failures", max_hit_count=10, window=WINDOW)
# A venue's Wi-Fi can put 500 people behind one address.
ADDRESS_FAILURE_LIMIT = RateLimit("address_failures", max_hit_count=2000, window=WINDOW)
ADDRESS_MESSAGE_LIMIT = RateLimit("address_messages", max_hit_count=2000, window=WINDOW)


@dataclass(frozen=True, kw_only=True)
class Attempt:
    # The user's id or, for an unknown account, the email or phone that was typed.
    account: UUID | str
    client_address: str
    now: datetime

    def check_limits(self) -> None:
        ADDRESS_FAILURE_LIMIT.check_allowance(self.client_address, now=self.now)
        ACCOUNT_FAILURE_LIMIT.check_allowance(str(self.account), now=self.now)

    def lock_and_check_limits(self) -> None:
        """Hold the account's other attempts until this transaction ends, so that parallel guesses are all counted."""
        ACCOUNT_FAILURE_LIMIT.lock_key(str(self.account))
        self.check_limits()

    def record_failure(self) -> None:
        ADDRESS_FAILURE_LIMIT.record_hit(self.client_address, now=self.now)
        ACCOUNT_FAILURE_LIMIT.record_hit(str(self.account), now=self.now)


@contextmanager
def commit_attempt() -> Iterator[None]:
    """Commit the block's work when it succeeds, and also when it raises FailedAttemptError."""
    try:
        yield
    except FailedAttemptError:
        db.session.commit()
        raise
    db.session.commit()
