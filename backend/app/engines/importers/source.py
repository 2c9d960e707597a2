"""The description of a file format, and a file that matched one."""

import re
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from functools import cached_property
from itertools import islice

from app.engines.importers.columns import index_names, normalize_name
from app.engines.importers.sheets import Sheet
from app.engines.importers.table import Table
from app.engines.importers.types import DateOrder, ParsedFile, ParseOptions

# No column name starts with a number, so such a cell marks a data row.
_NUMERIC_CELL = re.compile(r"\t[-+$(]?\d")
_MAX_HEADER_COUNT = 5000


@dataclass(frozen=True)
class FileFormat:
    id: str
    name: str
    venue: str
    # A header matches if it holds all the comma-separated names of any one signature.
    signatures: Sequence[str]
    parse: Callable[["Source"], None]
    # The order that the broker writes. It applies where the dates themselves leave the order open.
    date_order: DateOrder | None = None
    # Recognises a header whose names are translated.
    match_shape: Callable[[list[str]], bool] | None = None

    @cached_property
    def _name_sets(self) -> list[set[str]]:
        return [set(map(normalize_name, signature.split(","))) for signature in self.signatures]

    def match_header(self, header: "Header") -> bool:
        if self.match_shape and self.match_shape(header.cells):
            return True
        return any(names <= header.indexes.keys() for names in self._name_sets)


@dataclass(frozen=True)
class Header:
    """A row that may be the header of a table."""

    sheet: Sheet
    index: int

    @property
    def cells(self) -> list[str]:
        return self.sheet.rows[self.index]

    @cached_property
    def indexes(self) -> dict[str, int]:
        return index_names(self.cells)

    def has_names(self, *names: str) -> bool:
        return all(normalize_name(name) in self.indexes for name in names)


def _may_be_header(row: list[str]) -> bool:
    return len(row) - row.count("") >= 3 and not _NUMERIC_CELL.search("\t" + "\t".join(row))


def iterate_headers(sheets: list[Sheet]) -> Iterator[Header]:
    for sheet in sheets:
        indexes = (index for index, row in enumerate(sheet.rows) if _may_be_header(row))
        yield from (Header(sheet, index) for index in islice(indexes, _MAX_HEADER_COUNT))


@dataclass(frozen=True)
class Source:
    file_format: FileFormat
    sheets: list[Sheet]
    # The first header that matched the format.
    header: Header
    options: ParseOptions
    result: ParsedFile

    def open_table(self, header: Header | None = None, end_index: int | None = None) -> Table:
        """Return the rows from `header`, by default the matched one, up to `end_index`."""
        header = header or self.header
        date_order = self.file_format.date_order
        return Table(header.sheet, header.index, end_index, self.options, self.result, date_order)

    def open_side_table(self, header: Header, end_index: int | None = None) -> Table:
        """Return a table that only adds detail to the trades. Its rows are not counted."""
        scratch_result = ParsedFile(self.result.format_id, self.result.format_name, self.result.venue)
        date_order = self.file_format.date_order
        return Table(header.sheet, header.index, end_index, self.options, scratch_result, date_order)

    def find_header(self, *names: str) -> Header | None:
        return next((header for header in iterate_headers(self.sheets) if header.has_names(*names)), None)

    def read_title(self) -> str:
        """Return the text above the matched header."""
        return "\n".join(" ".join(row) for row in self.header.sheet.rows[: self.header.index])


def find_section_end(header: Header) -> int:
    """Return the index of the next row that holds only a title, in a file of several titled tables."""
    rows = header.sheet.rows
    for index in range(header.index + 1, len(rows)):
        cells = list(filter(str.strip, rows[index]))
        if len(cells) == 1 and cells[0][0].isalpha():
            return index
    return len(rows)


def find_next_header(header: Header) -> int | None:
    """Return the index of the next different header that shares a column name with `header`."""
    for other in iterate_headers([header.sheet]):
        if (
            other.index > header.index
            and other.cells != header.cells
            and other.indexes.keys() & header.indexes
        ):
            return other.index
    return None
