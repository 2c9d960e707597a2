"""Follows the price series through the plot, in the color or pair of colors that explains it best."""

from dataclasses import dataclass
from itertools import combinations

import numpy as np
from numpy.typing import NDArray

from app.engines.chart_image.color_layers import ColorLayers
from app.engines.chart_image.pixels import find_vertical_runs, label_components
from app.engines.chart_image.types import Mask
from app.engines.market.types import FloatArray

_SLICE_COUNT = 260
# A run of this share of the plot's height earns the full reward of 1.
_UNIT_HEIGHT_SHARE = 0.045
# Per unit height.
_JUMP_COST = 0.7
_SKIPPED_SLICE_COST = 0.02
# A second color must raise the score by this factor. Otherwise it is an overlay on a one-color series.
_PAIR_GAIN = 1.2
_PAIRED_LAYER_COUNT = 4
# Bounds the time on textured photos.
_MAX_RUN_COUNT = 25 * _SLICE_COUNT
_MIN_SLICE_COUNT = 12


@dataclass(frozen=True, slots=True)
class PixelTrace:
    """The series in plot pixels. Slices between candles are absent."""

    slice_indexes: NDArray[np.intp]
    slice_width: int
    has_two_colors: bool
    top: FloatArray
    bottom: FloatArray
    # The share of the chosen colors' ink, within the trace's bounds, that is part of the trace.
    explained_share: float
    # How far the ink and labels that touch the trace reach beyond its high or low, in pixels.
    overhang: float

    @property
    def slice_span(self) -> int:
        return int(np.ptp(self.slice_indexes)) + 1

    @property
    def height(self) -> float:
        return float(self.bottom.max() - self.top.min())


@dataclass(frozen=True, slots=True)
class _Path:
    score: float
    mask: Mask
    # One row per chosen run: slice index, top, exclusive bottom.
    runs: NDArray[np.intp]


def trace_series(layers: ColorLayers, row_weights: FloatArray) -> PixelTrace | None:
    """Return the likeliest series. `row_weights` scales the reward for ink in each row."""
    slice_width = max(1, round(layers.wicks.shape[1] / _SLICE_COUNT))
    singles = [_find_path(_pool_columns(mask, slice_width), row_weights) for mask in layers.masks]
    singles.sort(key=lambda path: -path.score)
    if not singles:
        return None
    pairs = [
        _find_path(first.mask | second.mask, row_weights)
        for first, second in combinations(singles[:_PAIRED_LAYER_COUNT], 2)
    ]
    better_pairs = [pair for pair in pairs if pair.score > _PAIR_GAIN * singles[0].score]
    path = max(better_pairs, key=lambda pair: pair.score, default=singles[0])
    if len(path.runs) < _MIN_SLICE_COUNT:
        return None
    wicks, occluders = _pool_columns(layers.wicks, slice_width), _pool_columns(layers.occluders, slice_width)
    return _build_trace(path, wicks, occluders, slice_width, has_two_colors=bool(better_pairs))


def _pool_columns(mask: Mask, slice_width: int) -> Mask:
    usable_width = mask.shape[1] - mask.shape[1] % slice_width
    return np.asarray(np.any([mask[:, offset:usable_width:slice_width] for offset in range(slice_width)], 0))


def _find_path(mask: Mask, row_weights: FloatArray) -> _Path:
    """Choose at most one vertical run per slice, to maximise the runs' height less the jumps between them."""
    columns, tops, bottoms = find_vertical_runs(mask)
    if not 0 < len(columns) <= _MAX_RUN_COUNT:
        return _Path(0, mask, np.empty((0, 3), np.intp))
    unit = _UNIT_HEIGHT_SHARE * mask.shape[0]
    scores = np.minimum((bottoms - tops) / unit, 1) * row_weights[(tops + bottoms) // 2]
    predecessors = np.full(len(columns), -1)
    starts = np.searchsorted(columns, np.arange(mask.shape[1] + 1))
    max_skip = max(1, mask.shape[1] // 6)
    for column in np.unique(columns):
        current = slice(starts[column], starts[column + 1])
        earlier = slice(starts[max(0, column - max_skip)], starts[column])
        if earlier.start == earlier.stop:
            continue
        jumps = np.maximum(tops[current, None] - bottoms[earlier], tops[earlier] - bottoms[current, None])
        skip_costs = _SKIPPED_SLICE_COST * (column - 1 - columns[earlier])
        totals = scores[earlier] - skip_costs - _JUMP_COST * np.maximum(jumps, 0) / unit
        best_totals = totals.max(axis=1)
        scores[current] += np.maximum(best_totals, 0)
        predecessors[current] = np.where(best_totals > 0, earlier.start + totals.argmax(axis=1), -1)

    chosen = [int(scores.argmax())]
    while predecessors[chosen[-1]] >= 0:
        chosen.append(int(predecessors[chosen[-1]]))
    return _Path(float(scores.max()), mask, np.column_stack([columns, tops, bottoms])[chosen[::-1]])


def _drop_detached_ends(runs: NDArray[np.intp]) -> NDArray[np.intp]:
    """Drop a short piece at either end, such as an icon, that lies beyond an unusually wide gap."""
    steps = np.diff(runs[:, 0])
    usual_step = np.sort(steps)[-max(4, len(steps) // 20)]
    breaks = np.flatnonzero(steps > 2 * usual_step + 2) + 1
    end_length = len(runs) // 8
    start = breaks[breaks <= end_length].max(initial=0)
    return runs[start : breaks[breaks >= len(runs) - end_length].min(initial=len(runs))]


def _build_trace(
    path: _Path, wicks: Mask, occluders: Mask, slice_width: int, has_two_colors: bool
) -> PixelTrace:
    """Extend each run of `path` along its wicks, and measure how much ink the result leaves out."""
    mask, runs = path.mask, _drop_detached_ends(path.runs)
    is_traced = np.zeros_like(mask)
    tops, bottoms = [], []
    is_ink = mask | wicks
    max_gap = max(3, mask.shape[0] // 200)
    for column, top, bottom in runs:
        tops.append(top - _measure_extension(is_ink[:top, column][::-1], max_gap))
        bottoms.append(bottom + _measure_extension(is_ink[bottom:, column], max_gap))
        is_traced[tops[-1] : bottoms[-1], column] = True

    indexes = runs[:, 0]
    bounds = slice(min(tops), max(bottoms)), slice(indexes[0], indexes[-1] + 1)
    labels, stats = label_components(is_ink | occluders)
    touched = stats[np.unique(labels[is_traced & mask])]
    overhang = max(min(tops) - touched[:, 1].min(), (touched[:, 1] + touched[:, 3]).max() - max(bottoms), 0)
    return PixelTrace(
        indexes,
        slice_width,
        has_two_colors,
        top=np.array(tops, np.float64),
        bottom=np.array(bottoms, np.float64) - 1,
        explained_share=float(np.count_nonzero(is_traced & mask) / np.count_nonzero(mask[bounds])),
        overhang=float(overhang),
    )


def _measure_extension(is_ink: Mask, max_gap: int) -> int:
    """Return how far the ink continues from index 0, across gaps of up to `max_gap` pixels."""
    ends = np.concatenate([[0], np.flatnonzero(is_ink) + 1])
    breaks = np.flatnonzero(np.diff(ends) > max_gap + 1)
    return int(ends[breaks[0]] if len(breaks) else ends[-1])
