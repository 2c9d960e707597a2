from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query
from pydantic import AwareDatetime, Field

from app.core.dependencies import RequestContext
from app.core.schemas import Page
from app.engines.market.types import Asset, AssetClass, Timeframe
from app.features.auth.dependencies import get_current_user
from app.features.market import quotes, service
from app.features.market.schemas import AssetDetail, AssetSummary, CandleSeries, NewsItem, Quote
from app.features.market.windows import WINDOW_BAR_COUNT

router = APIRouter(tags=["market"], dependencies=[Depends(get_current_user)])

SymbolList = Annotated[str, Field(max_length=2000, description="Comma-separated symbols.")]


def _get_assets(symbols: str) -> list[Asset]:
    return [service.get_asset(symbol) for symbol in symbols.split(",") if symbol]


@router.get("/assets")
def search_assets(
    query: Annotated[str, Query(max_length=100)] = "",
    asset_class: Annotated[AssetClass | None, Query(alias="assetClass")] = None,
    limit: Annotated[int, Query(ge=1, le=1000)] = 30,
) -> Page[AssetSummary]:
    """List the assets that match `query`, best first. Without a query, list the most traded ones."""
    assets = service.list_matching_assets(query, asset_class)[:limit]
    return Page(items=[AssetSummary.model_validate(asset) for asset in assets])


@router.get("/assets/{symbol}")
def get_asset(context: RequestContext, symbol: str) -> AssetDetail:
    return service.describe_asset(context, service.get_asset(symbol))


@router.get("/quotes")
def list_quotes(context: RequestContext, symbols: SymbolList) -> Page[Quote]:
    """List the quotes of those `symbols` that have data."""
    return Page(items=quotes.list_quotes(context, _get_assets(symbols)))


@router.get("/bars")
def list_bars(
    context: RequestContext,
    symbol: str,
    timeframe: Timeframe = Timeframe.ONE_DAY,
    until: AwareDatetime | None = None,
    limit: Annotated[int, Query(ge=1, le=WINDOW_BAR_COUNT)] = 120,
) -> CandleSeries:
    """List the newest bars that had closed by `until`, or by now, oldest first."""
    return service.describe_bars(context, service.get_asset(symbol), timeframe, until, limit)


@router.get("/news")
def list_news(
    context: RequestContext,
    symbols: SymbolList | None = None,
    cursor: UUID | None = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 20,
) -> Page[NewsItem]:
    """List the headlines about `symbols`, or all headlines, newest first."""
    requested = None if symbols is None else [asset.symbol for asset in _get_assets(symbols)]
    return service.list_news_page(context, requested, cursor, limit)
