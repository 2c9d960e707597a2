"""Decides which asset a report is about, and what is asked of it."""

from collections.abc import Iterable
from dataclasses import dataclass, replace

from pydantic import TypeAdapter
from sqlalchemy import select

from app.core.runtime import Context
from app.data.assets import find_asset, resolve_asset, search_assets
from app.engines.chart_image.types import ChartReading
from app.engines.chart_image.verification import Agreement, check_reading
from app.engines.market.types import Asset, Timeframe
from app.engines.questions.intents import Intent, continue_intent, is_follow_up, parse_intent
from app.engines.questions.mentions import find_mentions, list_unknown_words, replace_mentions
from app.engines.questions.snapshot import REPORT_TIMEFRAMES
from app.features.market.bar_store import read_bars
from app.features.market.quotes import list_quotes
from app.features.market.service import list_matching_assets
from app.features.reports.models import Report, ReportFailure, ReportStatus

INTENT_ADAPTER = TypeAdapter(Intent)

_SUGGESTION_COUNT = 4
# Bounds the fuzzy searches that a long question causes.
_MAX_SEARCHED_WORD_COUNT = 8
_IMAGE_CHECK_BAR_COUNT = 3000


class ReportRefusedError(Exception):
    """The request cannot give a report, for a reason that the user can correct."""

    def __init__(
        self, failure: ReportFailure, suggestions: Iterable[Asset] = (), asset: Asset | None = None
    ) -> None:
        super().__init__(failure)
        self.failure = failure
        self.suggestions = list(dict.fromkeys(suggestions))[:_SUGGESTION_COUNT]
        self.asset = asset


@dataclass(frozen=True)
class Subject:
    asset: Asset
    intent: Intent
    is_from_image: bool
    # Sentences that say which part of the question the report leaves unanswered.
    notices: list[str]


def resolve_subject(context: Context, report: Report, reading: ChartReading | None) -> Subject:
    """Take the asset from the ticker field, else the question, else the image, else the previous report."""
    mentions = find_mentions(report.question, resolve_asset)
    question = replace_mentions(report.question, mentions)
    previous = _find_previous_report(context, report)

    is_from_image = False
    if report.requested_symbol:
        asset = resolve_asset(report.requested_symbol)
    elif mentions:
        asset = mentions[0].asset
    elif reading is not None:
        asset, is_from_image = _verify_pictured_asset(context, reading), True
    else:
        asset = find_asset(previous.symbol or "") if previous and is_follow_up(question) else None
    if asset is None:
        terms = [report.requested_symbol] if report.requested_symbol else list_unknown_words(question)
        raise ReportRefusedError(ReportFailure.UNKNOWN_ASSET, suggest_assets(context, terms))

    intent = parse_intent(question)
    if previous is not None and previous.intent is not None:
        intent = continue_intent(question, intent, INTENT_ADAPTER.validate_python(previous.intent))
    if reading is not None and intent.timeframe is None and intent.unsupported_timeframe is None:
        pictured_timeframe = next((value for value in REPORT_TIMEFRAMES if value == reading.timeframe), None)
        intent = replace(intent, timeframe=pictured_timeframe)

    notices = []
    if any(mention.asset != asset for mention in mentions):
        notices.append(f"A report covers one asset, and this one is about {asset.display_symbol}.")
    if not intent.topics and list_unknown_words(question):
        notices.append(
            "Evenkeel covers trend, levels, volatility, indicators, news and earnings. Here is an overview."
        )
    return Subject(asset, intent, is_from_image, notices)


def suggest_assets(context: Context, terms: list[str]) -> list[Asset]:
    """Return assets that resemble one of `terms`, or else the most traded assets that have prices."""
    matches = [
        asset
        for term in sorted(terms[:_MAX_SEARCHED_WORD_COUNT], key=len, reverse=True)
        for asset in search_assets(term, _SUGGESTION_COUNT)
    ]
    if matches:
        return matches
    popular_assets = list_matching_assets("", None)
    quoted_symbols = {quote.symbol for quote in list_quotes(context, popular_assets)}
    return sorted(popular_assets, key=lambda asset: asset.symbol not in quoted_symbols)


def _find_previous_report(context: Context, report: Report) -> Report | None:
    return context.session.scalar(
        select(Report)
        .where(Report.user_id == report.user_id, Report.status == ReportStatus.DONE)
        .where(Report.created_at <= report.created_at)
        .order_by(Report.created_at.desc())
        .limit(1)
    )


def _verify_pictured_asset(context: Context, reading: ChartReading) -> Asset:
    asset = find_asset(reading.symbol or "")
    if asset is None:
        raise ReportRefusedError(ReportFailure.UNRECOGNIZED_CHART)
    bars_by_timeframe = {
        timeframe: read_bars(context, asset.symbol, timeframe, limit=_IMAGE_CHECK_BAR_COUNT)
        for timeframe in Timeframe
    }
    if check_reading(reading, bars_by_timeframe) not in (Agreement.MATCHED, Agreement.PLAUSIBLE):
        has_bars = any(map(len, bars_by_timeframe.values()))
        raise ReportRefusedError(ReportFailure.UNRECOGNIZED_CHART, [asset] if has_bars else [])
    return asset
