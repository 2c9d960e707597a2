"""Reads every label in an image. The text is only ever matched against patterns and the asset catalog."""

from collections.abc import Callable
from dataclasses import dataclass

import cv2
import numpy as np

from app.engines.chart_image.ocr import recognize_line
from app.engines.chart_image.pixels import (
    estimate_background,
    measure_contrast,
    measure_gray_contrast,
    measure_mean_contrast,
    resize_image,
)
from app.engines.chart_image.text_detection import TextRegion, find_text_regions
from app.engines.chart_image.types import Box, ColorImage, GrayImage
from app.engines.market.types import FloatArray

_ContrastMeasure = Callable[[ColorImage, ColorImage], GrayImage]

_BACKGROUND_WINDOW_SIZE = 75
_OCR_TEXT_HEIGHT = 30
_OCR_MARGIN = 6
# Bounds the OCR time on a page full of text. The unit is the regions' width in text heights.
_OCR_WIDTH_BUDGET = 620
# The fixed cost of one OCR call, in the same unit.
_OCR_CALL_COST = 1.5


@dataclass(frozen=True, slots=True)
class Label:
    text: str
    confidence: int
    box: Box
    has_comma: bool
    text_color: FloatArray
    background_color: FloatArray


def read_labels(image: ColorImage) -> list[Label]:
    background = estimate_background(image, _BACKGROUND_WINDOW_SIZE, ignores_colored_areas=False)
    regions = find_text_regions(measure_contrast(image, background))
    # A second search in gray ink finds the labels that candles and colored lines touch.
    gray_regions = [
        region
        for region in find_text_regions(measure_gray_contrast(image, background))
        if region.glyph_count >= 2 and not any(_is_same_region(region.box, other.box) for other in regions)
    ]
    candidates: list[tuple[TextRegion, _ContrastMeasure]] = [
        (region, measure_mean_contrast) for region in regions
    ]
    candidates += [(region, measure_gray_contrast) for region in gray_regions]
    candidates.sort(key=lambda candidate: _rank_region(candidate[0], image))
    costs = np.cumsum([region.box.width / region.box.height + _OCR_CALL_COST for region, _ in candidates])
    affordable = candidates[: int((costs <= _OCR_WIDTH_BUDGET).sum())]
    return _drop_overlapping([_read_region(image, region, measure) for region, measure in affordable])


def _is_same_region(first: Box, second: Box) -> bool:
    return first.measure_overlap(second) > 0.75 * max(first.area, second.area)


def _drop_overlapping(labels: list[Label]) -> list[Label]:
    """Keep the longest confident reading of each piece of text."""
    kept: list[Label] = []
    for label in sorted(labels, key=lambda label: -label.confidence * len(label.text) ** 0.5):
        box = label.box
        if label.text and all(box.measure_overlap(other.box) < 0.5 * box.area for other in kept):
            kept.append(label)
    return kept


def group_lines(labels: list[Label]) -> list[list[Label]]:
    """Group `labels` that share a row, from top to bottom and each from left to right."""
    lines: list[list[Label]] = []
    for label in sorted(labels, key=lambda label: label.box.center_y):
        if lines and label.box.center_y - lines[-1][0].box.center_y < 0.6 * label.box.height:
            lines[-1].append(label)
        else:
            lines.append([label])
    return [sorted(line, key=lambda label: label.box.left) for line in lines]


def _rank_region(region: TextRegion, image: ColorImage) -> float:
    """Return a sort key that puts regions near the top and the sides, where titles and axes are, first."""
    height, width = image.shape[:2]
    box = region.box
    edge_distance = min(box.top / height, box.left / width, 1 - box.right / width)
    return float(edge_distance + (0.15 if region.glyph_count == 1 else 0) + 0.004 * box.width / box.height)


def _read_region(image: ColorImage, region: TextRegion, measure: _ContrastMeasure) -> Label:
    box = region.box
    crop = _crop_text(image, box)
    border = np.concatenate([crop[0], crop[-1], crop[:, 0], crop[:, -1]])
    background_color = np.median(border, axis=0)
    contrast = measure(crop, np.full_like(crop, background_color))
    peak = max(float(np.percentile(contrast, 97)), 1)
    darkness = np.clip((contrast / peak - 0.12) / 0.88, 0, 1)
    line = resize_image((255 - 255 * darkness).astype(np.uint8), _OCR_TEXT_HEIGHT / box.height)
    text, confidence = recognize_line(np.pad(line, _OCR_MARGIN, constant_values=255))
    text_color = np.median(crop[contrast >= min(peak, contrast.max())], axis=0)
    return Label(text, confidence, box, region.has_comma, text_color, background_color)


def _crop_text(image: ColorImage, box: Box) -> ColorImage:
    """Return the pixels of `box` with a margin, or only its inside when it is a filled tag or button."""
    inside = image[box.slices]
    inset = box.height // 7
    ring = inside[[inset // 2, -1 - inset // 2], box.width // 4 : box.width - box.width // 4].reshape(-1, 3)
    margin = max(2, box.height // 5)
    left, top = max(0, box.left - margin // 2 - 1), max(0, box.top - margin)
    outside = image[top : box.bottom + margin, left : box.right + margin // 2 + 1]
    fill_color = np.median(ring, axis=0)
    is_filled = (
        np.abs(ring - fill_color).max() < 30 and np.abs(np.median(outside[0], axis=0) - fill_color).max() > 30
    )
    if not is_filled or box.width < box.height:
        return outside
    interior = inside[inset : box.height - inset, inset : box.width - inset]
    return np.asarray(cv2.resize(interior, None, fx=1.5, fy=1.5, interpolation=cv2.INTER_CUBIC), np.uint8)
