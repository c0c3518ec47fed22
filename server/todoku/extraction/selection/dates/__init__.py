"""The issue date, the deadline and the transfer date."""
