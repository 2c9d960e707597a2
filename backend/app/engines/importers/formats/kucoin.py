"""KuCoin spot trades, in its current and two older layouts."""

from app.engines.importers.actions import read_signed_quantities
from app.engines.importers.source import FileFormat, Source
from app.engines.importers.spot import SpotColumns, add_spot_fills, parse_pairs
from app.engines.importers.types import SkipReason
from app.engines.positions.types import ZERO


def _parse_trades(source: Source) -> None:
    table = source.open_table()
    quantities = read_signed_quantities(table, table.read_text("Side"), "Filled Amount", "size", "Amount")
    table.skip_rows(quantities == ZERO, SkipReason.NOT_FILLED)
    columns = SpotColumns(
        parse_pairs(table, table.read_codes("Symbol", "Pair")),
        table.read_times("Filled Time", "tradeCreatedAt", "Time"),
        quantities,
        table.read_numbers("price", "Avg. Filled Price", "FilledPrice", "price"),
        table.sum_numbers("fee", "Fee", "Tax"),
        table.read_codes("Fee Currency", "FeeCoin"),
        is_margin=table.match_text("margin", "Account Type"),
    )
    add_spot_fills(table, columns, is_newest_first=None)


FORMATS = [
    FileFormat(
        "kucoin",
        "KuCoin spot trades",
        "kucoin",
        [
            "Symbol,Avg. Filled Price,Filled Amount,Fee Currency",
            "tradeCreatedAt,symbol,size",
            "Pair,FilledPrice,FeeCoin",
        ],
        _parse_trades,
    )
]
