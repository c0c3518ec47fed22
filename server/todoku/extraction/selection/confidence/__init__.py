"""The ways in which a selection could be wrong."""
