"""An event's photos as one streamed ZIP file."""
