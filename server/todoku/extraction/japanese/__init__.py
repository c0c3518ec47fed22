"""Readings, romaji and dictionary look-ups for Japanese text."""
