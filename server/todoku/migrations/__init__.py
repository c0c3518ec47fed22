"""Alembic migrations. They ship in the wheel."""
