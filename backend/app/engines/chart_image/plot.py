"""Locates the plot that belongs to an axis, traces it, and judges the trace."""

from dataclasses import dataclass

import numpy as np

from app.engines.chart_image.axis import PriceAxis
from app.engines.chart_image.color_layers import split_color_layers
from app.engines.chart_image.pixels import estimate_background, find_vertical_runs, measure_contrast
from app.engines.chart_image.text import Label
from app.engines.chart_image.tracing import PixelTrace, trace_series
from app.engines.chart_image.types import Box, ColorImage, Mask
from app.engines.market.types import FloatArray

_MIN_PLOT_SIDE_LENGTH = 60
_MAX_PANEL_CONTRAST = 60
_MAX_GRAY_CHROMA = 40
# How many ticks the plot reaches beyond the labels that were read. A price tag can hide the outermost one.
_TICK_REACH = 2
_EXTENDED_TICK_REACH = 5


@dataclass(frozen=True, slots=True)
class Plot:
    box: Box
    axis: PriceAxis | None
    trace: PixelTrace


def find_plot(image: ColorImage, labels: list[Label], axis: PriceAxis | None) -> Plot | None:
    """Return the price series beside `axis`, or anywhere in `image` when `axis` is None."""
    height, width = image.shape[:2]
    if axis is None:
        plot = _trace_plot(image, labels, None, Box(0, 0, width, height))
    else:
        plot = _trace_plot(image, labels, axis, _locate_plot(axis, _TICK_REACH, width, height))
        if plot and _is_clipped(plot):
            plot = _trace_plot(image, labels, axis, _locate_plot(axis, _EXTENDED_TICK_REACH, width, height))
    return plot if plot and _is_price_series(plot) else None


def _trace_plot(image: ColorImage, labels: list[Label], axis: PriceAxis | None, region: Box) -> Plot | None:
    box = _trim_to_panel(image, region)
    if min(box.width, box.height) < _MIN_PLOT_SIDE_LENGTH:
        return None
    pixels = np.ascontiguousarray(image[box.slices])
    background = estimate_background(pixels, max(box.width, box.height) / 4, ignores_colored_areas=True)
    is_text = _build_text_mask(image, labels)[box.slices]
    if axis:
        is_text |= _find_price_tags(image, axis)[box.slices]
    layers = split_color_layers(pixels, background, is_text)
    trace = trace_series(layers, _build_row_weights(box, axis))
    if trace is None:
        return None
    if axis and axis.convert_rows(box.top + trace.bottom).min() <= 0:
        return None
    return Plot(box, axis, trace)


def _is_clipped(plot: Plot) -> bool:
    return bool(plot.trace.top.min() <= 1 or plot.trace.bottom.max() >= plot.box.height - 2)


def is_reliable(plot: Plot, labels: list[Label]) -> bool:
    """Return whether the axis and the trace are both clean enough to trust the high and the low."""
    axis, trace = plot.axis, plot.trace
    if axis is None:
        return False
    jumps = _measure_jumps(trace)
    end_length = len(jumps) // 10 + 1
    reach_above = axis.box.top - (plot.box.top + trace.top.min())
    reach_below = plot.box.top + trace.bottom.max() - axis.box.bottom
    return bool(
        axis.inlier_share >= (0.55 if axis.tick_count >= 5 else 0.75)
        and axis.tick_count >= 3
        and not axis.has_pane_above
        and max(reach_above, reach_below) < 1.2 * axis.tick_spacing
        and not _is_clipped(plot)
        and not _is_high_under_legend(plot, labels)
        and trace.height > 0.4 * axis.box.height
        and trace.slice_span * trace.slice_width > 0.55 * plot.box.width
        and trace.explained_share > 0.8
        and trace.overhang < 0.03 * trace.height
        # A jump near an end is more often a stray icon than a price gap.
        and max(jumps[:end_length].max(), jumps[-end_length:].max()) < 0.12 * trace.height
        and jumps.max() < 0.45 * trace.height
    )


def _is_high_under_legend(plot: Plot, labels: list[Label]) -> bool:
    """Return whether the series reaches into a line of words, whose symbols can pass for a candle."""
    trace = plot.trace
    x = plot.box.left + trace.slice_indexes[trace.top.argmin()] * trace.slice_width
    y = plot.box.top + trace.top.min()
    return any(
        label.box.left - 2 * label.box.height < x < label.box.right + 2 * label.box.height
        and label.box.top - label.box.height < y < label.box.bottom
        for label in labels
        if label.confidence >= 60 and sum(map(str.isalpha, label.text)) >= 5
    )


def _locate_plot(axis: PriceAxis, tick_reach: int, width: int, height: int) -> Box:
    reach = int(tick_reach * axis.tick_spacing)
    top, bottom = max(0, axis.box.top - reach), min(height, axis.box.bottom + reach)
    if axis.box.left > width - axis.box.right:
        return Box(0, top, axis.box.right, bottom)
    return Box(axis.box.left, top, width, bottom)


