"""Kraken trades."""

from datetime import UTC

from app.engines.importers.actions import read_signed_quantities
from app.engines.importers.source import FileFormat, Source
from app.engines.importers.spot import SpotColumns, add_spot_fills, parse_pairs
from app.engines.positions.types import ZERO


def _parse_trades(source: Source) -> None:
    table = source.open_table()
    is_closing_margin = table.match_text("closing", "misc")
    columns = SpotColumns(
        parse_pairs(table, table.read_codes("pair")),
        table.read_times("time", zone=UTC),
        read_signed_quantities(table, table.read_text("type"), "vol"),
        table.read_numbers("price", "price"),
        table.read_numbers("fee", "fee", default=ZERO),
        fee_assets=table.fill_column(""),
        ids=table.read_text("txid"),
        is_margin=(table.read_numbers("margin", "margin", default=ZERO) > ZERO) & ~is_closing_margin,
    )
    add_spot_fills(table, columns, is_newest_first=False)


FORMATS = [
    FileFormat("kraken_trades", "Kraken trades", "kraken", ["txid,pair,time,type,price,vol"], _parse_trades)
]
