"""Interactive Brokers statements, in which every line starts with its section and its kind."""

from collections.abc import Iterator

from app.data.contracts import find_contract, is_option_symbol
from app.engines.importers.actions import match_trade_actions, skip_other_activity
from app.engines.importers.columns import choose_values, divide_columns, map_columns, match_column
from app.engines.importers.formats.ibkr_shared import parse_effect_codes, read_splits, read_stated_pnls
from app.engines.importers.instruments import build_instruments, derive_multipliers
from app.engines.importers.records import FillColumns, add_fills
from app.engines.importers.source import FileFormat, Header, Source
from app.engines.importers.table import Table
from app.engines.importers.types import SkipReason
from app.engines.positions.types import ONE, ZERO, InstrumentKind

_KIND_BY_CATEGORY_WORD = {
    "OPTION": InstrumentKind.OPTION,
    "FUTURE": InstrumentKind.FUTURE,
    "CFD": InstrumentKind.CFD,
}


def _iterate_sections(source: Source, name: str) -> Iterator[tuple[Header, int]]:
    """Yield the header and the end of each section called `name`."""
    sheet = source.header.sheet
    starts = [index for index, row in enumerate(sheet.rows) if row[1:] and row[1].strip().lower() == "header"]
    for start, end in zip(starts, [*starts[1:], len(sheet.rows)], strict=False):
        if sheet.rows[start][0].strip().lower() == name.lower():
            yield Header(sheet, start), end


def _find_field(source: Source, name: str) -> str:
    rows = source.header.sheet.rows[: source.header.index]
    values = (row[3] for row in rows if len(row) > 3 and row[2].strip().lower() == name.lower())
    # A consolidated statement adds a remark after the account.
    return next(values, "").strip().partition(" ")[0]


def _find_kind(category: str) -> InstrumentKind:
    kinds = (kind for word, kind in _KIND_BY_CATEGORY_WORD.items() if word in category)
    return next(kinds, InstrumentKind.EQUITY)


def _parse_statement(source: Source) -> None:
    account = _find_field(source, "Account")
    for header, end_index in _iterate_sections(source, source.header.cells[0].strip()):
        _parse_trades(source.open_table(header, end_index), account)
    for header, end_index in _iterate_sections(source, "Corporate Actions"):
        table = source.open_side_table(header, end_index)
        accounts = table.read_text("Account") if table.has_column("Account") else table.fill_column(account)
        source.result.activity.splits += read_splits(table, accounts)


def _parse_trades(table: Table, account: str) -> None:
    table.ignore_rows(~match_column(table.read_column(1), "^Data$"))
    categories, levels = table.read_codes("Asset Category"), table.read_codes("DataDiscriminator")
    table.skip_rows(match_column(categories, "^Forex(?!.*CFD)"), SkipReason.CURRENCY_CONVERSION)
    # Every statement lists orders. A detailed one repeats them as fills and tax lots.
    table.skip_rows(levels != ("ORDER" if "ORDER" in levels else "TRADE"), SkipReason.REPEATS_FILL)
    table.skip_rows(table.match_text(r"\bCa\b", "Code"), SkipReason.CANCELLED)

    symbols, kinds = table.read_codes("Symbol"), map_columns(_find_kind, categories)
    quantities, prices = table.read_numbers("quantity", "Quantity"), table.read_numbers("price", "T. Price")
    values = table.read_numbers("proceeds", "Notional Value", "Proceeds", default=ZERO)
    is_share = match_column(categories, "Stock|Fund")
    multipliers = choose_values(is_share, ONE, derive_multipliers(symbols, values, quantities * prices))
    effects = parse_effect_codes(table.read_text("Code"))
    columns = FillColumns(
        build_instruments(table, symbols, kinds, table.read_codes("Currency"), multipliers),
        table.read_times("Date/Time"),
        quantities,
        prices,
        fees=-table.sum_numbers("commission", "Comm/Fee"),
        effects=effects,
        accounts=table.read_text("Account") if table.has_column("Account") else table.fill_column(account),
        stated_pnls=read_stated_pnls(table, "Realized P/L", effects),
    )
    add_fills(table, columns, is_newest_first=False)


def _parse_transaction_history(source: Source) -> None:
    table = source.open_table()
    actions = table.read_text("Transaction Type")
    skip_other_activity(table, ~match_trade_actions(actions), actions, table.read_text("Price"))
    quantities, prices = table.read_numbers("quantity", "Quantity"), table.read_numbers("price", "Price")
    currencies = table.fill_column(_find_field(source, "Base Currency").upper())
    symbols = table.read_codes("Symbol")
    # The amount covers any multiplier, so a ticker that is spelled like an unknown future raises no question.
    is_unlisted = map_columns(lambda symbol: not (find_contract(symbol) or is_option_symbol(symbol)), symbols)
    kinds = choose_values(is_unlisted.astype(bool), InstrumentKind.EQUITY, None)
    instruments = build_instruments(
        table, symbols, kinds, currencies, None, table.read_codes("Price Currency")
    )
    # Amounts are in the base currency, and prices in the instrument's own.
    gross_amounts = table.read_numbers("amount", "Gross Amount")
    multipliers = map_columns(lambda instrument: instrument.multiplier, instruments)
    columns = FillColumns(
        instruments,
        table.read_times("Date"),
        quantities,
        prices,
        fees=gross_amounts - table.read_numbers("amount", "Net Amount"),
        accounts=table.read_text("Account"),
        price_rates=abs(divide_columns(gross_amounts, quantities * prices * multipliers, ONE)),
    )
    add_fills(table, columns, is_newest_first=True)


FORMATS = [
    FileFormat(
        "ibkr_activity",
        "Interactive Brokers statement",
        "ibkr",
        ["Header,DataDiscriminator,T. Price"],
        _parse_statement,
    ),
    FileFormat(
        "ibkr_transaction_history",
        "Interactive Brokers transaction history",
        "ibkr",
        ["Header,Transaction Type,Gross Amount,Net Amount"],
        _parse_transaction_history,
    ),
]
