"""Reads a column of timestamps.

A cell is split into its clock time and the text around it. Each distinct day, hour and minute offset is
parsed once, which is several times faster than parsing each cell.
"""

import re
from collections.abc import Collection
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta, timezone, tzinfo
from functools import cache

from app.engines.calendar_periods import DATE_ANCHOR_TIME
from app.engines.importers.errors import AmbiguousDateOrderError
from app.engines.importers.types import DateOrder

_YEAR_RANGE = range(1970, 2101)
_CLOCK = re.compile(r"(\d\d?):(\d\d(?::\d\d(?:[.,]\d{1,9})?)?)", re.ASCII)
_COMPACT_TIMESTAMP = re.compile(r"(\d{8}|\d{4}-\d\d-\d\d|\d\d/\d\d/\d{2,4})[;, T]*(\d\d)(\d\d)(\d\d)(\D.*)?")
_SERIAL_DATE = re.compile(r"[2-7]\d{4}(?:[.,]\d+)?")
_SERIAL_EPOCH = datetime(1899, 12, 30, tzinfo=UTC)
_UNIX_TIME = re.compile(r"(1\d{9})\.?(\d{0,6})")
_MERIDIEM = re.compile(r"^\s*([ap])\.? ?m\b\.?", re.IGNORECASE)
_ZONE = re.compile(r"\s*(?:UTC|GMT|Z)?\s*(?:([-+])(\d\d?)(?::?(\d\d))?)?\s*", re.IGNORECASE)
_HOURS_BY_ZONE_NAME = {
    "EST": -5, "EDT": -4, "CST": -6, "CDT": -5, "MST": -7, "MDT": -6, "PST": -8, "PDT": -7,
    "BST": 1, "CET": 1, "CEST": 2, "EET": 2, "EEST": 3, "HKT": 8, "SGT": 8, "JST": 9, "AEST": 10, "AEDT": 11,
}  # fmt: skip
_MONTH_NAMES = "jan feb mar apr may jun jul aug sep oct nov dec"
_WEEKDAY = re.compile(r"^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*", re.IGNORECASE)
_DATE_PART = re.compile(r"(\d{1,8})(?:st|nd|rd|th)?|([a-z]{3,9})", re.ASCII)


@dataclass(frozen=True)
class TimestampColumn:
    # In UTC. None where the cell is not a timestamp.
    instants: list[datetime | None]
    # The time as written, in one spelling. Unlike the instant it does not depend on the chosen zone.
    labels: list[str]
    has_time_of_day: list[bool]
    uses_default_zone: bool
    assumed_order: DateOrder | None


def parse_zone(text: str) -> tzinfo | None:
    """Return the zone that `text` states, such as "Z", "+0100", "UTC+8" or "EDT"."""
    if (hours := _HOURS_BY_ZONE_NAME.get(text.strip().upper())) is not None:
        return timezone(timedelta(hours=hours))
    match = _ZONE.fullmatch(text)
    if not match or not text.strip() or int(match[2] or 0) > 14:
        return None
    offset = timedelta(hours=int(match[2] or 0), minutes=int(match[3] or 0))
    return timezone(-offset if match[1] == "-" else offset)


def _build_date(year: str, month: str | int, day: str) -> date | None:
    full_year = int(year) + 2000 if len(year) == 2 else int(year)
    try:
        return date(full_year, int(month), int(day)) if full_year in _YEAR_RANGE else None
    except ValueError:
        return None


def parse_date(text: str, order: DateOrder) -> date | None:
    """Return the date in `text`. `order` applies only where the spelling leaves it open."""
    parts = _DATE_PART.findall(_WEEKDAY.sub("", text.strip()).lower())
    numbers = [number for number, _ in parts if number]
    words = [word for _, word in parts if word]
    if words:
        month_names = _MONTH_NAMES.split()
        if len(words) > 1 or len(numbers) != 2 or words[0][:3] not in month_names:
            return None
        day, year = reversed(numbers) if len(numbers[0]) == 4 else numbers
        return _build_date(year, month_names.index(words[0][:3]) + 1, day)
    if len(numbers) == 1 and len(numbers[0]) == 8:
        return _build_date(numbers[0][:4], numbers[0][4:6], numbers[0][6:])
    if len(numbers) == 1 and _SERIAL_DATE.fullmatch(numbers[0]):
        return (_SERIAL_EPOCH + timedelta(days=int(numbers[0]))).date()
    if len(numbers) != 3:
        return None
    first, second, third = numbers
    if len(first) == 4 or order is DateOrder.YEAR_FIRST:
        return _build_date(first, second, third)
    if order is DateOrder.DAY_FIRST or "." in text:
        return _build_date(third, second, first)
    return _build_date(third, first, second)


