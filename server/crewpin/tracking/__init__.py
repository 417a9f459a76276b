"""Travel points and the live map."""
