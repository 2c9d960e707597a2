from collections.abc import Sequence

from sqlalchemy import delete, select

from app.core.locks import acquire_lock
from app.core.runtime import Context
from app.data.assets import find_asset
from app.engines.market.types import Asset
from app.features.accounts.models import User
from app.features.market.quotes import list_quotes
from app.features.market.schemas import AssetSummary
from app.features.market.service import get_asset
from app.features.market.sparklines import read_sparklines
from app.features.watchlist.errors import WatchlistFullError
from app.features.watchlist.models import WatchItem
from app.features.watchlist.schemas import WatchedAsset, Watchlist


def _list_items(context: Context, user: User) -> list[WatchItem]:
    """Return the user's items in order, without those whose symbol has left the asset list."""
    query = select(WatchItem).where(WatchItem.user_id == user.id).order_by(WatchItem.position)
    return [item for item in context.session.scalars(query) if find_asset(item.symbol) is not None]


def list_watched_assets(context: Context, user: User) -> list[Asset]:
    """Return the assets that the user's tier shows, in the user's order."""
    return [get_asset(item.symbol) for item in _list_items(context, user)[: user.limits.watchlist_size]]


def describe_watchlist(context: Context, user: User) -> Watchlist:
    assets = list_watched_assets(context, user)
    quotes = {quote.symbol: quote for quote in list_quotes(context, assets)}
    sparklines = read_sparklines(context, list(quotes.values()))
    return Watchlist(
        items=[
            WatchedAsset(
                asset=AssetSummary.model_validate(asset),
                quote=quotes.get(asset.symbol),
                sparkline=sparklines.get(asset.symbol, []),
            )
            for asset in assets
        ],
        max_item_count=user.limits.watchlist_size,
        hidden_item_count=len(_list_items(context, user)) - len(assets),
    )


def watch_asset(context: Context, user: User, asset: Asset) -> None:
    acquire_lock(context, "watchlist", user.id)
    items, max_item_count = _list_items(context, user), user.limits.watchlist_size
    if any(item.symbol == asset.symbol for item in items[:max_item_count]):
        return
    if max_item_count is not None and len(items) >= max_item_count:
        raise WatchlistFullError(f"the watchlist of tier {user.tier} holds at most {max_item_count} assets")
    position = items[-1].position + 1 if items else 0
    context.session.add(WatchItem(user_id=user.id, symbol=asset.symbol, position=position))


def unwatch_asset(context: Context, user: User, asset: Asset) -> None:
    acquire_lock(context, "watchlist", user.id)
    context.session.execute(
        delete(WatchItem).where(WatchItem.user_id == user.id, WatchItem.symbol == asset.symbol)
    )


def reorder_items(context: Context, user: User, symbols: Sequence[str]) -> None:
    """Put `symbols` first, in that order. The rest keep their order, so a concurrent edit is kept."""
    acquire_lock(context, "watchlist", user.id)
    ranks = {symbol: rank for rank, symbol in enumerate(symbols)}
    items = sorted(_list_items(context, user), key=lambda item: ranks.get(item.symbol, len(symbols)))
    for position, item in enumerate(items):
        item.position = position
