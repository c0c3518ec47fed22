"""Spatial relations between OCR lines, and the paragraphs that they form."""
