"""Spellings, readings, romaji and dictionary look-ups for Japanese text."""
