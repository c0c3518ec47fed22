"""Keeps object storage in agreement with the database."""
