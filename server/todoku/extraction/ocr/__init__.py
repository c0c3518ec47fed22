"""Turns a page image into text lines with boxes and scores."""
