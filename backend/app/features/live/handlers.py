from app.core.runtime import Context
from app.engines.market.types import BarBatch, Tick
from app.features.live.service import publish_quotes
from app.features.market.events import BARS_STORED, TICKS_STORED
from app.features.market.service import get_asset


@TICKS_STORED.subscribe
def publish_tick_quotes(context: Context, ticks: list[Tick]) -> None:
    publish_quotes(context, [get_asset(tick.symbol) for tick in ticks])


@BARS_STORED.subscribe
def publish_bar_quotes(context: Context, batches: list[BarBatch]) -> None:
    publish_quotes(context, list({batch.asset for batch in batches}))
