"""Reads the bar interval from a chart's title, its interval selector or a lone label."""

import re

import numpy as np

from app.engines.chart_image.text import Label

_UNITS = {
    **dict.fromkeys(("s", "sec", "second"), "s"),
    **dict.fromkeys(("m", "min", "minute"), "m"),
    **dict.fromkeys(("h", "hr", "hour"), "h"),
    **dict.fromkeys(("d", "day"), "d"),
    **dict.fromkeys(("w", "wk", "week"), "w"),
    **dict.fromkeys(("mo", "mn", "month"), "M"),
}
_WORDS = {"hourly": "1h", "daily": "1d", "weekly": "1w", "monthly": "1M"}
_LETTERS = {"D": "1d", "W": "1w", "M": "1M", "MN": "1M"}
_COUNTS = {
    "s": (1, 5, 10, 15, 30),
    "m": (1, 2, 3, 4, 5, 6, 10, 12, 15, 20, 30, 45, 60, 120, 180, 240),
    "h": (1, 2, 3, 4, 6, 8, 12),
    "d": (1, 2, 3),
    "w": (1,),
    "M": (1,),
}
_DIGIT_CONFUSIONS = str.maketrans("IlitTSsOA", "111115504")
_COUNT_FIRST_PATTERN = re.compile(r"(\d{1,3}|[IlitTSsA]|[Il][5S]|[13][SO])-?([A-Za-z]+)")
# MetaTrader writes M15, H1 and D1.
_UNIT_FIRST_PATTERN = re.compile(r"(MN|[MHDW])([\dIliSO]{1,2})")
_SPACED_UNIT_PATTERN = re.compile(
    r"(?<![\d.,:])(\d{1,3}) (?=(?:sec|min|hour|hr|day|week|month|[mhDW]\b))", re.I
)
# A selector that offers these chooses the visible period, which says nothing about the bar interval.
_PERIOD_PATTERN = re.compile(r"\b(YTD|ALL|MAX|[15]Y|6M)\b|\b(All|Max|[15]y)\b")
_BARE_MINUTES = r"(1|2|3|5|10|15|30|45|60|120|240)"
_SEPARATOR = r"(?: *[·.,:+*«°•-] *|  )"
_VENUE = r"(?i:c[bh]oe|nasdaq|nyse|arca|cme|binance|coinbase|bitstamp|bybit|oanda|fxcm)"
# OCR sometimes drops the separators, and then only a venue's name tells the number from part of a name.
_BARE_MINUTES_PATTERNS = (
    re.compile(rf"[A-Za-z!]{_SEPARATOR}{_BARE_MINUTES}{_SEPARATOR}[‘']?[A-Z][A-Za-z]"),
    re.compile(rf"[A-Za-z!]\W+{_BARE_MINUTES}\W+{_VENUE}"),
)
_TITLE_LINE_COUNT = 4
_MIN_HIGHLIGHT_DISTANCE = 30


def parse_timeframe(token: str) -> str | None:
    """Return the canonical form of "15m", "4H", "M15", "60min", "D" or "Daily"."""
    if named := _LETTERS.get(token) or _WORDS.get(token.lower()):
        return named
    if match := _UNIT_FIRST_PATTERN.fullmatch(token):
        unit_text, count_text = match[1].lower(), match[2]
    elif match := _COUNT_FIRST_PATTERN.fullmatch(token):
        count_text, unit_text = match[1], match[2]
    else:
        return None
    unit = "M" if token == "1M" else _UNITS.get(unit_text.lower().removesuffix("s") or "s")
    count = int(count_text.translate(_DIGIT_CONFUSIONS))
    # "Is" and "As" are words, not misread digits.
    if unit is None or count not in _COUNTS[unit] or (unit == "s" and not count_text.isdigit()):
        return None
    return f"{count // 60}h" if unit == "m" and count % 60 == 0 else f"{count}{unit}"


def find_timeframe(lines: list[list[Label]], title_line: list[Label] | None) -> str | None:
    """Return the interval. `title_line` is the line that names the asset, if any does."""
    if title_line and (timeframe := _read_title(title_line)):
        return timeframe
    lone_timeframes = []
    for line in lines:
        if _PERIOD_PATTERN.search(" ".join(label.text for label in line)):
            continue
        options = [(label, found) for label in line for found in _find_timeframes(label.text)]
        if len(options) >= 3:
            if timeframe := _find_highlighted(options):
                return timeframe
        else:
            lone_timeframes += [found for label, found in options if _is_unambiguous(label)]
    bare_minutes = map(_read_bare_minutes, lines[:_TITLE_LINE_COUNT])
    return next(filter(None, [*bare_minutes, *lone_timeframes]), None)


def _find_timeframes(text: str) -> list[str]:
    # Numbers with a fraction stay whole, so that a volume of "22.5M" is not an interval.
    tokens = re.findall(r"\d+(?:[.,]\d+)+\w*|\d+-[a-zA-Z]{3,}|\w+", _SPACED_UNIT_PATTERN.sub(r"\1", text))
    return [timeframe for token in tokens if (timeframe := parse_timeframe(token))]


def _read_title(line: list[Label]) -> str | None:
    text = "  ".join(label.text for label in line)
    # The bar's prices follow the title, and their "H 1.08" is not an interval.
    text = re.split(r"\b[O0]:? ?\d+[.,]\d", text)[0]
    timeframes = _find_timeframes(text)
    if len(timeframes) >= 3:
        return None
    if timeframes:
        # thinkorswim prints the period and then the interval: "5 D 15m".
        return timeframes[-1]
    return _read_bare_minutes(line)


def _read_bare_minutes(line: list[Label]) -> str | None:
    """Read the minutes that TradingView prints as a number between separators: "Apple · 30 · NASDAQ"."""
    text = "  ".join(label.text for label in line)
    match = next(filter(None, (pattern.search(text) for pattern in _BARE_MINUTES_PATTERNS)), None)
    return parse_timeframe(f"{match[1]}m") if match else None


def _is_unambiguous(label: Label) -> bool:
    """Reject single letters, volume ticks such as "5M", and "24h"-style statistics captions."""
    is_volume = re.search(r"\dM\b", label.text) is not None
    has_digit_or_word = re.search(r"\d|ly\b", label.text, re.IGNORECASE) is not None
    is_age = re.search(r"\b(ago|change|high|low|vol)", label.text, re.IGNORECASE) is not None
    return label.confidence >= 60 and has_digit_or_word and not is_volume and not is_age


def _find_highlighted(options: list[tuple[Label, str]]) -> str | None:
    """Return the option whose text or background color differs clearly from the other options'."""
    colors = np.array([[*label.text_color, *(2 * label.background_color)] for label, _ in options])
    distances = np.linalg.norm(colors - np.median(colors, axis=0), axis=1)
    runner_up, highlighted = np.argsort(distances)[-2:]
    if distances[highlighted] < max(_MIN_HIGHLIGHT_DISTANCE, 1.5 * distances[runner_up]):
        return None
    return options[int(highlighted)][1]
