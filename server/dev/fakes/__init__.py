"""Stand-ins for the outside services."""
