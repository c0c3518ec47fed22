"""Japanese text to dates, periods and yen amounts."""
