"""Splits the plot into one mask per ink color, without lines, volume bars and panels."""

from dataclasses import dataclass

import cv2
import numpy as np

from app.engines.chart_image.pixels import (
    bridge_vertical_gaps,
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
    # Labels and tags, which may hide part of the series.
    occluders: Mask


def split_color_layers(plot: ColorImage, background: ColorImage, is_text: Mask) -> ColorLayers:
    contrast = measure_contrast(plot, background)
    contrast[is_text] = 0
    # The hue of the difference from the background does not change with antialiasing or opacity.
    difference = cv2.addWeighted(plot, 0.5, background, -0.5, 128)
    hue = np.asarray(cv2.cvtColor(difference, cv2.COLOR_RGB2HSV)[:, :, 0], np.uint8)
    red, green, blue = cv2.split(difference)
    half_chroma = cv2.max(cv2.max(red, green), blue) - cv2.min(cv2.min(red, green), blue)
    is_ink = contrast >= _MIN_CONTRAST
    is_colored = is_ink & (half_chroma > np.maximum(contrast // 7, 9))

    # Axis borders and crosshairs are gray and taller than a wick.
    is_border = open_mask(is_ink | is_text, 1, 0.45 * plot.shape[0]) & ~is_colored

    masks = [is_ink & ~is_colored & ~is_border]
    for peak in _find_hue_peaks(np.bincount(hue[is_colored], half_chroma[is_colored], _HUE_COUNT).tolist()):
        is_near_peak = (np.arange(_HUE_COUNT) - peak + _HUE_RADIUS) % _HUE_COUNT <= 2 * _HUE_RADIUS
        masks.append(is_colored & is_near_peak[hue])
    is_stroke_core = contrast > find_local_maximum(contrast, 3) // 2
    gray_ink = masks[0]
    tags = open_mask(gray_ink | is_text, 0.06 * plot.shape[1], 12) & bridge_vertical_gaps(gray_ink, 45)
    wicks = _find_wicks(contrast, is_text)
    wicks |= bridge_vertical_gaps(wicks | is_colored, plot.shape[0] // 20) & tags
    cleaned_masks = []
    for mask in masks:
        if np.count_nonzero(mask) >= _MIN_LAYER_PIXEL_COUNT:
            strokes = _remove_horizontal_lines(mask & is_stroke_core)
            volume = _find_volume(strokes, contrast)
            wicks &= ~volume
            cleaned_masks.append(_remove_fills(_remove_buttons(strokes & ~volume, is_text), contrast))
    return ColorLayers([_fill_hollow_bodies(mask) for mask in cleaned_masks], wicks, is_text | tags)


def _find_hue_peaks(weights: list[float]) -> list[int]:
    remaining = np.array(weights, np.float64)
    peaks: list[int] = []
    while len(peaks) < _MAX_HUE_LAYER_COUNT and remaining.sum() > 0.01 * sum(weights):
        peak = int(np.sum([np.roll(remaining, shift) for shift in range(-3, 4)], axis=0).argmax())
        peaks.append(peak)
        remaining[np.arange(peak - _HUE_RADIUS - 2, peak + _HUE_RADIUS + 3) % _HUE_COUNT] = 0
    return peaks


def _remove_horizontal_lines(mask: Mask) -> Mask:
    """Remove solid and dashed lines, except where they cross a candle."""
    height, width = mask.shape
    is_thin = mask & ~open_mask(mask, 1, max(5, height / 130))
    is_line_row = np.count_nonzero(is_thin, axis=1) > 0.22 * width
    return np.asarray(mask & ~(is_thin & is_line_row[:, None]))


def _remove_buttons(mask: Mask, is_text: Mask) -> Mask:
    """Remove filled shapes that are wider than tall and hold text, or are too wide for a candle."""
    labels, stats = label_components(_fill_hollow_bodies(mask | is_text))
    _, _, width, height, area = stats.T
    has_text = np.bincount(labels[is_text], minlength=len(stats)) > 0
    is_filled = (area > 0.65 * width * height) & (width > height) & (height > 10)
    return np.asarray(mask & ~(is_filled & (has_text | (width > 0.07 * mask.shape[1])))[labels])


def _remove_fills(mask: Mask, contrast: GrayImage) -> Mask:
    """Remove translucent areas, wide panels and tall separators."""
    if not mask.any():
        return mask
    solid = mask & (contrast > 0.42 * np.percentile(contrast[mask], 98))
    return np.asarray(solid & ~open_mask(solid, 0.2 * mask.shape[1], 1) & ~_find_vertical_lines(solid))


def _find_vertical_lines(mask: Mask) -> Mask:
    """Return the columns of `mask` that are solid or dashed lines over most of its height."""
    height = mask.shape[0]
    stroke_counts = np.count_nonzero(mask[1:] & ~mask[:-1], axis=0)
    pixel_counts = np.count_nonzero(mask, axis=0)
    is_line = (pixel_counts > 0.62 * height) | ((stroke_counts > 15) & (pixel_counts > 0.2 * height))
    return np.asarray(mask & is_line)


def _find_volume(mask: Mask, contrast: GrayImage) -> Mask:
    """Return the bars and fills that stand on a common baseline, without brighter ink drawn over them."""
    height, width = mask.shape
    volume = np.zeros_like(mask)
    # Grid lines and averages that are drawn over the bars cut them into pieces.
    columns, tops, bottoms = find_vertical_runs(bridge_vertical_gaps(mask, 7))
    min_column_count = max(0.06 * width, 0.25 * len(np.unique(columns)))
    bottom_counts = np.convolve(np.bincount(bottoms, minlength=height + 5), np.ones(5), "same")
    is_peak = (bottom_counts > np.roll(bottom_counts, 1)) & (bottom_counts >= np.roll(bottom_counts, -1))
    for baseline in np.flatnonzero(is_peak & (bottom_counts >= min_column_count)):
        is_bar = np.abs(bottoms - baseline) <= 3
        is_widespread = np.ptp(columns[is_bar]) > 0.5 * np.ptp(columns)
        # A flat stretch of the series also shares a bottom row, but it is thin.
        if not is_widespread or np.median((bottoms - tops)[is_bar]) < 6:
            continue
        bar_contrast = np.percentile(contrast[np.maximum(tops, bottoms - 3)[is_bar], columns[is_bar]], 75)
        for column, top, bottom in zip(columns[is_bar], tops[is_bar], bottoms[is_bar], strict=True):
            volume[top:bottom, column] = contrast[top:bottom, column] < 1.35 * bar_contrast
    return volume


def _fill_hollow_bodies(mask: Mask) -> Mask:
    labels, stats = label_components(~mask, connectivity=4)
    _, _, width, height, area = stats.T
    is_body = (width < 0.05 * mask.shape[1]) & (area > 0.7 * width * height)
    return np.asarray(mask | is_body[labels])


def _find_wicks(contrast: GrayImage, is_text: Mask) -> Mask:
    stroke_limit = np.ones((1, max(5, contrast.shape[1] // 130) | 1), np.uint8)
    is_narrow = cv2.morphologyEx(contrast, cv2.MORPH_TOPHAT, stroke_limit) >= 0.75 * _MIN_CONTRAST
    is_faint_ink = (contrast >= _MIN_CONTRAST // 2) | is_text
    is_grid_line = open_mask(is_faint_ink, 1, 0.45 * len(contrast)) | (is_faint_ink.mean(axis=0) > 0.7)
    wicks = open_mask(is_narrow & ~is_grid_line & ~_find_vertical_lines(is_narrow), 1, 3)
    is_crossing = bridge_vertical_gaps(wicks, contrast.shape[0] // 70) & (contrast >= _MIN_CONTRAST)
    return np.asarray(wicks | is_crossing)
