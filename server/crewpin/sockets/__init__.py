"""The /ws endpoint: tickets, open connections and the frames that apps send."""
