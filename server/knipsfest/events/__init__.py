"""Events, their join codes and their lifecycle."""
