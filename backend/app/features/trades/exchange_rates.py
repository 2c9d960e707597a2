"""Exchange rates into the user's base currency, from the source or from stored daily bars."""

from bisect import bisect_right
from datetime import UTC, datetime, timedelta
from decimal import Context as DecimalContext
from decimal import Decimal

from app.core.runtime import Context
from app.data.assets import find_asset
from app.engines.market.types import AssetClass, Timeframe
from app.engines.positions.types import ONE, ExchangeRate
from app.features.accounts.models import User
from app.features.market.bar_store import read_bar_range

# A daily bar gives the rate until this long after it opened, which spans weekends and holidays.
MAX_RATE_AGE = timedelta(days=7)
# The currency that each of these counts as, and the units of it that one is worth.
CURRENCY_EQUIVALENTS = {"USDT": ("USD", ONE), "USDC": ("USD", ONE), "GBX": ("GBP", Decimal("0.01"))}
RATE_ASSET_CLASSES = (AssetClass.FOREX, AssetClass.CRYPTO)

_RATE_CONTEXT = DecimalContext(prec=12)


class RateTable:
    """Reads each year of each pair at most once."""

    def __init__(self, context: Context, user: User) -> None:
        self._context = context
        self._base_currency = user.base_currency
        self._closes: dict[tuple[str, int], tuple[list[int], list[float]]] = {}

    def find_rate(
        self, currency: str, instant: datetime, source_rate: ExchangeRate | None = None
    ) -> Decimal | None:
        """Return the units of the base currency per unit of `currency` on the day of `instant`."""
        if currency == self._base_currency:
            return ONE
        if source_rate is not None and source_rate.currency == self._base_currency:
            return source_rate.rate
        from_currency, from_scale = CURRENCY_EQUIVALENTS.get(currency, (currency, ONE))
        to_currency, to_scale = CURRENCY_EQUIVALENTS.get(self._base_currency, (self._base_currency, ONE))
        rate = self._find_pair_rate(from_currency, to_currency, instant)
        if rate is None:
            to_dollars = self._find_pair_rate(from_currency, "USD", instant)
            from_dollars = self._find_pair_rate("USD", to_currency, instant)
            if to_dollars is None or from_dollars is None:
                return None
            rate = to_dollars * from_dollars
        return _RATE_CONTEXT.divide(rate * from_scale, to_scale)

    def _find_pair_rate(self, from_currency: str, to_currency: str, instant: datetime) -> Decimal | None:
        if from_currency == to_currency:
            return ONE
        if close := self._find_close(from_currency + to_currency, instant):
            return close
        inverse_close = self._find_close(to_currency + from_currency, instant)
        return ONE / inverse_close if inverse_close else None

    def _find_close(self, pair: str, instant: datetime) -> Decimal | None:
        if (pair, instant.year) not in self._closes:
            self._closes[pair, instant.year] = self._read_closes(pair, instant.year)
        times, closes = self._closes[pair, instant.year]
        timestamp = instant.timestamp()
        index = bisect_right(times, timestamp) - 1
        if index < 0 or timestamp - times[index] > MAX_RATE_AGE.total_seconds():
            return None
        return Decimal(repr(closes[index]))

    def _read_closes(self, pair: str, year: int) -> tuple[list[int], list[float]]:
        asset = find_asset(pair) or find_asset(pair.removesuffix("USD") + "USDT")
        if asset is None or asset.asset_class not in RATE_ASSET_CLASSES:
            return [], []
        start, end = datetime(year - 1, 12, 1, tzinfo=UTC), datetime(year + 1, 2, 1, tzinfo=UTC)
        series = read_bar_range(self._context, asset.symbol, Timeframe.ONE_DAY, start, end)
        return series.time.tolist(), series.close.tolist()
