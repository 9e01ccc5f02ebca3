"""The modules that run inside Blender."""
