"""Builds a report's content from the market store."""

from dataclasses import dataclass

from app.core.runtime import Context
from app.engines.levels import RECENT_BAR_COUNT
from app.engines.market.sessions import get_exchange_date
from app.engines.market.types import Timeframe
from app.engines.questions.answers import list_facts, list_notices, write_answer
from app.engines.questions.snapshot import REPORT_TIMEFRAMES, MarketSnapshot, select_current_histories
from app.engines.trend import MIN_TREND_BAR_COUNT
from app.engines.wording.advice_filter import contains_advice
from app.engines.wording.figures import TIMEFRAME_NAMES, format_day
from app.features.levels.service import describe_levels
from app.features.market.bar_store import read_bars
from app.features.market.quotes import list_quotes
from app.features.market.schemas import AssetSummary, list_candles
from app.features.market.service import get_next_earnings_date, list_news
from app.features.reports.content import ReportChart, ReportContent, ReportQuote, ReportTrend
from app.features.reports.models import ReportFailure
from app.features.reports.subject import ReportRefusedError, Subject, suggest_assets

_SPARKLINE_POINT_COUNT = 60
_HEADLINE_COUNT = 5
# More are read than shown, because the advice filter removes some.
_READ_HEADLINE_COUNT = 30


@dataclass(frozen=True)
class Draft:
    """A report whose `content.answer` is still to be worded."""

    content: ReportContent
    facts_only_answer: str
    facts: list[str]
    # Sentences that precede the answer, which no language model may change.
    notices: list[str]
    is_free: bool


def draft_market_report(context: Context, subject: Subject) -> Draft:
    asset, intent = subject.asset, subject.intent
    quotes = list_quotes(context, [asset])
    if not quotes:
        # "Bitcoin" also finds the asset's other pairs.
        similar_assets = [*suggest_assets(context, [asset.name]), *suggest_assets(context, [])]
        quoted_symbols = {quote.symbol for quote in list_quotes(context, similar_assets)}
        suggestions = [other for other in similar_assets if other.symbol in quoted_symbols]
        raise ReportRefusedError(ReportFailure.NO_MARKET_DATA, suggestions, asset)

    quote = quotes[0]
    bars_by_timeframe = {timeframe: read_bars(context, asset.symbol, timeframe) for timeframe in Timeframe}
    histories = select_current_histories(asset, bars_by_timeframe, quote.as_of)
    if not histories:
        raise ReportRefusedError(ReportFailure.NO_MARKET_DATA, asset=asset)
    headlines = list_news(context, asset.symbol, _READ_HEADLINE_COUNT)
    news = [item for item in headlines if not contains_advice(item.title)][:_HEADLINE_COUNT]
    snapshot = MarketSnapshot(
        asset=asset,
        price=quote.price,
        previous_close=None if quote.change is None else quote.price - quote.change,
        as_of=quote.as_of,
        today=get_exchange_date(asset.calendar, context.now),
        histories=histories,
        headlines=[item.title for item in news],
        earnings_date=get_next_earnings_date(context, asset),
    )

    timeframe, volatility_timeframe = (
        snapshot.select_timeframe(intent.timeframe),
        snapshot.select_timeframe(None),
    )
    charts = {
        other: _build_chart(snapshot, other)
        for other in histories
        if other in (*REPORT_TIMEFRAMES, timeframe)
    }
    atr_percents = snapshot.compute_atr_percents(volatility_timeframe)
    content = ReportContent(
        asset=AssetSummary.model_validate(asset),
        quote=ReportQuote.model_validate(dict(quote) | {"day": snapshot.last_day}),
        trends=[_build_trend(snapshot, other, len(bars_by_timeframe[other])) for other in REPORT_TIMEFRAMES],
        sparkline=histories[timeframe].bars.close[-_SPARKLINE_POINT_COUNT:].tolist(),
        timeframe=timeframe,
        levels=charts[timeframe].levels,
        charts=list(charts.values()),
        volatility_pct=atr_percents[-1] if len(atr_percents) else None,
        volatility_timeframe=volatility_timeframe,
        news=news,
        earnings_date=snapshot.earnings_date,
    )
    notices = [*list_notices(snapshot, intent), *subject.notices]
    if quote.is_stale:
        notices.append(f"Prices are from {format_day(snapshot.last_day)}.")
    return Draft(
        content, write_answer(snapshot, intent), list_facts(snapshot, intent), notices, quote.is_stale
    )


def _build_chart(snapshot: MarketSnapshot, timeframe: Timeframe) -> ReportChart:
    return ReportChart(
        timeframe=timeframe,
        candles=list_candles(snapshot.histories[timeframe].bars[-RECENT_BAR_COUNT:]),
        levels=describe_levels(snapshot.asset, snapshot.find_levels(timeframe), snapshot.price),
    )


def _build_trend(snapshot: MarketSnapshot, timeframe: Timeframe, stored_bar_count: int) -> ReportTrend:
    if trend := snapshot.measure_trend(timeframe):
        return ReportTrend(tf=timeframe, dir=trend.direction, reason=trend.reason)
    if timeframe in snapshot.histories:
        reason = f"Only {stored_bar_count} of the {MIN_TREND_BAR_COUNT} bars needed"
    else:
        reason = f"No {'recent ' if stored_bar_count else ''}{TIMEFRAME_NAMES[timeframe]} prices"
    return ReportTrend(tf=timeframe, dir=None, reason=reason)