def _choose_date_order(texts: Collection[str], default: DateOrder | None) -> tuple[DateOrder, bool]:
    """Return the order that reads the most `texts`, and whether another order reads as many."""
    orders = [DateOrder.MONTH_FIRST, DateOrder.DAY_FIRST]
    if default is DateOrder.YEAR_FIRST or any(re.match(r"\d\d-\d\d-\d\d\b", text) for text in texts):
        orders.append(DateOrder.YEAR_FIRST)
    dates_by_order = {order: [parse_date(text, order) for text in texts] for order in orders}
    failure_count = min(dates.count(None) for dates in dates_by_order.values())
    orders = [order for order in orders if dates_by_order[order].count(None) == failure_count]
    for text, *dates in zip(texts, *(dates_by_order[order] for order in orders), strict=True):
        if len(set(dates)) == 1:
            continue
        if default is not None and default in orders:
            return default, True
        readings = {order: str(day) for order, day in zip(orders, dates, strict=True) if day}
        if len(readings) > 1:
            raise AmbiguousDateOrderError(text.strip(" ,;"), readings)
    return orders[0], False


def _expand_timestamp(text: str) -> str:
    """Spell a compact, spreadsheet or Unix timestamp with a clock time."""
    if match := _UNIX_TIME.fullmatch(text):
        return f"{datetime.fromtimestamp(int(match[1]), UTC):%Y-%m-%d %H:%M:%S}.{match[2] or 0}Z"
    if match := _COMPACT_TIMESTAMP.fullmatch(text):
        return f"{match[1]} {match[2]}:{match[3]}:{match[4]}{match[5] or ''}"
    if _SERIAL_DATE.fullmatch(text) and not text.isdigit():
        seconds = round(float(text.replace(",", ".")) * 86_400)
        return f"{_SERIAL_EPOCH + timedelta(seconds=seconds):%Y-%m-%d %H:%M:%S}"
    return text


def _split_timestamp(text: str) -> list[str]:
    """Return the date, the hour, the minutes with their seconds, and the meridiem with the zone."""
    parts = _CLOCK.split(text, maxsplit=1)
    if len(parts) == 1:
        parts = _CLOCK.split(_expand_timestamp(text), maxsplit=1)
    if len(parts) == 1:
        return [parts[0], "", "00", ""]
    if not parts[0]:
        meridiem = _MERIDIEM.match(parts[3])
        return [_MERIDIEM.sub("", parts[3]), parts[1], parts[2], meridiem[0] if meridiem else ""]
    return parts


def _parse_minutes(text: str) -> tuple[timedelta, str] | None:
    minutes, _, seconds = text.replace(",", ".").partition(":")
    if int(minutes) > 59 or float(seconds or 0) >= 60:
        return None
    return timedelta(minutes=int(minutes), seconds=float(seconds or 0)), f"{minutes}{seconds[:2] or '00'}"


def parse_timestamps(
    texts: list[str],
    user_zone: tzinfo,
    stated_zone: tzinfo | None,
    default_order: DateOrder | None,
    other_dates: Collection[str] = (),
) -> TimestampColumn:
    """Parse `texts`. A zone in the cell overrides `stated_zone`, which overrides `user_zone`.

    `other_dates` are cells of other columns, which help to settle the order of day and month.
    Raises `AmbiguousDateOrderError` if that order is open and `default_order` does not settle it.
    """
    cells = [_split_timestamp(text) for text in texts]
    date_texts = dict.fromkeys(cell[0] for cell in [*cells, *map(_split_timestamp, other_dates)])
    order, is_order_assumed = _choose_date_order(date_texts, default_order)
    days = {text: parse_date(text, order) for text in date_texts}
    parse_minutes = cache(_parse_minutes)
    used_zones: set[tzinfo] = set()

    @cache
    def parse_hour(date_text: str, hour_text: str, suffix: str) -> tuple[datetime, str] | None:
        day = days[date_text]
        if not hour_text:
            return None if day is None else (datetime.combine(day, DATE_ANCHOR_TIME), f"{day}T12")
        hour = int(hour_text)
        if meridiem := _MERIDIEM.match(suffix):
            hour = hour % 12 + (12 if meridiem[1] in "pP" else 0)
        zone_text = _MERIDIEM.sub("", suffix).strip()
        zone = parse_zone(zone_text) if zone_text else stated_zone or user_zone
        if day is None or hour > 23 or zone is None:
            return None
        used_zones.add(zone)
        return datetime.combine(day, time(hour), zone).astimezone(UTC), f"{day}T{hour:02}"

    instants: list[datetime | None] = []
    labels = []
    for date_text, hour_text, minute_text, suffix in cells:
        hour, minutes = parse_hour(date_text, hour_text, suffix), parse_minutes(minute_text)
        instants.append(hour[0] + minutes[0] if hour and minutes else None)
        labels.append(hour[1] + minutes[1] if hour and minutes else "")
    has_time_of_day = [bool(cell[1]) for cell in cells]
    return TimestampColumn(
        instants, labels, has_time_of_day, user_zone in used_zones, order if is_order_assumed else None
    )
