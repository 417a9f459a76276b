"""The inbox, notification settings and push delivery."""
