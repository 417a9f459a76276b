"""Direct threads and event team threads."""
