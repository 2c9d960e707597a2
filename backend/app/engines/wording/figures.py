"""Numbers and dates as a report's sentences show them."""

from datetime import date


def format_price(price: float, decimals: int) -> str:
    return f"{price:,.{decimals}f}".replace("-", "−")


def format_percent(percent: float) -> str:
    """Return the magnitude of `percent`, with two decimals below 1%."""
    return f"{abs(percent):,.{2 if abs(percent) < 1 else 1}f}%"


def format_day(day: date, reference_day: date | None = None) -> str:
    """Return "6 Jan 2027", without the year if it is the year of `reference_day`."""
    has_same_year = reference_day is not None and reference_day.year == day.year
    return f"{day.day} {day:%b}" if has_same_year else f"{day.day} {day:%b %Y}"


def get_change_percent(start: float, end: float) -> float:
    return (end / start - 1) * 100
