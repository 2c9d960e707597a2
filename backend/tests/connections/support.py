from datetime import timedelta
from decimal import Decimal

from sqlalchemy import select

from app.engines.positions.types import Activity
from app.features.trades.models import Trade
from app.providers.brokers.protocol import SyncCursor
from tests.connections.venues.base import Execution
from tests.connections.venues.binance import Binance
from tests.connections.venues.bybit import Bybit
from tests.connections.venues.coinbase import Coinbase
from tests.connections.venues.ibkr import Ibkr
from tests.connections.venues.kraken import Kraken
from tests.connections.venues.okx import Okx
from tests.support.clock import START_TIME

EXCHANGES = [Binance, Bybit, Okx, Kraken, Coinbase]
VENUES = [*EXCHANGES, Ibkr]


def build_round_trip(first_id, time, fill_count=2):
    """Buy at 100 with half of the fills, which share one instant, and sell at 110 a minute later."""
    return [
        Execution(
            id=first_id + index,
            time=time if index < fill_count // 2 else time + timedelta(minutes=1),
            is_buy=index < fill_count // 2,
            qty=Decimal("0.5"),
            price=Decimal(100 if index < fill_count // 2 else 110),
            fee=Decimal("0.05"),
        )
        for index in range(fill_count)
    ]


def build_history(page_size):
    """Three trades weeks apart. The second spans three pages, whose boundaries fall within a millisecond."""
    return [
        *build_round_trip(1, START_TIME - timedelta(days=80)),
        *build_round_trip(10, START_TIME - timedelta(days=40), 2 * page_size + 10),
        *build_round_trip(5000, START_TIME - timedelta(days=2)),
    ]


def read_activity(broker, cursor=None, now=START_TIME):
    """Return the activity of all pages, without the rows that overlapping pages repeat."""
    pages = [page.activity for page in broker.fetch_pages(SyncCursor() if cursor is None else cursor, now)]
    return Activity(
        fills=list({fill.key: fill for page in pages for fill in page.fills}.values()),
        fundings=list({funding.key: funding for page in pages for funding in page.fundings}.values()),
        stops=[stop for page in pages for stop in page.stops],
    )


def convert_days_ago(day_count):
    """Return the Unix milliseconds `day_count` days before the start of the test clock."""
    return round((START_TIME - timedelta(days=day_count)).timestamp() * 1000)


def list_journal(runtime, user):
    """Return the figures of the user's trades, oldest first."""
    columns = (
        Trade.symbol,
        Trade.side,
        Trade.status,
        Trade.qty,
        Trade.entry,
        Trade.exit,
        Trade.fees,
        Trade.pnl,
    )
    with runtime.open_context() as context:
        return context.session.execute(
            select(*columns).where(Trade.user_id == user.id).order_by(Trade.opened_at)
        ).all()
