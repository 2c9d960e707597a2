"""Periods that a question can ask a change over, such as "this week" or "past 3 months"."""

import re
from dataclasses import dataclass
from datetime import date, timedelta

import pandas as pd

from app.engines.calendar_periods import get_monday
from app.engines.wording.figures import format_day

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
      # "Last month" is a calendar month, and "the last month" ends today.
      | (?<!the\ )(?P<since_previous>since\ )?last\ (?P<previous_unit>week|month|quarter|year)
      | (?:
            (?:past|last|previous)\ | (?:in|over)\ (?={_COUNT})(?!1h\b)
            # Without a preposition, "3 month" is a period but "3 day" and "4 hour" are timeframes.
          | (?=24\ ?h|\d+[-\ ](?:month|year)|\d+[-\ ](?:day|week)\ (?:change|perf|return|high|low|range))
        )
        (?:(?P<count>{_COUNT})[-\ ]?)?(?P<unit>h(?:ou)?r?|day|week|month|quarter|year)s?
        (?!\ (?:chart|time|candle|bar))
      | (?:(?P<since_weekday>since)(?:\ last)?|on|last)\ (?P<weekday>{"|".join(WEEKDAY_NAMES)})
      | (?P<preposition>since|in|during)\ (?:
            (?:(?P<day_before>[0-3]?\d)(?:st|nd|rd|th)?\ )?(?P<month>{_MONTH})
            (?:\ (?P<day_after>[0-3]?\d)(?:st|nd|rd|th)?\b)?(?:,?\ (?P<month_year>{_YEAR}))?
          | (?P<year>{_YEAR})(?!-)
        )
    )\b""",
    re.VERBOSE,
)

# The groups that `PERIOD_PATTERN` matched. It is relative, so a follow-up can apply it to other data.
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


class PreviousSession:
    """The last session before the current date, which only the bars can identify."""


def find_period(text: str) -> Period | None:
    match = PERIOD_PATTERN.search(text)
    return {name: value for name, value in match.groupdict().items() if value} if match else None


def resolve_period(period: Period, today: date) -> DayRange | HourRange | PreviousSession:
    """Return the range that `period` covers in data that ends on `today`."""
    if "all_time" in period:
        return DayRange(date.min, today, "over the longest period available")
    if "today" in period:
        return DayRange(today, today, "in the latest session")
    if "yesterday" in period:
        if period["yesterday"].startswith("since"):
            return DayRange(today, today, "since the previous close")
        return PreviousSession()
    if "current_unit" in period or "year_to_date" in period:
        unit = period.get("current_unit", "year")
        return DayRange(_get_unit_start(today, unit), today, f"in the {unit} to date")
    if unit := period.get("previous_unit", ""):
        last_day = _get_unit_start(today, unit) - timedelta(days=1)
        if "since_previous" in period:
            return DayRange(last_day + timedelta(days=1), today, f"since the end of last {unit}")
        return DayRange(_get_unit_start(last_day, unit), last_day, f"in the {unit} to {format_day(last_day)}")
    if "unit" in period:
        count_text = period.get("count", "1")
        return _resolve_trailing_period(COUNT_WORDS.get(count_text) or int(count_text), period["unit"], today)
    if "weekday" in period:
        day_count = (today.weekday() - WEEKDAY_NAMES.index(period["weekday"])) % 7
        if "since_weekday" in period:
            first_day = today - timedelta(days=(day_count or 7) - 1)
            return DayRange(first_day, today, f"since {period['weekday'].title()}")
        return build_day_range(today - timedelta(days=day_count))
    return _resolve_calendar_period(period, today)


def build_day_range(day: date) -> DayRange:
    return DayRange(day, day, f"on {day:%A} {format_day(day, day)}")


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
    if "year" in period:
        year = int(period["year"])
        first_day, last_day, name = date(year, 1, 1), date(year, 12, 31), str(year)
    else:
        month = [name[:3] for name in MONTH_NAMES].index(period["month"][:3]) + 1
        day = int(period.get("day_before") or period.get("day_after") or 0)
        year = int(period.get("month_year") or today.year - ((month, day) > (today.month, today.day)))
        first_day = date(year, month, 1)
        last_day = first_day.replace(day=pd.Timestamp(first_day).days_in_month)
        name = f"{first_day:%B %Y}"
        if day:
            named_day = first_day.replace(day=min(day, last_day.day))
            return DayRange(named_day + timedelta(days=1), today, f"since {named_day.day} {name}")
    if period["preposition"] == "since":
        return DayRange(first_day, today, f"since the start of {name}")
    return DayRange(first_day, last_day, f"in {name}")
