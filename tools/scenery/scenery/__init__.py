"""Offline renderer for the Realistic scenes. See docs/developer/realistic-scenery.md."""
