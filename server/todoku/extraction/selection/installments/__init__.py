"""A schedule of payments."""
