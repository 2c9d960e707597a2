"""A table of fills or round trips in no known format, read by common column names or the user's mapping."""

from app.engines.importers.actions import match_trade_actions
from app.engines.importers.columns import match_column
from app.engines.importers.errors import MissingColumnsError
from app.engines.importers.formats.generic.column_names import match_column_roles
from app.engines.importers.formats.generic.fills import parse_fills
from app.engines.importers.formats.generic.mapped_table import MappedTable
from app.engines.importers.formats.generic.round_trips import parse_round_trips
from app.engines.importers.source import FileFormat, Header, Source
from app.engines.importers.types import ColumnMapping, ColumnRole

_REQUIRED_ROLES = (ColumnRole.SYMBOL, ColumnRole.QUANTITY, ColumnRole.PRICE, ColumnRole.DATE)
_EXAMPLE_LENGTH = 60


def score_header(header: Header) -> tuple[int, int]:
    """Rank a candidate header by the columns recognised in it, then by its width."""
    return len(match_column_roles(header.indexes)), len(header.indexes)


def has_required_columns(header: Header) -> bool:
    return match_column_roles(header.indexes).keys() >= set(_REQUIRED_ROLES)


def _remove_false_matches(mapped: MappedTable) -> None:
    """Unmap the columns whose cells contradict their name."""
    # "Type" may hold asset classes, and "Amount" money.
    if not match_trade_actions(mapped.read_text(ColumnRole.SIDE)).any():
        mapped.columns.pop(ColumnRole.SIDE, None)
    if match_column(mapped.read_text(ColumnRole.QUANTITY)[:100], "[$€£¥₹]").any():
        del mapped.columns[ColumnRole.QUANTITY]


def _has_implied_sides(mapped: MappedTable) -> bool:
    has_signs = match_column(mapped.read_text(ColumnRole.QUANTITY), r"^[-−(]").any()
    return bool(has_signs) or mapped.has_name(ColumnRole.PRICE, "buy")


def _parse_table(source: Source) -> None:
    table, user_columns = source.open_table(), source.options.columns
    if not table.rows:
        return
    if user_columns is None:
        mapped = MappedTable(table, match_column_roles(source.header.indexes))
        _remove_false_matches(mapped)
    else:
        mapped = MappedTable(table, {role: i for role, i in user_columns.items() if i < len(table.header)})
    examples = [next(filter(None, table.read_column(index)[:50]), "") for index in range(len(table.header))]
    mapping = source.result.mapping = ColumnMapping(
        [name.strip()[:_EXAMPLE_LENGTH] for name in table.header],
        [example[:_EXAMPLE_LENGTH] for example in examples],
        mapped.columns,
    )
    missing_names: list[str] = [role for role in _REQUIRED_ROLES if role not in mapped.columns]
    if user_columns is None and ColumnRole.SIDE not in mapped.columns and not _has_implied_sides(mapped):
        missing_names.append(ColumnRole.SIDE)
    if missing_names:
        raise MissingColumnsError(missing_names, mapping)
    if ColumnRole.EXIT_PRICE in mapped.columns:
        parse_round_trips(mapped)
    else:
        parse_fills(mapped)


FORMAT = FileFormat("generic", "Table of trades", "other", [], _parse_table)
