"""Transactional outbox for mail and webhooks."""
