"""Reads numbers as brokers and spreadsheets spell them."""

import re
import unicodedata
from collections.abc import Collection
from decimal import Decimal

from app.engines.importers.types import DecimalMark

_MAX_MAGNITUDE = Decimal(10) ** 15
_UNIT = r"(?:[A-Z]{0,2}[$€£¥₹₽₩₺₪฿@]|[A-Z]{3,5}|Kč|zł|kr\.?|Ft|Fr\.?|(?i:lots?|shares?))"
_NUMBER = re.compile(
    rf"(?P<prefix>[-+(]?{_UNIT}?[-+(]?)"
    r"(?P<digits>[\d.,]{1,40})(?P<exponent>[eE][-+]?\d{1,2})?"
    rf"(?P<suffix>\)?{_UNIT}?[-)]?)",
    re.ASCII,
)
_PLAIN_NUMBER = re.compile(r"-?\d{1,15}(?:\.\d{1,24})?", re.ASCII)
_SPELLINGS = str.maketrans("−–", "--", " '’")
# One mark before three digits separates either decimals or thousands.
_AMBIGUOUS_DIGITS = re.compile(r"[1-9]\d{0,2}[.,]\d{3}")
_DIGITS_BY_MARK = {
    DecimalMark.POINT: re.compile(r"(?:\d+|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.\d*)?|\.\d+"),
    DecimalMark.COMMA: re.compile(r"(?:\d+|[1-9]\d{0,2}(?:\.\d{3})+)(?:,\d*)?|,\d+"),
}


def _match_number(text: str) -> re.Match[str] | None:
    return _NUMBER.fullmatch(unicodedata.normalize("NFKC", text).translate(_SPELLINGS))


def _list_fitting_marks(digits: str) -> list[DecimalMark]:
    return [mark for mark, pattern in _DIGITS_BY_MARK.items() if pattern.fullmatch(digits)]


def detect_decimal_mark(texts: Collection[str]) -> DecimalMark | None:
    """Return the mark that most of the unambiguous `texts` use. The first 50 of those decide."""
    marks: list[DecimalMark] = []
    for text in texts:
        if ("." in text or "," in text) and (match := _match_number(text)):
            fitting_marks = _list_fitting_marks(match["digits"])
            marks += fitting_marks if len(fitting_marks) == 1 else []
            if len(marks) == 50:
                break
    return max(DecimalMark, key=marks.count) if marks else None


def find_ambiguous_number(texts: Collection[str]) -> str | None:
    """Return a text, such as "1,234", whose value depends on the decimal mark."""
    for text in texts:
        match = _match_number(text) if "." in text or "," in text else None
        if match and _AMBIGUOUS_DIGITS.fullmatch(match["digits"]):
            return text
    return None


def parse_number(text: str, mark: DecimalMark = DecimalMark.POINT) -> Decimal | None:
    """Return the value of `text`, or None. `mark` applies only where `text` itself is ambiguous."""
    if mark is DecimalMark.POINT and _PLAIN_NUMBER.fullmatch(text):
        return Decimal(text)
    match = _match_number(text)
    fitting_marks = _list_fitting_marks(match["digits"]) if match else []
    if not match or not fitting_marks:
        return None
    if (mark if mark in fitting_marks else fitting_marks[0]) is DecimalMark.POINT:
        digits = match["digits"].replace(",", "")
    else:
        digits = match["digits"].replace(".", "").replace(",", ".")
    value = Decimal(digits + (match["exponent"] or ""))
    if value >= _MAX_MAGNITUDE:
        return None
    signs = match["prefix"] + match["suffix"]
    return -value if "-" in signs or "(" in signs else value
