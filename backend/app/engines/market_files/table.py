"""Reads typed columns from an operator's data file, and collects its bad rows."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import tzinfo
from functools import cached_property
from zoneinfo import ZoneInfo

import numpy as np
from numpy.typing import NDArray

from app.engines.importers.errors import AmbiguousDateOrderError, ImportFileError
from app.engines.importers.numbers import detect_decimal_mark, find_ambiguous_number, parse_number
from app.engines.importers.sheets import read_sheets
from app.engines.importers.timestamps import TimestampColumn, parse_timestamps
from app.engines.importers.types import DateOrder, DecimalMark
from app.engines.market.asset_search import normalize_term
from app.engines.market.types import FloatArray

_MAX_REPORTED_ROW_COUNT = 10


class MarketFileError(Exception):
    """The file cannot be loaded. Each problem is one line of text."""

    def __init__(self, *problems: str) -> None:
        super().__init__("\n".join(problems))
        self.problems = problems


@dataclass(frozen=True)
class TimeOptions:
    # The zone of times that state none. Without it, such times are refused.
    timezone: tzinfo | None = None
    date_order: DateOrder | None = None


class MarketTable:
    """`column_names` maps each column to its accepted header names, most preferred first."""

    def __init__(
        self, content: bytes, column_names: Mapping[str, Sequence[str]], required_columns: Sequence[str]
    ) -> None:
        try:
            sheets = read_sheets(content)
        except ImportFileError as error:
            raise MarketFileError(str(error)) from error
        rows = [
            (line, [cell.strip() for cell in row])
            for sheet in sheets[:1]
            for line, row in zip(sheet.lines, sheet.rows, strict=True)
            if any(map(str.strip, row))
        ]
        for index, (_, header) in enumerate(rows):
            self._indexes = _find_columns(header, column_names)
            if self._indexes.keys() >= set(required_columns):
                data_rows = [(line, row) for line, row in rows[index + 1 :] if row != header]
                break
        else:
            raise MarketFileError(f"no header row has the columns {', '.join(required_columns)}")
        if not data_rows:
            raise MarketFileError("the file has no rows below its header")
        self.lines = [line for line, _ in data_rows]
        self._rows = [row for _, row in data_rows]
        self._delimiter = sheets[0].delimiter
        self._problems: dict[int, str] = {}
        self.reject_rows(
            [any(row[len(header) :]) for row in self._rows], "the row has more cells than the header"
        )

    def read_texts(self, column: str) -> list[str]:
        """Return the cells of `column`. A missing cell or column reads as empty."""
        index = self._indexes.get(column)
        return [row[index] if index is not None and index < len(row) else "" for row in self._rows]

    def read_numbers(self, column: str, default: float = np.nan) -> FloatArray:
        """Return the values of `column`. An empty cell takes `default`, or rejects its row without one."""
        texts = self.read_texts(column)
        distinct_texts = dict.fromkeys(texts)
        mark = detect_decimal_mark(distinct_texts) or self._decimal_mark
        example = None if mark else find_ambiguous_number(distinct_texts)
        if example and ("," in example or self._delimiter == ";"):
            raise MarketFileError(f"the mark in {column} {example!r} could separate decimals or thousands")
        numbers = {text: parse_number(text, mark or DecimalMark.POINT) for text in distinct_texts}
        values = {text: np.nan if number is None else float(number) for text, number in numbers.items()}
        values[""] = default
        result = np.array([values[text] for text in texts])
        self.reject_cells(np.isnan(result), column, "is not a number")
        return result

    @cached_property
    def _decimal_mark(self) -> DecimalMark | None:
        return detect_decimal_mark([cell for row in self._rows[:1000] for cell in row])

    def parse_times(self, column: str, texts: list[str], options: TimeOptions) -> TimestampColumn:
        try:
            times = parse_timestamps(texts, options.timezone or ZoneInfo("UTC"), None, options.date_order)
        except AmbiguousDateOrderError as error:
            raise MarketFileError(f"{error} Pass --date-order.") from error
        self.reject_cells([instant is None for instant in times.instants], column, "is not a date or a time")
        return times

    def reject_rows(self, mask: Iterable[bool] | NDArray[np.bool_], problem: str) -> None:
        """Record `problem` for each row of `mask` that has none yet."""
        for index in np.flatnonzero(list(mask)).tolist():
            self._problems.setdefault(self.lines[index], problem)

    def reject_cells(self, mask: Iterable[bool] | NDArray[np.bool_], column: str, reason: str) -> None:
        texts = self.read_texts(column)
        for index in np.flatnonzero(list(mask)).tolist():
            problem = f"{column} {texts[index][:60]!r} {reason}" if texts[index] else f"{column} is empty"
            self._problems.setdefault(self.lines[index], problem)

    def raise_for_bad_rows(self) -> None:
        problems = [f"line {line}: {problem}" for line, problem in sorted(self._problems.items())]
        if len(problems) > _MAX_REPORTED_ROW_COUNT:
            problems[_MAX_REPORTED_ROW_COUNT:] = [
                f"and {len(problems) - _MAX_REPORTED_ROW_COUNT} more bad rows"
            ]
        if problems:
            raise MarketFileError(*problems)


def require_timezone(times: TimestampColumn, options: TimeOptions) -> None:
    """Refuse times of day whose zone neither the file nor `options` states."""
    if options.timezone is None and times.uses_default_zone and any(times.has_time_of_day):
        raise MarketFileError("its times state no UTC offset; pass --timezone, for example --timezone UTC")


def _find_columns(header: list[str], column_names: Mapping[str, Sequence[str]]) -> dict[str, int]:
    cells = [normalize_term(cell) for cell in header]
    return {
        column: cells.index(normalize_term(name))
        for column, names in column_names.items()
        for name in reversed(names)
        if normalize_term(name) in cells
    }
