"""Turns the bytes of a CSV, spreadsheet, HTML or XML file into rows of text."""

import csv
import io
import math
import re
import zipfile
import zlib
from collections import Counter
from dataclasses import dataclass, field
from decimal import Decimal
from itertools import islice

from charset_normalizer import from_bytes
from lxml import etree, html
from python_calamine import CalamineError, CalamineWorkbook

from app.engines.importers.errors import FileLimitError, UnreadableFileError, WrongExportError

MAX_FILE_MEGABYTES = 25
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_ROW_COUNT = 200_000
# Room for titles, headers and totals around the largest table.
_MAX_SHEET_ROW_COUNT = MAX_ROW_COUNT + 100
_MAX_COLUMN_COUNT = 256
# Rows are padded to one width, so a single distant cell can stand for millions of empty ones.
_MAX_CELL_COUNT = 10_000_000
_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
_DELIMITERS = ",;\t|"
_CELL_REFERENCE = re.compile(rb"""\br\s*=\s*["']([A-Za-z]*)(\d{1,12})""")
_XML_TABLE_TAGS = ("Trades", "TradeConfirms", "CorporateActions", "OptionEAE")
_UNREADABLE_MESSAGE = "This file is not a table. Export your trade history as CSV, xlsx, HTML or XML."


@dataclass
class Sheet:
    name: str = ""
    rows: list[list[str]] = field(default_factory=list)
    # The 1-based line on which each row starts.
    lines: list[int] = field(default_factory=list)
    delimiter: str = ""


def read_sheets(content: bytes) -> list[Sheet]:
    _check_size(len(content))
    if content.startswith(b"%PDF"):
        raise WrongExportError(
            "A PDF cannot be imported. Ask your broker’s site for the trade history as CSV or xlsx."
        )
    sheets = _read_archive(content) if content.startswith(b"PK\x03\x04") else _read_text(content)
    for sheet in sheets:
        _check_dimensions(len(sheet.rows), max(map(len, sheet.rows), default=0))
    return sheets


def _check_size(byte_count: int) -> None:
    if byte_count > MAX_FILE_BYTES:
        raise FileLimitError(
            f"This file holds more than {MAX_FILE_MEGABYTES} MB of data. Export a shorter period."
        )


def _check_dimensions(row_count: int, column_count: int) -> None:
    if row_count > _MAX_SHEET_ROW_COUNT:
        raise FileLimitError(f"This file has more than {MAX_ROW_COUNT:,} rows. Export a shorter period.")
    if column_count > _MAX_COLUMN_COUNT or row_count * column_count > _MAX_CELL_COUNT:
        raise FileLimitError(
            f"This file has more than {_MAX_COLUMN_COUNT} columns or {_MAX_CELL_COUNT:,} cells."
            " Export fewer columns."
        )


def _read_archive(content: bytes) -> list[Sheet]:
    """Read an xlsx workbook, or a zip archive that holds one text file."""
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            members = [member for member in archive.infolist() if not member.is_dir()]
            _check_size(sum(member.file_size for member in members))
            if len(members) == 1:
                return _read_text(archive.read(members[0]))
            if "xl/workbook.xml" not in archive.namelist():
                raise UnreadableFileError(_UNREADABLE_MESSAGE)
            for member in members:
                _check_worksheet_extent(archive.read(member))
        return _read_workbook(content)
    except (zipfile.BadZipFile, zlib.error, EOFError, RuntimeError, CalamineError) as error:
        raise UnreadableFileError("This file is damaged or has a password. Export it again.") from error


def _check_worksheet_extent(markup: bytes) -> None:
    """Refuse a worksheet whose cell references span too large a grid, before that grid is allocated."""
    if b"sheetData" not in markup:
        return
    references = _CELL_REFERENCE.findall(markup)
    last_column = max((letters for letters, _ in references), key=lambda x: (len(x), x), default=b"")
    column_count = sum((code - 64) * 26**power for power, code in enumerate(last_column.upper()[::-1][:4]))
    _check_dimensions(max((int(digits) for _, digits in references), default=0), column_count)


def _read_workbook(content: bytes) -> list[Sheet]:
    workbook = CalamineWorkbook.from_filelike(io.BytesIO(content))
    sheets = []
    for name in workbook.sheet_names:
        values = workbook.get_sheet_by_name(name, load_merged_cells=False).to_python(skip_empty_area=False)
        rows = [[_format_cell(value) for value in row] for row in values]
        sheets.append(Sheet(name, rows, list(range(1, len(rows) + 1))))
    return sheets


