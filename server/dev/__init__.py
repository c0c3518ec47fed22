"""The dev entry point, with its fakes, seed data and test login. No release includes it."""
