from app.core.runtime import Runtime
from app.data.assets import list_assets
from app.features.market.bar_store import delete_simulated_data
from app.features.market.feed_sync import sync_bars, sync_news, sync_ticks


def seed_market(runtime: Runtime) -> None:
    """Bring the simulated market up to now, or delete its data if this run does not simulate."""
    feed = runtime.providers.market_feed
    if feed is not None and feed.is_simulated:
        for sync in (sync_bars, sync_ticks, sync_news):
            sync(runtime, feed)
    else:
        with runtime.open_context() as context:
            delete_simulated_data(context, [asset.symbol for asset in list_assets()])
