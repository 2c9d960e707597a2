"""Fits the mapping from pixel rows to prices to a column of numeric labels."""

import re
from dataclasses import dataclass, replace
from itertools import combinations

import numpy as np

from app.engines.chart_image.text import Label
from app.engines.chart_image.types import Box, ColorImage
from app.engines.market.types import FloatArray

_PRICE_PATTERN = re.compile(r"[-–—_~=+|$€£¥ ]*(\d[\d.,]*\d|\d) ?([kK]?)[-–—_~=|., ]*")
_DIGIT_CONFUSIONS = str.maketrans("OoQlI", "00011", "'’‘")
_MIN_TICK_COUNT = 2
_MAX_TICK_COUNT = 40


@dataclass(frozen=True, slots=True)
class PriceAxis:
    # The price, or its logarithm, is slope * row + intercept.
    slope: float
    intercept: float
    is_logarithmic: bool
    # Encloses the labels that agree with the fit.
    box: Box
    tick_count: int
    text_height: float
    # The distance between ticks in pixels. On a logarithmic axis it is the lowest and widest one.
    tick_spacing: float
    # The share of the column's numbers within `box` that agree with the fit.
    inlier_share: float
    # Whether other ticks lie above in the same column, so that this may be an indicator's scale.
    has_pane_above: bool = False

    def convert_rows(self, rows: FloatArray) -> FloatArray:
        values = self.slope * rows + self.intercept
        return np.exp(values) if self.is_logarithmic else values


def parse_price(text: str, has_comma: bool) -> float | None:
    """Parse "1,234.50", "1.234,50", "$98" or "67.5K". `has_comma` decides "120,875" against "120.875"."""
    compact = re.sub(r"(?<=[\d.,]) (?=[\d.,])", "", text.translate(_DIGIT_CONFUSIONS))
    # A colon after three digits is a misread decimal point, not a time of day.
    match = _PRICE_PATTERN.fullmatch(re.sub(r"(?<=\d{3}):", ".", compact))
    if match is None:
        return None
    *leading, last = re.split(r"[.,]+", match[1])
    is_thousands_group = len(last) == 3 and bool(leading) and len(leading[0]) <= 3 and leading[0] != "0"
    is_integer = not leading or (is_thousands_group and (has_comma or len(leading) > 1))
    value = float("".join(leading) + ("" if is_integer else ".") + last)
    return value * 1000 if match[2] else value


def find_price_axes(image: ColorImage, labels: list[Label]) -> list[PriceAxis]:
    """Return the axes that the numeric `labels` support, the likeliest price axis first."""
    grid_rows = _find_grid_rows(image)
    numbers = [label for label in labels if parse_price(label.text, has_comma=False) is not None]
    columns = [panes for column in _group_columns(numbers) if (panes := _fit_panes(column, grid_rows))]
    columns.sort(
        key=lambda panes: (
            -max(axis.box.height * (axis.tick_count - 1.8) * axis.inlier_share**2 for axis in panes)
        )
    )
    return [axis for panes in columns for axis in panes]


def _fit_panes(column: list[Label], grid_rows: FloatArray) -> list[PriceAxis]:
    """Return the scales of the panes that share `column`. The top pane, which holds the prices, is first."""
    axes: list[PriceAxis] = []
    while axis := _fit_column(column, grid_rows):
        if not any(axis.box.measure_overlap(other.box) for other in axes):
            axes.append(axis)
        column = [label for label in column if not axis.box.top <= label.box.center_y <= axis.box.bottom]
    # A header's stacked figures, such as the day's high and low, can pass for a short scale.
    panes = axes[:1] + [
        axis for axis in axes[1:] if axis.tick_count >= 3 and axis.box.height > 0.3 * axes[0].box.height
    ]
    panes.sort(key=lambda axis: axis.box.top)
    return [replace(axis, has_pane_above=index > 0) for index, axis in enumerate(panes)]


def _group_columns(labels: list[Label]) -> list[list[Label]]:
    """Partition `labels` into columns that share a left or a right edge."""
    columns = []
    while labels:
        column = max(([other for other in labels if _is_aligned(label, other)] for label in labels), key=len)
        columns.append(sorted(column, key=lambda label: label.box.top)[:_MAX_TICK_COUNT])
        boxes = {label.box for label in column}
        labels = [label for label in labels if label.box not in boxes]
    return columns


