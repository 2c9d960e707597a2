"""Pixel operations that several stages use."""

import cv2
import numpy as np
from numpy.typing import NDArray

from app.engines.chart_image.types import ColorImage, GrayImage, Mask

# One row per component: left, top, width, height, area.
ComponentStats = NDArray[np.int32]

_MAX_BACKGROUND_CHROMA = 30


def resize_image(image: NDArray[np.uint8], scale: float) -> NDArray[np.uint8]:
    size = max(1, round(image.shape[1] * scale)), max(1, round(image.shape[0] * scale))
    interpolation = cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC
    return np.asarray(cv2.resize(image, size, interpolation=interpolation), np.uint8)


def estimate_background(image: ColorImage, window_size: float, *, ignores_colored_areas: bool) -> ColorImage:
    """Return the median color of the square of `window_size` pixels around each pixel.

    With `ignores_colored_areas`, a dense block of candles or volume bars never becomes background.
    """
    sample_count = 15
    step = max(1, round(window_size / sample_count))
    samples = image[::step, ::step].copy()
    if ignores_colored_areas:
        dominant_color = np.median(samples, axis=(0, 1))
        samples[np.ptp(samples - dominant_color, axis=2) > _MAX_BACKGROUND_CHROMA] = dominant_color
    median = cv2.medianBlur(samples, sample_count)
    # Along the edge between two panels, a pixel of either panel's color is background.
    kernel, size = np.ones((3, 3), np.uint8), (image.shape[1], image.shape[0])
    darker = np.asarray(
        cv2.resize(cv2.erode(median, kernel), size, interpolation=cv2.INTER_NEAREST), np.uint8
    )
    lighter = np.asarray(
        cv2.resize(cv2.dilate(median, kernel), size, interpolation=cv2.INTER_NEAREST), np.uint8
    )
    center = np.asarray(cv2.resize(median, size, interpolation=cv2.INTER_NEAREST), np.uint8)
    for panel_color in (darker, lighter):
        cv2.copyTo(panel_color, (measure_contrast(image, panel_color) < 12).astype(np.uint8), center)
    return center


def measure_contrast(image: ColorImage, background: ColorImage) -> GrayImage:
    """Return each pixel's largest channel difference from `background`."""
    red, green, blue = cv2.split(cv2.absdiff(image, background))
    return np.asarray(cv2.max(cv2.max(red, green), blue), np.uint8)


def measure_mean_contrast(image: ColorImage, background: ColorImage) -> GrayImage:
    """Return the mean channel difference, which does not thicken text that has subpixel color fringes."""
    return np.asarray(cv2.absdiff(image, background).mean(axis=2), np.uint8)


def measure_gray_contrast(image: ColorImage, background: ColorImage) -> GrayImage:
    """Return the contrast of gray ink only. Colored ink, such as a candle behind a label, gives 0."""
    red, green, blue = cv2.split(cv2.absdiff(image, background))
    smallest, largest = cv2.min(cv2.min(red, green), blue), cv2.max(cv2.max(red, green), blue)
    return np.asarray(cv2.addWeighted(smallest, 2, largest, -1, 0), np.uint8)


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


def bridge_vertical_gaps(mask: Mask, gap_height: int) -> Mask:
    kernel = np.ones((gap_height | 1, 1), np.uint8)
    return cv2.morphologyEx(mask.astype(np.uint8), cv2.MORPH_CLOSE, kernel).astype(np.bool_)


def label_components(mask: Mask, connectivity: int = 8) -> tuple[NDArray[np.int32], ComponentStats]:
    """Return each pixel's component index, and the statistics by index. Index 0 is the background."""
    _, labels, stats, _ = cv2.connectedComponentsWithStats(mask.astype(np.uint8), connectivity=connectivity)
    return np.asarray(labels, np.int32), np.asarray(stats, np.int32)


def find_vertical_runs(mask: Mask) -> tuple[NDArray[np.intp], NDArray[np.intp], NDArray[np.intp]]:
    """Return the column, top row and exclusive bottom row of each vertical run, ordered by column."""
    padded = np.pad(mask.T, ((0, 0), (1, 1)))
    columns, rows = np.divmod(np.flatnonzero(padded[:, 1:] != padded[:, :-1]), mask.shape[0] + 1)
    return columns[::2], rows[::2], rows[1::2]
