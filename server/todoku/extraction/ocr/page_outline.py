"""Finds the four corners of the sheet of paper in a photo."""

from collections.abc import Iterator, Sequence

import cv2
import numpy as np

from todoku.extraction.ocr.images import Image, Quad, erase_print, get_fit_scale, scale_image

SEARCH_LONG_EDGE = 500
# From a dark table down to a white one, where only a faint shadow marks the edge.
EDGE_THRESHOLDS = (120, 50, 20)
MIN_TEXT_SHARE = 0.7
MIN_FRAME_SHARE = 0.1
MIN_HULL_COVERAGE = 0.96


def find_page_outline(photo: Image, text_quads: Sequence[Quad]) -> Quad | None:
    """Return the sheet's corners, or None if they are cut off or blend into the background."""
    scale = get_fit_scale(photo, SEARCH_LONG_EDGE)
    # Without the print, a ruled frame cannot be taken for the edge of the paper.
    paper = cv2.GaussianBlur(erase_print(scale_image(photo, scale), 5, 5), (3, 3), 0)
    for threshold in EDGE_THRESHOLDS:
        candidates = [(quad / scale).astype(np.float32) for quad in _find_quads(paper, threshold)]
        outlines = [quad for quad in candidates if _contains_most_text(quad, text_quads)]
        if outlines:
            return max(outlines, key=cv2.contourArea)
    return None


def _find_quads(image: Image, threshold: int) -> Iterator[Quad]:
    edges = cv2.dilate(cv2.Canny(image, threshold / 2, threshold), np.ones((3, 3), np.uint8))
    contours, _ = cv2.findContours(edges, cv2.RETR_LIST, cv2.CHAIN_APPROX_SIMPLE)
    for contour in contours:
        hull = cv2.convexHull(contour)
        if cv2.contourArea(hull) < MIN_FRAME_SHARE * edges.size:
            continue
        corners = cv2.approxPolyDP(hull, 0.015 * cv2.arcLength(hull, closed=True), closed=True)
        min_area = MIN_HULL_COVERAGE * cv2.contourArea(hull)
        if len(corners) == 4 and min(cv2.contourArea(corners), cv2.contourArea(contour)) > min_area:
            yield _sort_clockwise(corners.reshape(4, 2).astype(np.float32))


def _sort_clockwise(corners: Quad) -> Quad:
    offsets = corners - corners.mean(axis=0)
    return corners[np.argsort(np.arctan2(offsets[:, 1], offsets[:, 0]))]


def _contains_most_text(outline: Quad, text_quads: Sequence[Quad]) -> bool:
    inside_count = sum(
        cv2.pointPolygonTest(outline, quad.mean(axis=0).tolist(), measureDist=False) > 0
        for quad in text_quads
    )
    return inside_count >= MIN_TEXT_SHARE * len(text_quads)
