"""Anonymous users and their sessions."""
