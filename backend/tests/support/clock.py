from datetime import UTC, datetime, timedelta

# A Wednesday, 10:00 in New York.
START_TIME = datetime(2026, 3, 4, 15, 0, tzinfo=UTC)


class ManualClock:
    def __init__(self, now=START_TIME):
        self.now = now

    def get_time(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)
