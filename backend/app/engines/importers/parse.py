"""Recognises the format of a broker file and parses it."""

from app.engines.garbage_collection import pause_garbage_collection
from app.engines.importers.errors import FileLimitError, WrongExportError
from app.engines.importers.formats import ibkr_flex
from app.engines.importers.formats.generic import detection as generic
from app.engines.importers.records import number_simultaneous_fills
from app.engines.importers.registry import FILE_FORMATS
from app.engines.importers.sheets import MAX_ROW_COUNT, Sheet, read_sheets
from app.engines.importers.source import FileFormat, Header, Source, iterate_headers
from app.engines.importers.types import ParsedFile, ParseOptions
from app.engines.importers.wrong_exports import find_export_advice
from app.engines.positions.types import PositionEffect


@pause_garbage_collection()
def parse_file(content: bytes, options: ParseOptions) -> ParsedFile:
    """Return the activity in `content`, with every data row used, skipped or invalid.

    Raises an `ImportFileError`; a `QuestionError` if `options` lacks an answer that the file needs.
    """
    sheets = read_sheets(content)
    file_format, header = _recognize_format(sheets)
    result = ParsedFile(file_format.id, file_format.name, file_format.venue)
    file_format.parse(Source(file_format, sheets, header, options, result))
    if result.row_count > MAX_ROW_COUNT:
        raise FileLimitError(f"This file has more than {MAX_ROW_COUNT:,} rows. Export a shorter period.")
    if not result.row_count and file_format is not ibkr_flex.XML_FORMAT:
        raise WrongExportError("This file has no rows of trades. Export a period in which you traded.")
    number_simultaneous_fills(result.activity.fills)
    if options.closing_fill_keys:
        for fill in result.activity.fills:
            if fill.key in options.closing_fill_keys:
                fill.effect = PositionEffect.CLOSE_OR_FLIP
    result.invalid_rows.sort(key=lambda row: row.line)
    return result


def _recognize_format(sheets: list[Sheet]) -> tuple[FileFormat, Header]:
    if sheets and sheets[0].rows and ibkr_flex.XML_FORMAT.match_header(Header(sheets[0], 0)):
        # A statement without trades has no attributes, so its header is a single cell.
        return ibkr_flex.XML_FORMAT, Header(sheets[0], 0)
    headers: list[Header] = []
    for header in iterate_headers(sheets):
        for file_format in FILE_FORMATS:
            if file_format.match_header(header):
                return file_format, header
        if not headers and generic.has_required_columns(header):
            # A file that opens with a table of trades has no other sections to search.
            return generic.FORMAT, header
        headers.append(header)
    if advice := next(filter(None, map(find_export_advice, headers)), None):
        raise WrongExportError(advice)
    if not headers:
        raise WrongExportError(
            "No row of column names was found. Export your trade history with its header, or add one such as:"
            " Date, Symbol, Side, Quantity, Price."
        )
    return generic.FORMAT, max(headers, key=generic.score_header)
