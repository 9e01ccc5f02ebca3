"""One module per scene, each with a build_scene function."""
