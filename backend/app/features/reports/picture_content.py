"""Builds an approximate report from a chart image alone."""

import math

import numpy as np

from app.engines.chart_image.types import ChartReading, PriceTrace
from app.engines.levels import find_levels
from app.engines.market.types import BarSeries
from app.engines.questions.answers import NO_ADVICE_NOTICE
from app.engines.questions.intents import Topic, parse_intent
from app.engines.trend import TrendDirection
from app.engines.wording.figures import format_price
from app.features.reports.content import PictureSummary, ReportContent
from app.features.reports.market_content import Draft

# Prices are rounded to about this share of the pictured range, which is as well as pixels resolve them.
_PRICE_RESOLUTION = 0.01
_TREND_SENTENCES = {
    TrendDirection.UP: "The picture shows a rising price.",
    TrendDirection.DOWN: "The picture shows a falling price.",
    TrendDirection.SIDEWAYS: "The picture shows a price moving sideways.",
    None: "The picture shows no clear trend.",
}


def draft_picture_report(reading: ChartReading, trace: PriceTrace, question: str) -> Draft:
    direction = TrendDirection(reading.trend.value) if reading.trend else None
    picture = PictureSummary(
        timeframe=reading.timeframe,
        dir=direction,
        low=None,
        high=None,
        last=None,
        levels=[],
        price_precision=0,
    )
    if reading.is_confident and reading.price_min is not None and reading.price_max is not None:
        precision = max(
            0, -math.floor(math.log10((reading.price_max - reading.price_min) * _PRICE_RESOLUTION))
        )
        prices = [
            round(float(price), precision)
            for price in (reading.price_min, reading.price_max, trace.middle[-1])
        ]
        picture.low, picture.high, picture.last = prices
        picture.levels = [round(level.price, precision) for level in find_levels(_convert_to_bars(trace))]
        picture.price_precision = precision
        low, high, last = (format_price(price, precision) for price in prices)
        range_sentence = f"It runs between about {low} and {high}, and ends near {last}."
    else:
        range_sentence = "Its price axis could not be read, so there are no figures."
    return Draft(
        content=ReportContent(picture=picture, sparkline=trace.middle.tolist()),
        facts_only_answer=f"{_TREND_SENTENCES[direction]} {range_sentence}",
        facts=[],
        notices=[NO_ADVICE_NOTICE] if Topic.ADVICE in parse_intent(question).topics else [],
        is_free=True,
    )


def _convert_to_bars(trace: PriceTrace) -> BarSeries:
    indexes = np.arange(len(trace.high))
    return BarSeries(indexes, trace.middle, trace.high, trace.low, trace.middle, np.zeros(len(indexes)))