def _trim_to_panel(image: ColorImage, box: Box) -> Box:
    """Shrink `box` to the background at its center, which leaves out a window frame, a bezel or a desk."""
    step = 6
    samples = image[box.slices][::step, ::step].astype(np.int16)
    row_count, column_count = samples.shape[:2]
    center = samples[
        row_count // 4 : row_count - row_count // 4, column_count // 4 : column_count - column_count // 4
    ]
    is_panel = np.abs(samples - np.median(center, axis=(0, 1))).max(axis=2) < _MAX_PANEL_CONTRAST
    left, right = _find_longest_span(is_panel.mean(axis=0) > 0.25)
    top, bottom = _find_longest_span(is_panel[:, left:right].mean(axis=1) > 0.12)
    return Box(
        box.left + left * step,
        box.top + top * step,
        box.left + (right - 1) * step,
        box.top + (bottom - 1) * step,
    )


def _find_longest_span(is_set: Mask) -> tuple[int, int]:
    """Return the start and exclusive end of the longest run of True. One False, a thin line, is bridged."""
    bridged = is_set.copy()
    bridged[1:-1] |= is_set[:-2] & is_set[2:]
    _, starts, ends = find_vertical_runs(bridged[:, None])
    spans = zip(starts.tolist(), ends.tolist(), strict=True)
    return max(spans, key=lambda span: span[1] - span[0], default=(0, 1))


def _build_row_weights(box: Box, axis: PriceAxis | None) -> FloatArray:
    """Favor the labelled rows over the toolbars and indicator panes beyond them."""
    if axis is None:
        return np.ones(box.height)
    rows = np.arange(box.top, box.bottom)
    distance = np.maximum(axis.box.top - rows, rows - axis.box.bottom) / axis.tick_spacing
    return np.asarray(np.interp(distance, [0, 1], [1, 0.45]))


def _build_text_mask(image: ColorImage, labels: list[Label]) -> Mask:
    mask = np.zeros(image.shape[:2], np.bool_)
    for label in labels:
        if not _is_surely_text(label, max(image.shape)):
            continue
        box = label.box
        region = slice(max(0, box.top - 2), box.bottom + 2), slice(max(0, box.left - 2), box.right + 2)
        is_gray_label = max(np.ptp(label.text_color), np.ptp(label.background_color)) < _MAX_GRAY_CHROMA
        # Colored candles show through a gray label.
        mask[region] |= np.ptp(image[region], axis=2) < 2 * _MAX_GRAY_CHROMA if is_gray_label else True
    return mask


def _is_surely_text(label: Label, image_side_length: int) -> bool:
    """Tell text from a cluster of candles or volume bars, which OCR reads as a tall word such as "Ili"."""
    distinctive_count = sum(char.isalnum() and char not in "IiltTLJjf1" for char in label.text)
    if label.box.height > 0.025 * image_side_length:
        return distinctive_count >= 3 and label.confidence >= 60
    return distinctive_count >= 2 and label.confidence >= (35 if distinctive_count >= 5 else 55)


def _find_price_tags(image: ColorImage, axis: PriceAxis) -> Mask:
    """Return the filled price tags on the axis, which often have a candle's color."""
    strip = image[:, axis.box.left : axis.box.right]
    background = np.full_like(strip, np.median(image[axis.box.slices], axis=(0, 1)))
    is_filled = (measure_contrast(np.ascontiguousarray(strip), background) > 40).mean(axis=1) > 0.88
    window = np.ones(int(1.4 * axis.text_height) | 1)
    is_tag_row = np.convolve(is_filled, window, "same") > 0.2 * axis.text_height
    margin = int(0.8 * axis.text_height)
    tags = np.zeros(image.shape[:2], np.bool_)
    tags[is_tag_row, max(0, axis.box.left - margin) : axis.box.right + margin] = True
    return tags


def _measure_jumps(trace: PixelTrace) -> FloatArray:
    """Return the vertical gap between each pair of consecutive slices."""
    gaps = np.maximum(trace.top[1:] - trace.bottom[:-1], trace.top[:-1] - trace.bottom[1:])
    return np.asarray(np.maximum(gaps, 0))


def _count_reversals(trace: PixelTrace) -> int:
    """Count the changes of direction around the regression line that are a visible share of the range."""
    threshold = max(2.0, 0.015 * trace.height)
    middle = (trace.top + trace.bottom) / 2
    residuals = (middle - np.polyfit(trace.slice_indexes, middle, 1)[0] * trace.slice_indexes).tolist()
    extreme, direction, reversal_count = residuals[0], 1, 0
    for row in residuals:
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
    is_candle_series = trace.has_two_colors and trace.height < 45 * thickness
    return bool(
        trace.slice_span * trace.slice_width > (0.25 if has_axis else 0.35) * plot.box.width
        and len(trace.slice_indexes) > (0.3 if has_axis else 0.55) * trace.slice_span
        and trace.height > max(0.08 * plot.box.height, (2.5 if has_axis else 4) * thickness)
        and trace.explained_share > (0.3 if has_axis else 0.7)
        and _measure_jumps(trace).sum() < (3 if has_axis else 0.8) * trace.height
        and _count_reversals(trace) >= (8 if has_axis else 12) / (2 if is_candle_series else 1)
    )
