"""The shared part of the crypto spot formats: pairs, and fees in the base, the quote or a third asset."""

import re
from dataclasses import dataclass

from app.engines.importers.amounts import convert_base_fees
from app.engines.importers.columns import Column, Mask, choose_values, map_columns
from app.engines.importers.instruments import build_instruments
from app.engines.importers.pairs import split_pair
from app.engines.importers.records import FillColumns, add_fills
from app.engines.importers.table import Table, Times
from app.engines.positions.types import ZERO, InstrumentKind, PositionEffect

_AMOUNT_WITH_ASSET = re.compile(r"(.*?[\d.,](?:[eE][-+]\d+)?)\s*([A-Za-z]\w*)?")


@dataclass(frozen=True)
class Pairs:
    symbols: Column
    bases: Column
    quotes: Column


@dataclass(frozen=True)
class SpotColumns:
    pairs: Pairs
    times: Times
    signed_quantities: Column
    prices: Column
    fee_amounts: Column
    # "" stands for the quote asset.
    fee_assets: Column
    ids: Column | None = None
    # Rows that may sell an asset that the account does not hold.
    is_margin: Mask | None = None


def parse_pairs(table: Table, texts: Column, separator: str = "/") -> Pairs:
    """Split `texts`, and spell each symbol with `separator` as the venue's API does."""
    assets = map_columns(lambda text: split_pair(text) or ("", ""), texts)
    bases, quotes = map_columns(lambda pair: pair[0], assets), map_columns(lambda pair: pair[1], assets)
    table.reject_cells(bases == "", "pair", texts, "has no known quote currency")
    return Pairs(map_columns(separator.join, assets), bases, quotes)


def _split_amount(text: str, base: str, quote: str) -> tuple[str, str]:
    # The known assets come first, because a ticker may start with a digit: "11INCH" is 1 of 1INCH.
    for asset in (base, quote):
        if asset and text.upper().endswith(asset) and not text[: -len(asset)][-1:].isalpha():
            return text[: -len(asset)], asset
    match = _AMOUNT_WITH_ASSET.fullmatch(text)
    return (match[1], (match[2] or "").upper()) if match else (text, "")


def parse_amounts(table: Table, label: str, texts: Column, pairs: Pairs) -> tuple[Column, Column]:
    """Return the numbers and the assets of cells such as "0.4316ETH". An empty cell is zero."""
    parts = map_columns(_split_amount, texts, pairs.bases, pairs.quotes)
    numbers = table.parse_numbers(label, map_columns(lambda part: part[0], parts), ZERO)
    return numbers, map_columns(lambda part: part[1], parts)


def add_spot_fills(table: Table, columns: SpotColumns, is_newest_first: bool | None) -> None:
    pairs, is_buy = columns.pairs, columns.signed_quantities > ZERO
    is_base_fee = columns.fee_assets == pairs.bases
    fees = convert_base_fees(
        columns.fee_amounts, columns.fee_assets, pairs.bases, pairs.quotes, columns.prices
    )
    is_close = ~is_buy if columns.is_margin is None else ~is_buy & ~columns.is_margin
    kinds = table.fill_column(InstrumentKind.CRYPTO_SPOT)
    fill_columns = FillColumns(
        build_instruments(table, pairs.symbols, kinds, pairs.quotes),
        columns.times,
        columns.signed_quantities,
        columns.prices,
        fees=fees.fees,
        effects=choose_values(is_close, PositionEffect.CLOSE, PositionEffect.UNKNOWN),
        ids=columns.ids,
        base_fee_quantities=choose_values(is_base_fee & is_buy, columns.fee_amounts, ZERO),
        unpriced_fees=fees.unpriced_fees,
    )
    add_fills(table, fill_columns, is_newest_first)
