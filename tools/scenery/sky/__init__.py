"""Renders the clouds, moon, stars and precipitation that all Realistic scenes share."""
