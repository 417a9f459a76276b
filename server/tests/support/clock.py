from datetime import UTC, datetime, timedelta

START_TIME = datetime(2027, 3, 1, 12, 0, tzinfo=UTC)


class MovableClock:
    """The application's clock in tests. It stands still until a test moves it."""

    def __init__(self):
        self.now = START_TIME

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)

    def move_to(self, instant):
        self.now = instant.astimezone(UTC)
