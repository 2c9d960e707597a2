from collections.abc import Sequence

from app.core.events import Event
from app.engines.market.types import BarBatch, EarningsRecord, Tick

# The closed bars that one write added or corrected. They may be years old, and no batch is empty.
# Operator commands emit it too and have no providers, so a handler that needs one enqueues a job.
BARS_STORED: Event[list[BarBatch]] = Event()
EARNINGS_DATES_STORED: Event[Sequence[EarningsRecord]] = Event()
# The latest price of each asset that trades now. Ticks are kept in Redis only.
TICKS_STORED: Event[list[Tick]] = Event()
