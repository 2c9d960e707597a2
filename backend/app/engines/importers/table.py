"""A header with its data rows, read one column at a time."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, tzinfo
from decimal import Decimal
from functools import cached_property
from itertools import repeat, zip_longest
from zoneinfo import ZoneInfo

import numpy as np

from app.engines.importers.columns import (
    Column,
    Mask,
    build_column,
    index_names,
    match_column,
    normalize_name,
)
from app.engines.importers.errors import AmbiguousDecimalMarkError
from app.engines.importers.numbers import detect_decimal_mark, find_ambiguous_number, parse_number
from app.engines.importers.sheets import Sheet
from app.engines.importers.timestamps import parse_timestamps, parse_zone
from app.engines.importers.types import (
    DateOrder,
    DecimalMark,
    InvalidRow,
    ParsedFile,
    ParseOptions,
    SkippedRow,
    SkipReason,
)
from app.engines.positions.types import ONE, ZERO

_BLANK_TEXTS = frozenset({"", "-", "--", "—", "–", "n/a", "N/A", "null", "NULL", "Not available"})
# Bounds the time that a pattern takes on one cell.
_MAX_CELL_LENGTH = 256
_TOTAL = re.compile(r"(?:transactions |grand |sub)?totals?:?", re.IGNORECASE)
_DATE = re.compile(r"\d+[-/.]\d+[-/.]\d+")
_HEADER_ZONE = re.compile(r"\b(?:UTC|GMT)\s*(?:[-+]\d[\d:]*)?", re.IGNORECASE)
_PLACEHOLDER_INSTANT = datetime(1970, 1, 1, tzinfo=UTC)


@dataclass(frozen=True)
class Times:
    """The columns of a `TimestampColumn`."""

    instants: Column
    labels: Column
    has_time_of_day: Column


def _is_data_row(row: list[str], header: list[str]) -> bool:
    """Tell data from blank lines, titles, totals and a repeated header."""
    if len(row) > 3 and row[0][:1].isdigit():
        return True
    cells = list(filter(str.strip, row))
    if not cells or row == header or (len(cells) == 1 and not cells[0][0].isdigit()):
        return False
    # Unlike a trade in a stock named TOTAL, a total has no date.
    is_total = _TOTAL.fullmatch(cells[0].strip()) and not any(_DATE.match(cell) for cell in cells)
    return not (is_total or cells[0].startswith("Date downloaded"))


class Table:
    """Reading a cell that is not valid rejects its row and yields a placeholder.

    Skipped and rejected rows are recorded in `result` and become inactive: no later read reports them,
    and no activity is built from them.
    """

    def __init__(
        self,
        sheet: Sheet,
        header_index: int,
        end_index: int | None,
        options: ParseOptions,
        result: ParsedFile,
        default_date_order: DateOrder | None = None,
    ) -> None:
        self.header = sheet.rows[header_index]
        self.options = options
        self.result = result
        self.default_date_order = default_date_order
        self._delimiter = sheet.delimiter
        self._indexes = index_names(self.header)
        row_indexes = range(header_index + 1, len(sheet.rows) if end_index is None else end_index)
        data_indexes = [index for index in row_indexes if _is_data_row(sheet.rows[index], self.header)]
        self.rows = [sheet.rows[index] for index in data_indexes]
        self.lines = build_column([sheet.lines[index] for index in data_indexes])
        self.is_active: Mask = np.ones(len(self.rows), dtype=bool)
        self._cells = list(zip_longest(*self.rows, fillvalue=""))
        self._columns: dict[int, Column] = {}
        result.row_count += len(self.rows)
        for index in range(len(self.header), len(self._cells)):
            self.reject_rows(self.read_column(index) != "", "the row has more cells than the header")

    def find_column(self, *names: str) -> int | None:
        """Return the index of the first of `names` that the header holds."""
        indexes = (self._indexes.get(normalize_name(name)) for name in names)
        return next((index for index in indexes if index is not None), None)

    def has_column(self, *names: str) -> bool:
        return self.find_column(*names) is not None

    def fill_column(self, value: object) -> Column:
        column = np.empty(len(self.rows), dtype=object)
        column.fill(value)
        return column

    def read_column(self, index: int | None) -> Column:
        """Return the stripped cells of a column. A missing column is all empty."""
        if index is None or index >= len(self._cells):
            return self.fill_column("")
        if index not in self._columns:
            cells = list(map(str.strip, self._cells[index]))
            if max(map(len, cells)) > _MAX_CELL_LENGTH:
                cells = [cell[:_MAX_CELL_LENGTH] for cell in cells]
            self._columns[index] = build_column(cells)
        return self._columns[index]

    def read_text(self, *names: str) -> Column:
        return self.read_column(self.find_column(*names))

    def join_text(self, date_index: int | None, time_index: int | None) -> Column:
        """Return timestamps from a column of dates and a column of times, which may repeat the date."""
        dates = self.read_column(date_index)
        if time_index is None:
            return dates
        rows = zip(dates.tolist(), self.read_column(time_index).tolist(), strict=True)
        return build_column([time if _DATE.match(time) else f"{date} {time}".strip() for date, time in rows])

    def read_long_text(self, name: str) -> Column:
        """Return free text, which is not cut to the length of other cells."""
        index = self.find_column(name)
        return build_column(["" if index is None else "".join(row[index : index + 1]) for row in self.rows])

    def read_codes(self, *names: str) -> Column:
        """Return symbols or currency codes, in upper case."""
        return build_column(list(map(str.upper, self.read_text(*names).tolist())))

    def match_text(self, pattern: str, *names: str) -> Mask:
        return match_column(self.read_text(*names), pattern)

    def read_numbers(self, label: str, *names: str, default: Decimal | None = None) -> Column:
        return self.parse_numbers(label, self.read_text(*names), default)

    def sum_numbers(self, label: str, *names: str) -> Column:
        """Return the sum of those columns of `names` that exist."""
        total = self.fill_column(ZERO)
        for index in {self.find_column(name) for name in names} - {None}:
            total = total + self.parse_numbers(label, self.read_column(index), ZERO)
        return total

    def parse_numbers(self, label: str, texts: Column, default: Decimal | None = None) -> Column:
        """Parse `texts`. An empty cell takes `default`, and rejects its row if there is none."""
        distinct_texts = dict.fromkeys(texts[self.is_active].tolist())
        if default is not None and distinct_texts.keys() <= _BLANK_TEXTS:
            return self.fill_column(default)
        mark = self._choose_decimal_mark(distinct_texts)
        values = {text: parse_number(text, mark) for text in distinct_texts}
        if default is not None:
            values.update(dict.fromkeys(_BLANK_TEXTS, default))
        if invalid_texts := {text for text, value in values.items() if value is None}:
            is_invalid = np.array([text in invalid_texts for text in texts.tolist()], dtype=bool)
            self.reject_cells(is_invalid, label, texts, "is not a number")
            values.update(dict.fromkeys(invalid_texts, ONE))
        return build_column(list(map(values.get, texts.tolist(), repeat(ONE))))

    def _choose_decimal_mark(self, texts: dict[str, None]) -> DecimalMark:
        if mark := detect_decimal_mark(texts) or self._table_decimal_mark or self.options.decimal_mark:
            return mark
        example = find_ambiguous_number(texts)
        # Spreadsheets that write decimal commas separate cells with semicolons.
        if example and ("," in example or self._delimiter == ";"):
            raise AmbiguousDecimalMarkError(example)
        return DecimalMark.POINT

    @cached_property
    def _table_decimal_mark(self) -> DecimalMark | None:
        return detect_decimal_mark([cell for row in self.rows[:1000] for cell in row])

    def find_header_zone(self, index: int | None) -> tzinfo | None:
        """Return the zone in a column name such as "Time (UTC+2)"."""
        match = None if index is None else _HEADER_ZONE.search(self.header[index].replace("_", " "))
        return parse_zone(match[0]) if match else None

    def read_times(self, *names: str, zone: tzinfo | None = None) -> Times:
        """Read timestamps. `zone` applies where neither the cell nor the column name states one."""
        index = self.find_column(*names)
        return self.parse_times(self.read_column(index), self.find_header_zone(index) or zone)

    def read_period(
        self, start_index: int | None, end_index: int | None, zone: tzinfo | None = None
    ) -> tuple[Times, Times]:
        """Read opening and closing times. An empty cell of either yields None."""
        zone = self.find_header_zone(start_index) or self.find_header_zone(end_index) or zone
        return self.parse_period(self.read_column(start_index), self.read_column(end_index), zone)

    def parse_period(self, starts: Column, ends: Column, zone: tzinfo | None = None) -> tuple[Times, Times]:
        return self.parse_times(starts, zone, ends), self.parse_times(ends, zone, starts)

    def parse_times(self, texts: Column, zone: tzinfo | None = None, paired: Column | None = None) -> Times:
        """Parse `texts`. With `paired`, the other end of each row's period, a cell may be empty."""
        column = parse_timestamps(
            texts.tolist(),
            ZoneInfo(self.options.timezone),
            zone,
            self.options.date_order or self.default_date_order,
            () if paired is None else paired.tolist(),
        )
        instants = build_column(column.instants)
        if None in column.instants:
            is_missing = np.array([instant is None for instant in column.instants], dtype=bool)
            if paired is not None:
                is_missing &= np.array([text not in _BLANK_TEXTS for text in texts.tolist()], dtype=bool)
            self.reject_cells(is_missing, "date", texts, "is not a real date or time")
            instants[is_missing] = _PLACEHOLDER_INSTANT
        self.result.has_time_of_day |= any(column.has_time_of_day)
        self.result.uses_timezone_option |= column.uses_default_zone
        self.result.assumed_date_order = self.result.assumed_date_order or column.assumed_order
        return Times(instants, build_column(column.labels), build_column(column.has_time_of_day))

    def list_active_indexes(self, mask: Mask | bool = True) -> list[int]:
        indexes: list[int] = np.flatnonzero(self.is_active & mask).tolist()
        return indexes

    @contextmanager
    def restrict_rows(self, mask: Mask) -> Iterator[None]:
        """Deactivate the rows outside `mask` for the duration of the block."""
        suspended = self.is_active & ~mask
        self.is_active &= mask
        yield
        self.is_active |= suspended

    def consume_rows(self, mask: Mask) -> None:
        """Deactivate rows that were used for something other than a fill or a round trip."""
        self.is_active &= ~mask

    def skip_rows(self, mask: Mask, reason: SkipReason) -> None:
        self.result.skipped_rows += [SkippedRow(line, reason) for line in self.lines[mask & self.is_active]]
        self.is_active &= ~mask

    def ignore_rows(self, mask: Mask) -> None:
        """Remove rows that are not data, such as totals, from the count."""
        self.result.row_count -= int((mask & self.is_active).sum())
        self.is_active &= ~mask

    def reject_rows(self, mask: Mask, message: str) -> None:
        for index in self.list_active_indexes(mask):
            self.reject_row(index, message)

    def reject_cells(self, mask: Mask, label: str, texts: Column, reason: str) -> None:
        """Reject rows with a message that quotes the cell of `texts`, or says that it is empty."""
        for index in self.list_active_indexes(mask):
            if texts[index]:
                self.reject_row(index, f"the {label} “{texts[index][:40]}” {reason}")
            elif len(self.rows[index]) < len(self.header) - 1:
                self.reject_row(index, f"the row is cut off, so the {label} is missing")
            else:
                self.reject_row(index, f"the {label} is empty")

    def reject_row(self, index: int, message: str) -> None:
        excerpt = " · ".join(" ".join(cell.split()) for cell in self.rows[index] if cell.strip())
        self.result.invalid_rows.append(InvalidRow(self.lines[index], message, excerpt[:160]))
        self.is_active[index] = False
