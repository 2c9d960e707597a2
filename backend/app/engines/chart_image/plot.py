"""Locates the plot that belongs to an axis, traces it, and judges the trace."""

from dataclasses import dataclass

import numpy as np

from app.engines.chart_image.axis import PriceAxis
from app.engines.chart_image.color_layers import split_color_layers
from app.engines.chart_image.pixels import estimate_background
from app.engines.chart_image.text import Label
from app.engines.chart_image.tracing import PixelTrace, trace_series
from app.engines.chart_image.types import Box, ColorImage, Mask
from app.engines.market.types import FloatArray

_MIN_PLOT_SIDE_LENGTH = 60
_MIN_TEXT_CONFIDENCE = 60


@dataclass(frozen=True, slots=True)
class Plot:
    box: Box
    axis: PriceAxis | None
    trace: PixelTrace


def find_plot(image: ColorImage, labels: list[Label], axis: PriceAxis | None) -> Plot | None:
    """Return the price series beside `axis`, or anywhere in `image` when `axis` is None."""
    height, width = image.shape[:2]
    box = _locate_plot(axis, width, height) if axis else Box(0, 0, width, height)
    if min(box.width, box.height) < _MIN_PLOT_SIDE_LENGTH:
        return None
    pixels = np.ascontiguousarray(image[box.slices])
    background = estimate_background(pixels, max(box.width, box.height) / 4)
    layers = split_color_layers(pixels, background, _build_text_mask(labels, width, height)[box.slices])
    trace = trace_series(layers, _build_row_weights(box, axis))
    if trace is None:
        return None
    plot = Plot(box, axis, trace)
    return plot if _is_price_series(plot) else None


def is_reliable(plot: Plot) -> bool:
    """Return whether the axis and the trace are both clean enough to trust the high and the low."""
    axis, trace = plot.axis, plot.trace
    if axis is None:
        return False
    reach_above = axis.box.top - (plot.box.top + trace.top.min())
    reach_below = plot.box.top + trace.bottom.max() - axis.box.bottom
    return bool(
        axis.inlier_share >= (0.6 if axis.tick_count >= 4 else 1)
        and max(reach_above, reach_below) < 1.2 * axis.tick_spacing
        and trace.top.min() > 1
        and trace.bottom.max() < plot.box.height - 2
        and trace.height > 0.5 * axis.box.height
        and trace.slice_span * trace.slice_width > 0.55 * plot.box.width
        and trace.explained_share > 0.85
        and trace.overhang < 0.03 * trace.height
        and _measure_jumps(trace).max() < 0.15 * trace.height
    )


def _locate_plot(axis: PriceAxis, width: int, height: int) -> Box:
    # A price tag can hide the first or last label, so the plot may reach two ticks beyond those read.
    reach = int(min(2 * axis.tick_spacing, max(0.35 * axis.box.height, axis.tick_spacing)))
    top, bottom = max(0, axis.box.top - reach), min(height, axis.box.bottom + reach)
    if axis.box.left > width - axis.box.right:
        return Box(0, top, axis.box.right, bottom)
    return Box(axis.box.left, top, width, bottom)


def _build_row_weights(box: Box, axis: PriceAxis | None) -> FloatArray:
    """Favor the labelled rows over the toolbars and indicator panes beyond them."""
    if axis is None:
        return np.ones(box.height)
    rows = np.arange(box.top, box.bottom)
    distance = np.maximum(axis.box.top - rows, rows - axis.box.bottom) / axis.tick_spacing
    return np.asarray(np.interp(distance, [0, 1], [1, 0.25]))


def _build_text_mask(labels: list[Label], width: int, height: int) -> Mask:
    mask = np.zeros((height, width), np.bool_)
    for label in labels:
        # A few candles are often read as "Ili" or "+t".
        distinctive_count = sum(char.isalnum() and char not in "IiltTLJjf1" for char in label.text)
        if label.confidence >= _MIN_TEXT_CONFIDENCE and distinctive_count >= 2:
            box = label.box
            mask[max(0, box.top - 2) : box.bottom + 2, max(0, box.left - 2) : box.right + 2] = True
    return mask


def _measure_jumps(trace: PixelTrace) -> FloatArray:
    """Return the vertical gap between each pair of consecutive slices."""
    gaps = np.maximum(trace.top[1:] - trace.bottom[:-1], trace.top[:-1] - trace.bottom[1:])
    return np.asarray(np.maximum(gaps, 0))


def _count_reversals(trace: PixelTrace) -> int:
    """Count the changes of direction that retrace a visible share of the range."""
    threshold = max(2.0, 0.015 * trace.height)
    middle = ((trace.top + trace.bottom) / 2).tolist()
    extreme, direction, reversal_count = middle[0], 1, 0
    for row in middle:
        if (row - extreme) * direction > 0:
            extreme = row
        elif abs(row - extreme) > threshold:
            extreme, direction, reversal_count = row, -direction, reversal_count + 1
    return reversal_count


def _is_price_series(plot: Plot) -> bool:
    """Return whether the trace is wide, continuous and irregular. Without an axis the bar is higher."""
    trace = plot.trace
    has_axis = plot.axis is not None
    thickness = float(np.median(trace.bottom - trace.top)) + 1
    return bool(
        trace.slice_span * trace.slice_width > (0.25 if has_axis else 0.35) * plot.box.width
        and len(trace.slice_indexes) > (0.3 if has_axis else 0.55) * trace.slice_span
        and trace.height > max(0.08 * plot.box.height, (2.5 if has_axis else 4) * thickness)
        and trace.explained_share > (0.3 if has_axis else 0.7)
        and _measure_jumps(trace).sum() < (3 if has_axis else 0.8) * trace.height
        and _count_reversals(trace) >= (8 if has_axis else 12)
    )
