"""Periods that a question can ask a change over, such as "this week" or "past 3 months"."""

import re
from dataclasses import dataclass
from datetime import date, timedelta

import pandas as pd

from app.engines.calendar_periods import get_monday

MONTH_NAMES = (
    "january", "february", "march", "april", "may", "june", "july", "august", "september", "october",
    "november", "december",
)  # fmt: skip
WEEKDAY_NAMES = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
COUNT_WORDS = {
    "a": 1, "one": 1, "two": 2, "three": 3, "four": 4, "five": 5, "six": 6, "seven": 7, "eight": 8,
    "nine": 9, "ten": 10, "twelve": 12,
}  # fmt: skip

_COUNT = rf"[1-9]\d{{0,2}}|{'|'.join(COUNT_WORDS)}"
_MONTH = "|".join(f"{name[:3]}(?:{name[3:]})?" for name in MONTH_NAMES)
_YEAR = r"(?:19|20)\d\d"
PERIOD_PATTERN = re.compile(
    rf"""\b(?:
        (?P<today>today)
      | (?P<yesterday>(?:since\ )?yesterday)
      | (?P<all_time>all[-\ ]time(?!\ ?frame)|ath)
      | (?:this\ |since\ the\ (?:start|beginning)\ of\ (?:the|this)\ )
        (?P<current_unit>week|month|quarter|year)
      | (?P<year_to_date>ytd|year[-\ ]to[-\ ]date)
      | (?:
            (?:past|last|previous)\ | (?:in|over)\ (?={_COUNT})
            # Without a preposition, "3 month" is a period but "3 day" and "4 hour" are timeframes.
          | (?=24\ ?h|\d+[-\ ](?:month|year)|\d+[-\ ](?:day|week)\ (?:change|perf|return|high|low|range))
        )
        (?:(?P<count>{_COUNT})[-\ ]?)?(?P<unit>h(?:ou)?r?|day|week|month|quarter|year)s?
        (?!\ (?:chart|time|candle|bar))
      | since\ (?:last\ )?(?P<weekday>{"|".join(WEEKDAY_NAMES)})
      | (?P<preposition>since|in|during)\ (?:
            (?:(?P<day_before>[0-3]?\d)(?:st|nd|rd|th)?\ )?(?P<month>{_MONTH})
            (?:\ (?P<day_after>[0-3]?\d)(?:st|nd|rd|th)?\b)?(?:,?\ (?P<month_year>{_YEAR}))?
          | (?P<year>{_YEAR})(?!-)
        )
    )\b""",
    re.VERBOSE,
)

# The named groups of a match of `PERIOD_PATTERN`. It is relative, so a follow-up can apply it to other data.
Period = dict[str, str]


@dataclass(frozen=True)
class DayRange:
    """The change runs from the close before `first_day` to the close of `last_day`."""

    first_day: date
    last_day: date
    # Completes "It rose 2% ...".
    label: str


@dataclass(frozen=True)
class HourRange:
    hour_count: int
    label: str


def find_period(text: str) -> Period | None:
    match = PERIOD_PATTERN.search(text)
    return {name: value or "" for name, value in match.groupdict().items()} if match else None


def resolve_period(period: Period, today: date) -> DayRange | HourRange:
    """Return the range that `period` covers in data that ends on `today`."""
    if period["all_time"]:
        return DayRange(date.min, today, "over the longest period available")
    if period["today"]:
        return DayRange(today, today, "in the latest session")
    if period["yesterday"]:
        yesterday = today - timedelta(days=1)
        if period["yesterday"].startswith("since"):
            return DayRange(today, today, "since the previous close")
        return DayRange(yesterday, yesterday, "the day before its latest session")
    if period["current_unit"] or period["year_to_date"]:
        unit = period["current_unit"] or "year"
        return DayRange(_get_unit_start(today, unit), today, f"in the {unit} to date")
    if period["unit"]:
        count_text = period["count"] or "1"
        return _resolve_trailing_period(COUNT_WORDS.get(count_text) or int(count_text), period["unit"], today)
    if period["weekday"]:
        day_count = (today.weekday() - WEEKDAY_NAMES.index(period["weekday"])) % 7 or 7
        return DayRange(today - timedelta(days=day_count - 1), today, f"since {period['weekday'].title()}")
    return _resolve_calendar_period(period, today)


def _get_unit_start(today: date, unit: str) -> date:
    if unit == "week":
        return get_monday(today)
    month_count = {"month": 1, "quarter": 3, "year": 12}[unit]
    return date(today.year, today.month - (today.month - 1) % month_count, 1)


def _resolve_trailing_period(count: int, unit: str, today: date) -> DayRange | HourRange:
    unit = "hour" if unit.startswith("h") else unit
    label = f"over the past {unit}" if count == 1 else f"over the past {count} {unit}s"
    if unit == "hour":
        return HourRange(count, label)
    offset = pd.DateOffset(
        days=count * {"day": 1, "week": 7}.get(unit, 0),
        months=count * {"month": 1, "quarter": 3, "year": 12}.get(unit, 0),
    )
    return DayRange((pd.Timestamp(today) - offset).date() + timedelta(days=1), today, label)


def _resolve_calendar_period(period: Period, today: date) -> DayRange:
    if period["year"]:
        year = int(period["year"])
        first_day, last_day, name = date(year, 1, 1), date(year, 12, 31), str(year)
    else:
        month = [name[:3] for name in MONTH_NAMES].index(period["month"][:3]) + 1
        day = int(period["day_before"] or period["day_after"] or 0)
        year = int(period["month_year"] or today.year - ((month, day) > (today.month, today.day)))
        first_day = date(year, month, 1)
        last_day = first_day.replace(day=pd.Timestamp(first_day).days_in_month)
        name = f"{first_day:%B %Y}"
        if day:
            named_day = first_day.replace(day=min(day, last_day.day))
            return DayRange(named_day + timedelta(days=1), today, f"since {named_day.day} {name}")
    if period["preposition"] == "since":
        return DayRange(first_day, today, f"since the start of {name}")
    return DayRange(first_day, last_day, f"in {name}")
