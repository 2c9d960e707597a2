"""Reads a screenshot or photo of a price chart."""

import re
from collections.abc import Sequence

import cv2
import numpy as np

from app.engines.chart_image.axis import find_price_axes
from app.engines.chart_image.decoding import decode_image
from app.engines.chart_image.pixels import resize_image
from app.engines.chart_image.plot import Plot, find_plot, is_reliable
from app.engines.chart_image.straightening import straighten_photo
from app.engines.chart_image.symbols import find_symbol
from app.engines.chart_image.text import Label, group_lines, read_labels
from app.engines.chart_image.timeframes import find_timeframe
from app.engines.chart_image.types import ChartReading, ChartTrend, ColorImage, PriceTrace
from app.engines.market.types import Asset, FloatArray

# The worker runs one job per process, so threads would only compete with other jobs.
cv2.setNumThreads(1)

_MAX_WORKING_PIXEL_COUNT = 2_400_000
_MIN_SIDE_LENGTH = 100
_TRIED_AXIS_COUNT = 3
# The net move, as a share of the visible range, from which a window counts as trending.
_TREND_THRESHOLD = 0.27
_PRICE_SIGNIFICANT_DIGITS = 6
_ACCOUNT_CURVE_PATTERN = re.compile(r"\b(equity|drawdown|balance|portfolio|cumulative)\b", re.IGNORECASE)


def read_chart(content: bytes, assets: Sequence[Asset]) -> ChartReading:
    """Read the image file `content`. Only `assets` can be recognised. Raises `ImageError`."""
    image = _prepare_image(decode_image(content))
    if min(image.shape[:2]) < _MIN_SIDE_LENGTH:
        return ChartReading(is_chart=False)
    labels = read_labels(image)
    axes = find_price_axes(image, labels)[:_TRIED_AXIS_COUNT]
    plot = next(filter(None, (find_plot(image, labels, axis) for axis in [*axes, None])), None)
    if plot is None:
        return ChartReading(is_chart=False)

    lines = group_lines(labels)
    title = find_symbol(lines, assets, image.shape[0])
    timeframe = find_timeframe(lines, title.line if title else None)
    if title is None and timeframe is None and _is_account_curve(labels):
        return ChartReading(is_chart=False)
    trace = _convert_trace(plot)
    return ChartReading(
        is_chart=True,
        symbol=title.symbol if title else None,
        timeframe=timeframe,
        price_min=_round_price(trace.low.min()) if plot.axis else None,
        price_max=_round_price(trace.high.max()) if plot.axis else None,
        trend=_classify_trend(trace),
        is_confident=is_reliable(plot, labels),
        trace=trace,
    )


def _prepare_image(image: ColorImage) -> ColorImage:
    scale = (_MAX_WORKING_PIXEL_COUNT / (image.shape[0] * image.shape[1])) ** 0.5
    if scale < 1:
        image = resize_image(image, scale)
    elif scale >= 2:
        # Enlarging separates the touching glyphs of very small type.
        image = resize_image(image, 2)
    straightened = straighten_photo(image)
    return image if straightened is None else straightened


def _is_account_curve(labels: list[Label]) -> bool:
    return any(_ACCOUNT_CURVE_PATTERN.search(label.text) for label in labels)


def _convert_trace(plot: Plot) -> PriceTrace:
    """Convert pixel rows to prices, and fill the slices between candles."""
    trace = plot.trace
    indexes = trace.slice_indexes[0] + np.arange(trace.slice_span)

    def convert_rows(rows: FloatArray) -> FloatArray:
        filled = np.interp(indexes, trace.slice_indexes, rows)
        if plot.axis is None:
            return np.asarray((trace.bottom.max() - filled) / trace.height)
        return plot.axis.convert_rows(filled + plot.box.top)

    return PriceTrace(convert_rows(trace.top), convert_rows(trace.bottom))


def _classify_trend(trace: PriceTrace) -> ChartTrend:
    """Average the regression line's rise and the move from the window's start to its end."""
    middle = trace.middle
    edge_length = max(1, len(middle) // 20)
    net_move = middle[-edge_length:].mean() - middle[:edge_length].mean()
    rise = np.polyfit(np.linspace(0, 1, len(middle)), middle, 1)[0]
    share = (net_move + rise) / 2 / (trace.high.max() - trace.low.min())
    if abs(share) < _TREND_THRESHOLD:
        return ChartTrend.SIDEWAYS
    return ChartTrend.UP if share > 0 else ChartTrend.DOWN


def _round_price(price: float) -> float:
    return float(f"{price:.{_PRICE_SIGNIFICANT_DIGITS}g}")
