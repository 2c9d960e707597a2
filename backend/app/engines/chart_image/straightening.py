"""Removes the rotation and perspective of a photographed screen.

Lines that are parallel on the screen meet at a vanishing point in the photo, so their slope is a linear
function of their offset from the image center. Fitting that function needs no visible screen corners.
"""

import cv2
import numpy as np

from app.engines.chart_image.pixels import resize_image
from app.engines.chart_image.types import ColorImage, GrayImage
from app.engines.market.types import FloatArray

_DETECTION_SIDE_LENGTH = 1000
_MIN_SEGMENT_LENGTH = 14
_MAX_SLOPE = 0.45
# The change of slope between the image's center and its edge.
_MAX_CONVERGENCE = 0.2
# Below this slope at every edge, the image is a screenshot.
_NEGLIGIBLE_SLOPE = 0.004
# The most by which perspective makes the two directions depart from a right angle, as a slope.
_MAX_SKEW = 0.15
_HYPOTHESIS_SEGMENT_COUNT = 40


def straighten_photo(image: ColorImage) -> ColorImage | None:
    """Return `image` with its lines made horizontal and vertical, or None when they already are."""
    height, width = image.shape[:2]
    scale = min(1.0, _DETECTION_SIDE_LENGTH / max(height, width))
    gray = resize_image(np.asarray(cv2.cvtColor(image, cv2.COLOR_RGB2GRAY), np.uint8), scale)
    detected = cv2.createLineSegmentDetector().detect(gray)[0]
    if detected is None:
        return None
    center = np.array([width, height]) / 2
    segments = detected.reshape(-1, 2, 2).astype(np.float64) - center * scale
    horizontal = _fit_slope(segments, center[1] * scale)
    vertical = _fit_slope(segments[:, :, ::-1], center[0] * scale)
    if horizontal is None or np.abs(horizontal).sum() < _NEGLIGIBLE_SLOPE:
        return None
    if vertical is None or abs(horizontal[0] + vertical[0]) > _MAX_SKEW or not vertical.any():
        # The sloped lines of a screenshot are the series and drawings, which nothing vertical confirms.
        if _has_uniform_background(gray):
            return None
        vertical = np.array([-horizontal[0], 0])
    # The first two columns are the vanishing points, in homogeneous coordinates.
    projection = np.array(
        [
            [1, vertical[0], 0],
            [horizontal[0], 1, 0],
            [-horizontal[1] / center[1], -vertical[1] / center[0], 1],
        ]
    )
    return _warp_image(image, np.linalg.inv(projection) @ _build_translation(-center))


def _has_uniform_background(gray: GrayImage) -> bool:
    return bool(np.bincount(gray.ravel()).max() > 0.35 * gray.size)


def _fit_slope(segments: FloatArray, half_extent: float) -> FloatArray | None:
    """Fit slope = a + b * offset / `half_extent` to the near-horizontal `segments`, and return (a, b)."""
    run, rise = (segments[:, 1] - segments[:, 0]).T
    is_usable = (np.abs(run) >= _MIN_SEGMENT_LENGTH) & (np.abs(rise) < _MAX_SLOPE * np.abs(run))
    if is_usable.sum() < 4:
        return None
    length = np.abs(run[is_usable])
    slope = rise[is_usable] / run[is_usable]
    x, y = segments[is_usable, 0].T
    offset = (y - slope * x) / half_extent

    longest = np.argsort(-length)[:_HYPOTHESIS_SEGMENT_COUNT]
    first, second = (longest[index] for index in np.triu_indices(len(longest), 1))
    separation = offset[first] - offset[second]
    convergence = (slope[first] - slope[second]) / np.where(np.abs(separation) < 0.1, np.inf, separation)
    convergence = np.clip(convergence, -_MAX_CONVERGENCE, _MAX_CONVERGENCE)
    intercept = slope[first] - convergence * offset[first]
    tolerance = 0.003 + 0.5 / length
    is_inlier = np.abs(intercept[:, None] + convergence[:, None] * offset - slope) < tolerance
    support = is_inlier @ length
    # Trend lines drawn on a screenshot must not outvote its level lines.
    if length[np.abs(slope) < 0.002].sum() > 0.5 * support.max():
        return np.zeros(2)
    inliers = is_inlier[support.argmax()]
    design = np.column_stack([np.ones(inliers.sum()), offset[inliers]]) * length[inliers, None]
    # The extra row holds the convergence at zero when all the segments lie on one line.
    solution = np.linalg.lstsq(
        np.vstack([design, [0, _MIN_SEGMENT_LENGTH]]), np.append(slope[inliers] * length[inliers], 0)
    )[0]
    return np.asarray(np.clip(solution, [-_MAX_SLOPE, -_MAX_CONVERGENCE], [_MAX_SLOPE, _MAX_CONVERGENCE]))


def _warp_image(image: ColorImage, homography: FloatArray) -> ColorImage:
    height, width = image.shape[:2]
    corners = np.array([[[0, 0], [width, 0], [width, height], [0, height]]], np.float64)
    warped_corners = cv2.perspectiveTransform(corners, homography)[0]
    limit = 0.6 * np.array([width, height])
    origin = np.maximum(warped_corners.min(axis=0), -limit)
    size = np.minimum(warped_corners.max(axis=0), limit) - origin
    warped = cv2.warpPerspective(
        image,
        _build_translation(-origin) @ homography,
        (max(1, int(size[0])), max(1, int(size[1]))),
        flags=cv2.INTER_CUBIC,
        borderMode=cv2.BORDER_REPLICATE,
    )
    return np.asarray(warped, np.uint8)


def _build_translation(offset: FloatArray) -> FloatArray:
    return np.array([[1, 0, offset[0]], [0, 1, offset[1]], [0, 0, 1]], np.float64)
