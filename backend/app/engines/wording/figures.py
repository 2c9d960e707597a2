"""Numbers, dates and timeframes as the user reads them in sentences."""

from datetime import date
from decimal import Decimal

from app.engines.market.types import Timeframe

TIMEFRAME_NAMES = {
    Timeframe.FIVE_MINUTES: "5-minute",
    Timeframe.FIFTEEN_MINUTES: "15-minute",
    Timeframe.ONE_HOUR: "1-hour",
    Timeframe.ONE_DAY: "daily",
}
_CURRENCY_SIGNS = {"USD": "$", "EUR": "€", "GBP": "£", "JPY": "¥"}


def format_price(price: float, decimals: int) -> str:
    return f"{price:,.{decimals}f}".replace("-", "−")


def format_money(amount: Decimal | float, currency: str, decimal_places: int = 2) -> str:
    digits = f"{amount:,.{decimal_places}f}".removeprefix("-").removesuffix(".00")
    sign = "−" if amount < 0 and digits != "0" else ""
    if currency in _CURRENCY_SIGNS:
        return f"{sign}{_CURRENCY_SIGNS[currency]}{digits}"
    return f"{sign}{digits} {currency}"


def format_percent(percent: float) -> str:
    """Return the magnitude of `percent`, with two decimals below 1%."""
    return f"{abs(percent):,.{2 if abs(percent) < 1 else 1}f}%"


def format_day(day: date, reference_day: date | None = None) -> str:
    """Return "6 Jan 2027", without the year if it is the year of `reference_day`."""
    has_same_year = reference_day is not None and reference_day.year == day.year
    return f"{day.day} {day:%b}" if has_same_year else f"{day.day} {day:%b %Y}"


def get_change_percent(start: float, end: float) -> float:
    return (end / start - 1) * 100
