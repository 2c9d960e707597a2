"""The bundled asset list. Within each class, `assets.csv` lists the most traded assets first."""

import csv
from functools import cache
from pathlib import Path

from app.engines.market.asset_search import AssetIndex
from app.engines.market.types import Asset, AssetClass


@cache
def list_assets() -> tuple[Asset, ...]:
    with Path(__file__).with_name("assets.csv").open(encoding="utf-8", newline="") as file:
        return tuple(
            Asset(
                symbol=row["symbol"],
                name=row["name"],
                asset_class=AssetClass(row["class"]),
                currency=row["currency"],
                calendar=row["calendar"],
                aliases=tuple(filter(None, row["aliases"].split("|"))),
                price_precision=int(row["price_precision"]),
            )
            for row in csv.DictReader(file)
        )


@cache
def _get_index() -> AssetIndex:
    return AssetIndex(list_assets())


def find_asset(symbol: str) -> Asset | None:
    """Return the asset with this symbol, ignoring case and separators."""
    return _get_index().find_by_symbol(symbol)


def resolve_asset(text: str) -> Asset | None:
    """Return the asset whose symbol, or else whose name or alias, is `text`."""
    return _get_index().find_by_term(text)


def search_assets(query: str, limit: int) -> list[Asset]:
    return _get_index().search(query, limit)
