"""File reading, row rejections and reporting, shared by every import command and upload."""
