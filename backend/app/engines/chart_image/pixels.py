"""Pixel operations that several stages use."""

import cv2
import numpy as np
from numpy.typing import NDArray

from app.engines.chart_image.types import ColorImage, GrayImage, Mask

# One row per component: left, top, width, height, area.
ComponentStats = NDArray[np.int32]


def resize_image(image: NDArray[np.uint8], scale: float) -> NDArray[np.uint8]:
    size = max(1, round(image.shape[1] * scale)), max(1, round(image.shape[0] * scale))
    interpolation = cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC
    return np.asarray(cv2.resize(image, size, interpolation=interpolation), np.uint8)


def estimate_background(image: ColorImage, window_size: float) -> ColorImage:
    """Return the median color of the square of `window_size` pixels around each pixel."""
    sample_count = 15
    step = max(1, round(window_size / sample_count))
    median = cv2.medianBlur(np.ascontiguousarray(image[::step, ::step]), sample_count)
    return np.asarray(cv2.resize(median, (image.shape[1], image.shape[0])), np.uint8)


def measure_contrast(image: ColorImage, background: ColorImage) -> GrayImage:
    """Return each pixel's largest channel difference from `background`."""
    red, green, blue = cv2.split(cv2.absdiff(image, background))
    return np.asarray(cv2.max(cv2.max(red, green), blue), np.uint8)


def find_local_maximum(image: GrayImage, window_size: int) -> GrayImage:
    return np.asarray(cv2.dilate(image, np.ones((window_size, window_size), np.uint8)), np.uint8)


def open_mask(mask: Mask, width: float, height: float) -> Mask:
    """Keep the parts of `mask` that contain a rectangle of `width` by `height` pixels."""
    # An even kernel has no center and would shift the result by a pixel.
    kernel = np.ones((int(height) | 1, int(width) | 1), np.uint8)
    opened = cv2.morphologyEx(
        mask.astype(np.uint8), cv2.MORPH_OPEN, kernel, borderType=cv2.BORDER_CONSTANT, borderValue=(0,)
    )
    return opened.astype(np.bool_)


def label_components(mask: Mask, connectivity: int = 8) -> tuple[NDArray[np.int32], ComponentStats]:
    """Return each pixel's component index, and the statistics by index. Index 0 is the background."""
    _, labels, stats, _ = cv2.connectedComponentsWithStats(mask.astype(np.uint8), connectivity=connectivity)
    return np.asarray(labels, np.int32), np.asarray(stats, np.int32)


def find_vertical_runs(mask: Mask) -> tuple[NDArray[np.intp], NDArray[np.intp], NDArray[np.intp]]:
    """Return the column, top row and exclusive bottom row of each vertical run, ordered by column."""
    padded = np.pad(mask.T, ((0, 0), (1, 1)))
    columns, rows = np.divmod(np.flatnonzero(padded[:, 1:] != padded[:, :-1]), mask.shape[0] + 1)
    return columns[::2], rows[::2], rows[1::2]
