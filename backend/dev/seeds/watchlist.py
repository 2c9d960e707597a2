from app.core.runtime import Context
from app.features.market.service import get_asset
from app.features.watchlist.service import watch_asset
from dev.seeds.users import SeedUsers

_FREE_SYMBOLS = ("AAPL", "BTCUSDT", "EURUSD")
_PRO_SYMBOLS = ("NVDA", "BTCUSDT", "EURUSD", "XAUUSD", "SPY", "TSLA")


def seed_watchlists(context: Context, users: SeedUsers) -> None:
    for user, symbols in ((users.free, _FREE_SYMBOLS), (users.pro, _PRO_SYMBOLS)):
        for symbol in symbols[: user.limits.watchlist_size]:
            watch_asset(context, user, get_asset(symbol))
