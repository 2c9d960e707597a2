from app.core.runtime import Context
from app.engines.levels import Level, find_levels
from app.engines.market.sessions import is_stale
from app.engines.market.types import Asset, Timeframe, convert_to_datetime
from app.engines.wording.figures import get_change_percent
from app.features.levels.schemas import PriceLevel
from app.features.market.bar_store import read_bars
from app.features.market.quotes import list_quotes


def list_levels(context: Context, asset: Asset, timeframe: Timeframe) -> list[PriceLevel]:
    """Return the levels around the current price, or around the last close of a stale series."""
    bars = read_bars(context, asset.symbol, timeframe)
    if not len(bars):
        return []
    if is_stale(asset.calendar, timeframe, bars.time[-1], context.now):
        price = float(bars.close[-1])
    else:
        price = list_quotes(context, [asset])[0].price
    return describe_levels(asset, find_levels(bars, price), price)


def describe_levels(asset: Asset, levels: list[Level], price: float) -> list[PriceLevel]:
    return [
        PriceLevel(
            price=round(level.price, asset.price_precision),
            kind=level.kind,
            touch_count=level.touch_count,
            last_touch_at=convert_to_datetime(level.last_touch_time),
            distance_pct=get_change_percent(price, level.price),
        )
        for level in levels
    ]
