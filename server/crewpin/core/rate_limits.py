"""Sliding-window rate limits, counted in PostgreSQL so that all workers share them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import Index, delete, func, insert, select
from sqlalchemy.orm import Mapped

from crewpin.core.database import Model, db
from crewpin.core.digests import compute_digest
from crewpin.core.errors import TooManyRequestsError

MAX_WINDOW = timedelta(hours=1)


class RateLimitHit(Model):
    __tablename__ = "rate_limit_hits"
    __table_args__ = (Index(None, "key_digest", "at"),)

    key_digest: Mapped[str]
    at: Mapped[datetime]


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_hit_count: int
    window: timedelta

    def lock_key(self, key: str) -> None:
        """Serialize the transactions that check and record key, which makes the limit exact."""
        db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(self._digest_key(key), 0))))

    def get_retry_delay(self, key: str, *, now: datetime) -> timedelta | None:
        """Return the time until key is below the limit, or None if it is already."""
        oldest_counted_hit_at = db.session.scalar(
            select(RateLimitHit.at)
            .where(RateLimitHit.key_digest == self._digest_key(key), RateLimitHit.at > now - self.window)
            .order_by(RateLimitHit.at.desc())
            .offset(self.max_hit_count - 1)
            .limit(1)
        )
        return None if oldest_counted_hit_at is None else oldest_counted_hit_at + self.window - now

    def check_allowance(self, key: str, *, now: datetime) -> None:
        retry_delay = self.get_retry_delay(key, now=now)
        if retry_delay is not None:
            minute_count = math.ceil(retry_delay / timedelta(minutes=1))
            delay_text = "a minute" if minute_count == 1 else f"{minute_count} minutes"
            raise TooManyRequestsError(f"limit={self.name}", message=f"Too many attempts. Try again in {delay_text}.")

    def record_hit(self, key: str, *, now: datetime) -> None:
        db.session.execute(insert(RateLimitHit).values(key_digest=self._digest_key(key), at=now))

    def consume_allowance(self, key: str, *, now: datetime) -> None:
        self.check_allowance(key, now=now)
        self.record_hit(key, now=now)

    def clear_hits(self, key: str) -> None:
        db.session.execute(delete(RateLimitHit).where(RateLimitHit.key_digest == self._digest_key(key)))

    def _digest_key(self, key: str) -> str:
        return compute_digest(key, purpose=self.name)


def delete_expired_rate_limit_hits(now: datetime) -> None:
    db.session.execute(delete(RateLimitHit).where(RateLimitHit.at <= now - MAX_WINDOW))
