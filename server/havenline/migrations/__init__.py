"""Alembic migrations. They only move forward; a rollback restores a backup."""
