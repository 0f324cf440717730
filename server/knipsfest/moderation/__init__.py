"""Photo reports and blocks."""