def _is_aligned(first: Label, second: Label) -> bool:
    distance = min(abs(first.box.left - second.box.left), abs(first.box.right - second.box.right))
    return distance <= first.box.height and 0.65 < first.box.height / second.box.height < 1.5


def _find_grid_rows(image: ColorImage) -> FloatArray:
    """Return the rows of thin horizontal lines that cross most of the image's middle."""
    width = image.shape[1]
    gray = image[:, width // 5 : width - width // 5 : 3].sum(axis=2, dtype=np.int16)
    above, below = gray[3:-3] - gray[:-6], gray[3:-3] - gray[6:]
    is_ridge = (np.minimum(above, below) >= 9) | (np.maximum(above, below) <= -9)
    rows = np.flatnonzero(is_ridge.mean(axis=1) > 0.55) + 3
    lines = np.split(rows, np.flatnonzero(np.diff(rows) > 1) + 1)
    return np.array([line.mean() for line in lines if len(line)])


def _fit_column(column: list[Label], grid_rows: FloatArray) -> PriceAxis | None:
    if len(column) < _MIN_TICK_COUNT:
        return None
    has_comma = sum(label.has_comma for label in column) > len(column) / 3
    prices = np.array([parse_price(label.text, has_comma) for label in column], np.float64)
    centers = np.array([label.box.center_y for label in column])
    text_height = float(np.median([label.box.height for label in column]))
    tolerance = max(2.0, 0.2 * text_height)

    # Some apps print each label above or below its grid line. Earlier candidates win ties.
    candidates = [
        (rows, values, is_logarithmic, _find_inliers(rows, values, tolerance))
        for values, is_logarithmic in ((prices, False), (np.log(np.maximum(prices, 1e-12)), True))
        for rows in (_snap_to_grid(centers, grid_rows, 1.4 * text_height), centers)
    ]
    rows, values, is_logarithmic, inliers = max(candidates, key=lambda candidate: len(candidate[3]))
    if len(inliers) <= 2:
        pairs = ([index, index + 1] for index in range(len(column) - 1))
        inliers = next(
            (pair for pair in pairs if _is_tick_pair([column[index] for index in pair], prices[pair])), []
        )
    if not inliers:
        return None
    slope, intercept = np.polyfit(rows[inliers], values[inliers], 1)
    spacings = np.diff(rows[inliers])
    boxes = [column[index].box for index in inliers]
    return PriceAxis(
        float(slope),
        float(intercept),
        is_logarithmic,
        Box(min(box.left for box in boxes), boxes[0].top, max(box.right for box in boxes), boxes[-1].bottom),
        tick_count=len(inliers),
        text_height=text_height,
        tick_spacing=float(spacings[-1] if is_logarithmic else np.median(spacings)),
        inlier_share=len(inliers) / (inliers[-1] - inliers[0] + 1),
    )


def _is_tick_pair(labels: list[Label], prices: FloatArray) -> bool:
    """Any two numbers fit a line, so they count only when they are clear, alike and well apart."""
    upper, lower = labels
    return bool(
        min(upper.confidence, lower.confidence) >= 85
        and len(upper.text) == len(lower.text) >= 4
        and lower.box.top - upper.box.bottom > 1.5 * upper.box.height
        and prices[1] < prices[0] < 1.5 * prices[1]
    )


def _snap_to_grid(rows: FloatArray, grid_rows: FloatArray, max_distance: float) -> FloatArray:
    """Move each of `rows` to the nearest grid line, provided that most of them have one."""
    if len(grid_rows) == 0:
        return rows
    nearest = grid_rows[np.abs(rows[:, None] - grid_rows).argmin(axis=1)]
    is_near = np.abs(nearest - rows) <= max_distance
    return np.where(is_near, nearest, rows) if is_near.mean() >= 0.5 else rows


def _find_inliers(rows: FloatArray, values: FloatArray, tolerance: float) -> list[int]:
    """Return the indexes of the most ticks that lie within `tolerance` pixels of one descending line."""
    best: list[int] = []
    for first, second in combinations(range(len(rows)), 2):
        if values[first] <= values[second] or rows[second] - rows[first] < 4 * tolerance:
            continue
        pixels_per_unit = (rows[second] - rows[first]) / (values[second] - values[first])
        errors = rows[first] + (values - values[first]) * pixels_per_unit - rows
        inliers = np.flatnonzero(np.abs(errors) <= tolerance).tolist()
        if len(inliers) > len(best):
            best = inliers
    return best
