"""Splits the plot into one mask per ink color, without lines, volume bars and panels."""

from dataclasses import dataclass

import cv2
import numpy as np

from app.engines.chart_image.pixels import (
    find_local_maximum,
    find_vertical_runs,
    label_components,
    measure_contrast,
    open_mask,
)
from app.engines.chart_image.types import ColorImage, GrayImage, Mask

_MIN_CONTRAST = 40
# OpenCV's 8-bit hue runs from 0 to 179.
_HUE_COUNT = 180
_HUE_RADIUS = 10
_MAX_HUE_LAYER_COUNT = 5
_MIN_LAYER_PIXEL_COUNT = 80


@dataclass(frozen=True, slots=True)
class ColorLayers:
    masks: list[Mask]
    # Thin vertical strokes of any color. Wicks are often fainter than their bodies, or gray.
    wicks: Mask


def split_color_layers(plot: ColorImage, background: ColorImage, is_text: Mask) -> ColorLayers:
    contrast = measure_contrast(plot, background)
    contrast[is_text] = 0
    # The hue of the difference from the background does not change with antialiasing or opacity.
    difference = cv2.addWeighted(plot, 0.5, background, -0.5, 128)
    hue = cv2.cvtColor(difference, cv2.COLOR_RGB2HSV)[:, :, 0]
    red, green, blue = cv2.split(difference)
    half_chroma = cv2.max(cv2.max(red, green), blue) - cv2.min(cv2.min(red, green), blue)
    is_ink = contrast >= _MIN_CONTRAST
    is_colored = is_ink & (half_chroma > np.maximum(contrast // 7, 9))

    masks = [is_ink & ~is_colored]
    for peak in _find_hue_peaks(np.bincount(hue[is_colored], half_chroma[is_colored], _HUE_COUNT).tolist()):
        is_near_peak = (np.arange(_HUE_COUNT) - peak + _HUE_RADIUS) % _HUE_COUNT <= 2 * _HUE_RADIUS
        masks.append(is_colored & is_near_peak[hue])
    is_stroke_core = contrast > find_local_maximum(contrast, 3) // 2
    return ColorLayers(
        [
            _clean_layer(mask & is_stroke_core, contrast)
            for mask in masks
            if np.count_nonzero(mask) >= _MIN_LAYER_PIXEL_COUNT
        ],
        _find_wicks(contrast),
    )


def _find_hue_peaks(weights: list[float]) -> list[int]:
    remaining = np.array(weights, np.float64)
    peaks: list[int] = []
    while len(peaks) < _MAX_HUE_LAYER_COUNT and remaining.sum() > 0.01 * sum(weights):
        peak = int(np.sum([np.roll(remaining, shift) for shift in range(-3, 4)], axis=0).argmax())
        peaks.append(peak)
        remaining[np.arange(peak - _HUE_RADIUS - 2, peak + _HUE_RADIUS + 3) % _HUE_COUNT] = 0
    return peaks


def _clean_layer(mask: Mask, contrast: GrayImage) -> Mask:
    height, width = mask.shape
    if not mask.any():
        return mask
    # Translucent fills share the hue of the solid stroke that they belong to.
    mask = mask & (contrast > 0.45 * np.percentile(contrast[mask], 98))
    is_thin = mask & ~open_mask(mask, 1, max(5, height / 130))
    is_line_row = np.count_nonzero(is_thin, axis=1) > 0.22 * width
    mask &= ~(is_thin & is_line_row[:, None])
    mask = _remove_volume(mask, contrast)
    mask &= ~open_mask(mask, 0.2 * width, 1) & ~_find_vertical_lines(mask)
    return _fill_hollow_bodies(mask)


def _find_vertical_lines(mask: Mask) -> Mask:
    """Return the columns of `mask` that are solid or dashed lines over most of its height."""
    height = mask.shape[0]
    stroke_counts = np.count_nonzero(mask[1:] & ~mask[:-1], axis=0)
    pixel_counts = np.count_nonzero(mask, axis=0)
    is_line = (pixel_counts > 0.62 * height) | ((stroke_counts > 15) & (pixel_counts > 0.2 * height))
    return np.asarray(mask & is_line)


def _remove_volume(mask: Mask, contrast: GrayImage) -> Mask:
    """Remove bars and fills that stand on a common baseline, but keep brighter ink drawn over them."""
    height, width = mask.shape
    columns, tops, bottoms = find_vertical_runs(mask)
    if len(columns) == 0:
        return mask
    baseline = np.convolve(np.bincount(bottoms, minlength=height + 5), np.ones(5), "same").argmax()
    is_bar = np.abs(bottoms - baseline) <= 3
    is_widespread = np.ptp(columns[is_bar]) > 0.4 * np.ptp(columns)
    if not is_widespread or is_bar.sum() < max(0.06 * width, 0.35 * len(np.unique(columns))):
        return mask
    result = mask.copy()
    for column, top, bottom in zip(columns[is_bar], tops[is_bar], bottoms[is_bar], strict=True):
        run = contrast[top:bottom, column]
        result[top:bottom, column] = run > 1.4 * run[-6:].max()
    return result


def _fill_hollow_bodies(mask: Mask) -> Mask:
    labels, stats = label_components(~mask, connectivity=4)
    _, _, width, height, area = stats.T
    is_body = (width < 0.05 * mask.shape[1]) & (area > 0.7 * width * height)
    return np.asarray(mask | is_body[labels])


def _find_wicks(contrast: GrayImage) -> Mask:
    stroke_limit = np.ones((1, max(5, contrast.shape[1] // 130) | 1), np.uint8)
    is_narrow = cv2.morphologyEx(contrast, cv2.MORPH_TOPHAT, stroke_limit) >= 0.75 * _MIN_CONTRAST
    return open_mask(is_narrow & ~_find_vertical_lines(is_narrow), 1, 3)
