import json
from decimal import Decimal
from pathlib import Path
from typing import Annotated
from zoneinfo import available_timezones

import typer

from app.engines.garbage_collection import pause_garbage_collection
from app.engines.importers.types import DateOrder, DecimalMark, ParseOptions
from app.engines.positions.types import Position

commands = typer.Typer()


def _format_number(value: Decimal | None) -> str | None:
    return None if value is None else f"{value:z.12f}".rstrip("0").rstrip(".")


def _describe_trade(position: Position) -> dict[str, str | None]:
    return {
        "symbol": position.instrument.symbol,
        "side": position.side,
        "status": "open" if position.closed_at is None else "closed",
        "qty": _format_number(position.qty),
        "entry": _format_number(position.entry),
        "exit": _format_number(position.exit),
        "fees": _format_number(position.fees),
        "pnl": _format_number(position.pnl),
        "currency": position.instrument.currency,
        "openedAt": position.opened_at.isoformat() if position.has_open_time else None,
        "closedAt": position.closed_at.isoformat() if position.closed_at else None,
    }


def _parse_multipliers(texts: list[str]) -> dict[str, Decimal]:
    from app.engines.importers.numbers import parse_number

    multipliers = {}
    for text in texts:
        contract, _, number = text.rpartition("=")
        if not contract or (multiplier := parse_number(number)) is None or multiplier <= 0:
            raise typer.BadParameter(f"{text!r} is not CONTRACT=NUMBER", param_hint="--multiplier")
        multipliers[contract.upper()] = multiplier
    return multipliers


@commands.command()
def parse_trades(
    file: Annotated[
        Path, typer.Argument(exists=True, dir_okay=False, help="A CSV, xlsx, HTML or XML export.")
    ],
    timezone: Annotated[
        str, typer.Option(help="The IANA zone of times for which the file states none.")
    ] = "UTC",
    date_order: Annotated[DateOrder | None, typer.Option(help="How to read 03/04/2026.")] = None,
    decimal_mark: Annotated[DecimalMark | None, typer.Option(help="How to read 1,234.")] = None,
    multiplier: Annotated[
        list[str] | None, typer.Option(help="CONTRACT=NUMBER for an unknown future.")
    ] = None,
) -> None:
    """Print the trades of a broker file as JSON. Needs no database."""
    # Imported here so that other commands do not load NumPy and the file readers.
    from app.engines.importers import errors
    from app.engines.importers.parse import parse_file
    from app.engines.importers.reconciliation import list_invalid_rows
    from app.engines.importers.sheets import MAX_FILE_BYTES
    from app.engines.positions.grouping import group_activity

    if timezone not in available_timezones():
        raise typer.BadParameter(f"{timezone!r} is not an IANA time zone name", param_hint="--timezone")
    multipliers = _parse_multipliers(multiplier or [])
    options = ParseOptions(
        timezone, date_order=date_order, decimal_mark=decimal_mark, multipliers=multipliers
    )
    hints = {
        errors.AmbiguousDateOrderError: " Pass --date-order.",
        errors.AmbiguousDecimalMarkError: " Pass --decimal-mark.",
        errors.UnknownMultipliersError: " Pass --multiplier CONTRACT=NUMBER.",
        errors.MissingColumnsError: " Rename the columns, or map them in the app.",
    }
    try:
        with file.open("rb") as stream:
            parsed = parse_file(stream.read(MAX_FILE_BYTES + 1), options)
    except errors.ImportFileError as error:
        typer.echo(f"{file}: {error}{hints.get(type(error), '')}", err=True)
        raise typer.Exit(1) from error
    with pause_garbage_collection():
        grouping = group_activity(parsed.activity)
    invalid_rows = list_invalid_rows(parsed, grouping.orphan_closes)
    result = {
        "format": parsed.format_id,
        "trades": [_describe_trade(position) for position in grouping.positions],
        "invalidRows": [{"line": row.line, "message": row.message} for row in invalid_rows],
        "skippedRowCount": len(parsed.skipped_rows),
    }
    typer.echo(json.dumps(result, ensure_ascii=False))
