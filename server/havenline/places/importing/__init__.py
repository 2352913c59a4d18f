"""The place and area imports that the CLI and the upload routes share."""
