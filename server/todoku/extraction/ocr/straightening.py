"""Levels rows and columns that folds, curl or perspective leave slanted after rectification.

Text lines and table rules are straight on paper. A smooth displacement field is fitted to their
slopes, so this stage needs no page edges.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

import cv2
import numpy as np
from numpy.polynomial import legendre
from numpy.typing import NDArray

from todoku.extraction.ocr.codec import MAX_STORED_LONG_EDGE
from todoku.extraction.ocr.images import (
    Image,
    Quad,
    convert_to_gray,
    get_fit_scale,
    get_median_text_height,
    get_quad_size,
    scale_image,
)

FloatArray = NDArray[np.float64]

RULE_SEARCH_LONG_EDGE = 800
# At this height in pixels, a line of text blurs into a bar whose edges are line segments.
TEXT_BAR_HEIGHT = 5
MAX_SLOPE = 0.25
MIN_SEGMENT_COUNT = 6
MAX_SEGMENT_PIXELS = 250
# Polynomial degrees along and across a line. Only rules and margins run across the text's
# direction, which is too little evidence for a curve.
TEXT_DEGREES = (3, 3)
RULE_DEGREES = (1, 1)
# In pixels: the precision of a segment's end points.
MIN_DRIFT = 1.0
FIT_ITERATION_COUNT = 8
RIDGE_WEIGHT = 0.001
# In text heights.
MIN_SEGMENT_LENGTH = 2.0
MIN_DISPLACEMENT = 0.2
# A field that explains less of the slant than this has been fitted to pictures or to noise.
MIN_EXPLAINED_SHARE = 0.35
GRID_SIZE = 128


@dataclass(frozen=True)
class DisplacementField:
    """How far a line has drifted across its direction, at each point of the text area."""

    coefficients: FloatArray
    center: FloatArray
    radius: FloatArray

    def get_displacements(self, points: FloatArray) -> FloatArray:
        # A polynomial diverges outside the area that it was fitted to.
        along, across = np.clip((points - self.center) / self.radius, -1.1, 1.1).T
        return np.asarray(legendre.legval2d(along, across, self.coefficients))


def straighten_page(page: Image, text_quads: Sequence[Quad]) -> Image:
    """Return `page` with level rows and plumb columns, enlarged so that no text leaves it."""
    if not text_quads:
        return page
    text_height = get_median_text_height(text_quads)
    corners = np.vstack(text_quads).astype(np.float64)
    segments = _find_segments(convert_to_gray(page), corners, text_height)
    total_width, total_height = np.sum([get_quad_size(quad) for quad in text_quads], axis=0)
    row_degrees, column_degrees = TEXT_DEGREES, RULE_DEGREES
    if total_height > total_width:
        row_degrees, column_degrees = column_degrees, row_degrees
    row_field = _fit_field(segments, corners, row_degrees)
    column_field = _fit_field(segments[..., ::-1], corners[:, ::-1], column_degrees)

    def get_offsets(points: FloatArray) -> FloatArray:
        offsets_x = column_field.get_displacements(points[:, ::-1])
        return np.column_stack([offsets_x, row_field.get_displacements(points)])

    corner_offsets = get_offsets(corners)
    if np.abs(corner_offsets).max() < MIN_DISPLACEMENT * text_height:
        return page
    start = np.minimum(0, (corners - corner_offsets).min(axis=0))
    end = np.maximum(page.shape[1::-1], (corners - corner_offsets).max(axis=0))
    cell_centers = (np.arange(GRID_SIZE) + 0.5) / GRID_SIZE
    grid = start + (end - start) * np.dstack(np.meshgrid(cell_centers, cell_centers)).reshape(-1, 2)
    # The offsets are a function of the source point, so one more step inverts them.
    sources = grid + get_offsets(grid + get_offsets(grid))
    size = (end - start) * min(1, MAX_STORED_LONG_EDGE / (end - start).max())
    source_map = cv2.resize(
        sources.reshape(GRID_SIZE, GRID_SIZE, 2).astype(np.float32),
        (round(size[0]), round(size[1])),
    )
    map_x, map_y = cv2.split(source_map)
    return cv2.remap(page, map_x, map_y, cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE)


def _find_segments(gray: Image, corners: FloatArray, text_height: float) -> FloatArray:
    """Return the edges of rules and text lines near `corners`, as pairs of end points."""
    detector = cv2.createLineSegmentDetector()
    rule_scale = get_fit_scale(gray, RULE_SEARCH_LONG_EDGE)
    segments = np.empty((0, 2, 2))
    for scale in (rule_scale, min(rule_scale, TEXT_BAR_HEIGHT / text_height)):
        end_points = detector.detect(scale_image(gray, scale))[0]
        if end_points is not None:
            segments = np.vstack([segments, end_points.reshape(-1, 2, 2) / scale])
    midpoints = segments.mean(axis=1)
    distances = np.maximum(corners.min(axis=0) - midpoints, midpoints - corners.max(axis=0))
    lengths = np.linalg.norm(segments[:, 1] - segments[:, 0], axis=1)
    is_near_text = distances.max(axis=1) < 3 * text_height
    is_used = is_near_text & (lengths > MIN_SEGMENT_LENGTH * text_height)
    # A long segment is cut into pieces. Its two ends alone would let the field bend between them.
    pieces = [
        piece
        for (start, end), length in zip(segments[is_used], lengths[is_used], strict=True)
        for piece in pairwise(np.linspace(start, end, 2 + int(length / MAX_SEGMENT_PIXELS)))
    ]
    return np.array(pieces).reshape(-1, 2, 2)


def _fit_field(
    segments: FloatArray, corners: FloatArray, degrees: tuple[int, int]
) -> DisplacementField:
    """Fit the drift of the `segments` that run along the first axis, ignoring outliers."""
    radius = np.ptp(corners, axis=0) / 2
    center = corners.min(axis=0) + radius
    shape = (degrees[0] + 1, degrees[1] + 1)
    zero_field = DisplacementField(np.zeros(shape), center, radius)
    lengths, drifts = (segments[:, 1] - segments[:, 0]).T
    is_along_axis = np.abs(drifts) < MAX_SLOPE * np.abs(lengths)
    drifts = drifts[is_along_axis]
    if len(drifts) < MIN_SEGMENT_COUNT or _measure_drift(drifts) < MIN_DRIFT:
        return zero_field

    points = np.clip((segments[is_along_axis] - center) / radius, -1.1, 1.1)
    terms = legendre.legvander2d(points[..., 0], points[..., 1], degrees)
    design = terms[:, 1] - terms[:, 0]
    # Terms that are constant along a line would only stretch the page.
    design[:, : shape[1]] = 0
    # Higher degrees cost more, so the field stays flat where there is little text.
    ridge = RIDGE_WEIGHT * np.diag(3.0 ** np.indices(shape).sum(axis=0).ravel())
    residuals = drifts
    for _ in range(FIT_ITERATION_COUNT):
        tolerance = max(MIN_DRIFT, _measure_drift(residuals))
        weighted = design.T / (1 + (residuals / tolerance) ** 2)
        normal_matrix = weighted @ design + ridge
        coefficients = np.linalg.solve(normal_matrix, weighted @ drifts)
        residuals = drifts - design @ coefficients
    if _measure_drift(residuals) >= (1 - MIN_EXPLAINED_SHARE) * _measure_drift(drifts):
        return zero_field
    return DisplacementField(coefficients.reshape(shape), center, radius)


def _measure_drift(drifts: FloatArray) -> float:
    """Return a high percentile: curl often bends only one side, which a median would miss."""
    return float(np.percentile(np.abs(drifts), 80))
