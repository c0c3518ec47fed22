"""Todoku's server."""