def _format_cell(value: object) -> str:
    # A spreadsheet keeps 15 significant digits; further ones are binary noise.
    return f"{Decimal(f'{value:.15g}'):f}" if isinstance(value, float) else str(value)


def _read_text(content: bytes) -> list[Sheet]:
    # A table is too unlike prose for the library's scores, so the strictest encoding that fits is taken.
    decodings = from_bytes(content, cp_isolation=_ENCODINGS, threshold=math.inf)
    decoding = min(decodings, key=lambda match: _ENCODINGS.index(match.encoding), default=None)
    text = "" if decoding is None else str(decoding).replace("\ufeff", "")
    if decoding is None or "\0" in text:
        raise UnreadableFileError(_UNREADABLE_MESSAGE)
    if not text.strip():
        raise UnreadableFileError("This file is empty. Export your trade history again.")
    if not text.lstrip().startswith("<"):
        return [_read_delimited(text)]
    markup = text.strip().encode()
    return _read_flex_xml(markup) if b"<FlexQueryResponse" in markup[:2000] else [_read_html(markup)]


def _score_delimiter(sample: str, delimiter: str) -> int:
    """Return the number of delimiters in the largest group of rows that have one width."""
    widths = Counter(map(len, csv.reader(io.StringIO(sample, newline=""), delimiter=delimiter)))
    return max((width - 1) * row_count for width, row_count in widths.items())


def _read_delimited(text: str) -> Sheet:
    sample = text[:30_000]
    sheet = Sheet(delimiter=max(_DELIMITERS, key=lambda delimiter: _score_delimiter(sample, delimiter)))
    # The added blank line is read as an empty row unless a quotation mark was left open.
    stream = io.StringIO(text + "\n\n", newline="")
    reader = csv.reader(stream, delimiter=sheet.delimiter, skipinitialspace=True)
    next_line = 1
    try:
        for row in islice(reader, _MAX_SHEET_ROW_COUNT + 1):
            sheet.rows.append(row)
            sheet.lines.append(next_line)
            next_line = reader.line_num + 1
    except csv.Error as error:
        raise _build_quote_error(next_line) from error
    _check_dimensions(len(sheet.rows), 0)
    if sheet.rows[-1]:
        raise _build_quote_error(sheet.lines[-1])
    return sheet


def _build_quote_error(line: int) -> UnreadableFileError:
    return UnreadableFileError(f"Line {line} opens a quotation mark that is never closed. Export it again.")


def _read_html(markup: bytes) -> Sheet:
    root = etree.fromstring(markup, html.HTMLParser(encoding="utf-8", no_network=True))
    sheet = Sheet()
    for row in [] if root is None else islice(root.iter("tr"), _MAX_SHEET_ROW_COUNT + 1):
        cells = [cell for cell in row.iterchildren("td", "th") if cell.get("class", "").lower() != "hidden"]
        sheet.rows.append([" ".join("".join(cell.itertext()).split()) for cell in cells])
        sheet.lines.append(row.sourceline or 0)
    return sheet


def _read_flex_xml(markup: bytes) -> list[Sheet]:
    """Return one sheet per kind of record. Its columns are the element's name and the attributes."""
    parser = etree.XMLParser(encoding="utf-8", resolve_entities=False, no_network=True, load_dtd=False)
    try:
        root = etree.fromstring(markup, parser)
    except etree.XMLSyntaxError as error:
        raise UnreadableFileError(f"The XML is damaged on line {error.lineno}. Export it again.") from error
    if root.getroottree().docinfo.doctype:
        raise UnreadableFileError("XML with a document type declaration cannot be imported.")
    sheets = []
    for tag in _XML_TABLE_TAGS:
        elements = [element for parent in root.iter(tag) for element in parent.iterchildren(etree.Element)]
        names = list(dict.fromkeys(name for element in elements for name in element.attrib))
        _check_dimensions(len(elements), len(names))
        rows = [[str(element.tag), *(element.get(name, "") for name in names)] for element in elements]
        lines = [element.sourceline or 0 for element in elements]
        sheets.append(Sheet(tag, [["Flex element", *names], *rows], [0, *lines]))
    return sheets
