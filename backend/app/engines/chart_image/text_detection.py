"""Finds the boxes of words and short phrases by linking glyphs that share a line."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from app.engines.chart_image.pixels import ComponentStats, find_local_maximum, label_components, open_mask
from app.engines.chart_image.types import Box, GrayImage

_MIN_CONTRAST = 24
_MIN_GLYPH_HEIGHT = 6
_MAX_GLYPH_HEIGHT = 90
# Bounds the pairwise comparison on textured photos.
_MAX_GLYPH_COUNT = 2500


@dataclass(frozen=True, slots=True)
class TextRegion:
    box: Box
    glyph_count: int
    # Whether a punctuation mark reaches below the baseline, which tells "120,875" from "120.875".
    has_comma: bool


def find_text_regions(contrast: GrayImage) -> list[TextRegion]:
    # The relative threshold separates a label from the fainter grid line that crosses it.
    mask = (contrast >= _MIN_CONTRAST) & (contrast > find_local_maximum(contrast, 9) // 2)
    mask &= ~(open_mask(mask, 160, 1) & ~open_mask(mask, 1, 5)) & ~open_mask(mask, 1, _MAX_GLYPH_HEIGHT)
    stats = label_components(mask)[1][1:]
    width, height = stats[:, 2], stats[:, 3]
    # Frames and separators are large and almost empty, and would link the words around them.
    is_stroke = (height > 24) & ((stats[:, 4] < 0.12 * width * height) | (height > 14 * width))
    stats = stats[(height <= _MAX_GLYPH_HEIGHT) & (width <= 14 * height) & ~is_stroke]
    glyphs = stats[np.argsort(-stats[:, 4], kind="stable")[:_MAX_GLYPH_COUNT]]
    groups = _group_glyphs(glyphs)
    # A word beside a tall shape is linked to it as punctuation, so the small glyphs are grouped once more.
    groups += _group_glyphs(np.concatenate([glyphs[:0], *(group[~_find_letters(group)] for group in groups)]))
    return [region for group in groups if (region := _build_region(group))]


def _group_glyphs(glyphs: ComponentStats) -> list[ComponentStats]:
    return [glyphs[group] for group in _group_linked(_link_glyphs(glyphs))]


def _find_letters(glyphs: ComponentStats) -> NDArray[np.bool_]:
    """Return which of a group's glyphs are too tall to be punctuation."""
    return np.asarray(glyphs[:, 3] >= 0.55 * glyphs[:, 3].max())


def _link_glyphs(glyphs: ComponentStats) -> NDArray[np.bool_]:
    """Return the symmetric matrix of which glyphs are neighbours in a line of text."""
    left, top, width, height = glyphs[:, :4].T.astype(np.int16)
    right, bottom = left + width, top + height
    row_height = height[:, None].astype(np.float32)
    gap = np.maximum(left[:, None] - right, left - right[:, None])
    bottom_offset = bottom - bottom[:, None]
    top_offset = top - top[:, None]
    is_aligned = np.minimum(np.abs(bottom_offset), np.abs(top_offset)) <= 0.1 * row_height + 1
    is_letter = (height <= row_height) & (height >= 0.62 * row_height) & is_aligned & (gap < 0.8 * row_height)
    is_descender = (
        (height <= row_height)
        & (height >= 0.75 * row_height)
        & (np.abs(bottom_offset) <= 0.35 * row_height)
        & (gap < 0.3 * row_height)
    )
    is_punctuation = (
        (np.maximum(height, width) < 0.55 * row_height)
        & (top_offset > 0.3 * row_height)
        & (top_offset < row_height)
        & (gap < 0.6 * row_height)
    )
    # The spaced dots of "AAPL · 1 · NASDAQ" keep a lone character in its line, where OCR reads it better.
    is_separator = (
        (np.maximum(height, width) < 0.3 * row_height)
        & (np.abs(height - width) <= 1)
        & (np.abs(top_offset - 0.48 * row_height) < 0.17 * row_height)
        & (gap < row_height)
    )
    links = (is_letter | is_descender | is_punctuation | is_separator) & (row_height >= _MIN_GLYPH_HEIGHT)
    return np.asarray(links | links.T)


def _group_linked(links: NDArray[np.bool_]) -> list[list[int]]:
    """Return the connected components of the graph whose adjacency matrix is `links`."""
    is_unvisited = np.asarray(links.any(axis=1))
    groups = []
    for start in range(len(links)):
        if not is_unvisited[start]:
            continue
        is_unvisited[start] = False
        group = [start]
        for member in group:
            neighbours = np.flatnonzero(links[member] & is_unvisited)
            is_unvisited[neighbours] = False
            group.extend(neighbours.tolist())
        groups.append(group)
    return groups


def _build_region(glyphs: ComponentStats) -> TextRegion | None:
    """Return the region of `glyphs`, or None when they are shaped like candles and not like text."""
    left, top, width, height, area = glyphs.T
    bottom = top + height
    is_letter = _find_letters(glyphs)
    box = Box(
        int(left[is_letter].min()),
        int(top[is_letter].min()),
        int((left + width)[is_letter].max()),
        int(bottom[is_letter].max()),
    )
    is_solid = (area > 0.93 * width * height)[is_letter].all()
    is_dot = is_letter.sum() == 1 and area.max() > 0.7 * box.area and box.width < 1.3 * box.height
    if is_solid or is_dot or box.width < 0.55 * box.height or box.height > 1.5 * height.max():
        return None
    descent = bottom[~is_letter] - np.median(bottom[is_letter])
    return TextRegion(box, int(is_letter.sum()), has_comma=bool((descent >= 0.09 * box.height).any()))
