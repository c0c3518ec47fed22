"""The amount and how it moves."""
