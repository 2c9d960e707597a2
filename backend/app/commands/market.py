"""Commands that fill the market store. Imports are deferred so that other commands start quickly."""

import sys
from collections.abc import Callable
from pathlib import Path
from typing import TYPE_CHECKING, Annotated, TypeVar
from zoneinfo import ZoneInfo, available_timezones

import typer

from app.engines.importers.types import DateOrder

if TYPE_CHECKING:
    from app.core.runtime import Context
    from app.engines.market_files.table import TimeOptions

ResultT = TypeVar("ResultT")

commands = typer.Typer()

FileArgument = Annotated[Path, typer.Argument(exists=True, dir_okay=False)]
TimezoneOption = Annotated[str | None, typer.Option(help="IANA zone of times that state no UTC offset.")]
DateOrderOption = Annotated[DateOrder | None, typer.Option(help="How to read a date such as 01/02/2024.")]


def _load_files(
    paths: list[Path],
    load_file: Callable[["Context", Path, "TimeOptions"], ResultT],
    summarize_results: Callable[[list[ResultT]], str],
    timezone: str | None,
    date_order: DateOrder | None,
) -> None:
    """Load each file in its own transaction. Exit with status 1 if any was refused."""
    from app.engines.market_files.table import MarketFileError, TimeOptions
    from app.store_runtime import StoreUnavailableError, open_store_runtime

    if timezone is not None and timezone not in available_timezones():
        raise typer.BadParameter(f"{timezone!r} is not an IANA time zone name", param_hint="--timezone")
    options = TimeOptions(ZoneInfo(timezone) if timezone else None, date_order)
    results, problems = [], []
    try:
        with (
            open_store_runtime() as runtime,
            typer.progressbar(paths, label="Loading", show_pos=True, file=sys.stderr) as progress,
        ):
            for path in progress:
                try:
                    with runtime.open_context() as context:
                        results.append(load_file(context, path, options))
                except MarketFileError as error:
                    problems += [f"{path}: {problem}" for problem in error.problems]
                except OSError as error:
                    problems.append(f"{path}: {error.strerror}")
    except StoreUnavailableError as error:
        sys.exit(str(error))
    typer.echo(summarize_results(results))
    if problems:
        refused_count = len(paths) - len(results)
        sys.exit(
            "\n".join(
                [*problems, f"Refused {refused_count} of {len(paths)} files and stored nothing from them."]
            )
        )


def _list_csv_files(path: Path) -> list[Path]:
    if not path.is_dir():
        return [path]
    if files := sorted(file for file in path.iterdir() if file.suffix.lower() == ".csv"):
        return files
    raise typer.BadParameter(f"directory {path} has no .csv file")


@commands.command()
def load_bars(
    paths: Annotated[
        list[Path], typer.Argument(exists=True, help="SYMBOL_TIMEFRAME.csv files or directories.")
    ],
    timezone: TimezoneOption = None,
    date_order: DateOrderOption = None,
) -> None:
    """Upsert bars from CSV files with the columns time, open, high, low, close and volume."""
    from app.features.market.file_loading import BarLoadCounts, load_bar_file

    def summarize_counts(counts: list[BarLoadCounts]) -> str:
        return (
            f"Stored {sum(count.stored_count for count in counts):,} bars, "
            f"rolled up {sum(count.rolled_up_count for count in counts):,} "
            f"and skipped {sum(count.forming_count for count in counts):,} that have not closed."
        )

    files = [file for path in paths for file in _list_csv_files(path)]
    _load_files(files, load_bar_file, summarize_counts, timezone, date_order)


@commands.command()
def load_news(
    path: FileArgument, timezone: TimezoneOption = None, date_order: DateOrderOption = None
) -> None:
    """Upsert headlines from a CSV file with the columns symbol, time, title, source and url."""
    from app.features.market.file_loading import load_news_file

    _load_files(
        [path], load_news_file, lambda counts: f"Stored {sum(counts):,} headlines.", timezone, date_order
    )


@commands.command()
def load_earnings(path: FileArgument, date_order: DateOrderOption = None) -> None:
    """Upsert earnings dates from a CSV file with the columns symbol and date."""
    from app.features.market.file_loading import load_earnings_file

    _load_files(
        [path], load_earnings_file, lambda counts: f"Stored {sum(counts):,} earnings dates.", None, date_order
    )
