"""Photo tasks and the template library."""
