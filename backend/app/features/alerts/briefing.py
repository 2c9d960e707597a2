"""The morning briefing: facts about the user's watchlist, plan and previous day."""

from collections.abc import Sequence
from datetime import date, timedelta

from app.core.runtime import Context
from app.engines.alerts.types import AlertType
from app.engines.market.types import Asset
from app.engines.wording.advice_filter import contains_advice
from app.engines.wording.figures import format_day, format_price
from app.features.accounts.models import User
from app.features.alerts.results import build_period_filter, describe_results, find_results
from app.features.home.service import list_home_headlines
from app.features.inbox.schemas import Briefing, BriefingEarnings, BriefingQuote
from app.features.inbox.service import Message
from app.features.judging.checks import get_plan_usage
from app.features.market.quotes import list_quotes
from app.features.market.schemas import AssetSummary
from app.features.market.service import get_asset, list_earnings_dates
from app.features.reviews.schemas import ReviewFigures
from app.features.watchlist.service import list_watched_assets

_MAX_QUOTE_COUNT = 10
_EARNINGS_HORIZON = timedelta(days=7)


def _list_largest_moves(context: Context, assets: Sequence[Asset]) -> list[BriefingQuote]:
    quotes = sorted(
        list_quotes(context, assets), key=lambda quote: (quote.is_stale, -abs(quote.change_pct or 0))
    )
    return [
        BriefingQuote(asset=AssetSummary.model_validate(get_asset(quote.symbol)), quote=quote)
        for quote in quotes[:_MAX_QUOTE_COUNT]
    ]


def _list_coming_earnings(context: Context, assets: Sequence[Asset], today: date) -> list[BriefingEarnings]:
    earnings = [
        BriefingEarnings(asset=AssetSummary.model_validate(get_asset(symbol)), day=day)
        for symbol, days in list_earnings_dates(context, [asset.symbol for asset in assets]).items()
        for day in days
        if today <= day < today + _EARNINGS_HORIZON
    ]
    return sorted(earnings, key=lambda item: (item.day, item.asset.symbol))


def _describe_quote(item: BriefingQuote) -> str:
    asset, quote = item.asset, item.quote
    text = f"{asset.display_symbol} {format_price(quote.price, asset.price_precision)}"
    if quote.is_stale:
        return f"{text} (out of date)"
    return text if quote.change_pct is None else f"{text} ({quote.change_pct:+z.2f}%)".replace("-", "−")


def _describe_earnings(item: BriefingEarnings) -> str:
    return f"{item.asset.display_symbol} on {item.day:%a} {format_day(item.day, item.day)}"


def _write_summary(
    quotes: Sequence[BriefingQuote], earnings: Sequence[BriefingEarnings], yesterday: ReviewFigures | None
) -> str:
    sentences = []
    if quotes and quotes[0].quote.change_pct and not quotes[0].quote.is_stale:
        sentences.append(f"Largest watchlist move: {_describe_quote(quotes[0])}.")
    if earnings:
        sentences.append(f"Next earnings: {_describe_earnings(earnings[0])}.")
    sentences.append(
        f"Yesterday: {describe_results(yesterday)}" if yesterday else "You closed no trades yesterday."
    )
    return " ".join(sentences)


def _write_email_details(briefing: Briefing) -> str:
    sections = {
        "Your limits": [f"{limit.title}: {limit.detail}" for limit in briefing.limits],
        "Watchlist": [_describe_quote(item) for item in briefing.quotes],
        "Earnings ahead": [_describe_earnings(item) for item in briefing.earnings],
        "Headlines": [f"{item.title} ({item.source})" for item in briefing.headlines],
    }
    return "\n\n".join("\n- ".join([heading, *lines]) for heading, lines in sections.items() if lines)


def build_briefing(context: Context, user: User, day: date, deduplication_key: str) -> Message:
    assets = list_watched_assets(context, user)
    quotes, earnings = _list_largest_moves(context, assets), _list_coming_earnings(context, assets, day)
    previous_day = day - timedelta(days=1)
    yesterday = find_results(context, user, build_period_filter(previous_day, previous_day))
    briefing = Briefing(
        day=day,
        created_at=context.now,
        summary=_write_summary(quotes, earnings, yesterday),
        yesterday=yesterday,
        limits=get_plan_usage(context, user).limits,
        quotes=quotes,
        earnings=earnings,
        headlines=[item for item in list_home_headlines(context, user) if not contains_advice(item.title)],
    )
    return Message(
        user,
        AlertType.BRIEFING,
        deduplication_key,
        title=f"Briefing for {day:%a} {format_day(day, day)}",
        body=briefing.summary,
        email_details=_write_email_details(briefing),
        briefing=briefing,
    )
