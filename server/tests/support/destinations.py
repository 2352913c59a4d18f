RISK_MARKDOWN = """\
---
country: AU
level: 1
emergencyNumbers:
  Police: 000
---

A safe destination.

## Security

Crime is low.

### Beaches

Swim between the flags.

## Health

Care is excellent.
"""


def build_risk(**overrides):
    return {
        "level": 3,
        "summary": "Use booked transport.",
        "sections": [{"title": "Security", "body": "**Do not walk** after dark."}],
        "emergencyNumbers": [{"label": "Police", "number": "999"}],
    } | overrides


def build_advice(**overrides):
    return {
        "parts": [{"title": "Health", "body": "Drink *sealed* water."}],
        "publicUpdatedAt": "2026-10-07T09:00:00Z",
    } | overrides


def build_govuk_advice(details=None, **overrides):
    return {
        "base_path": "/foreign-travel-advice/kenya",
        "public_updated_at": "2026-10-07T10:00:00+01:00",
        "withdrawn_notice": {},
        "details": {
            "country": {"name": "Kenya", "slug": "kenya"},
            "alert_status": ["avoid_all_travel_to_parts"],
            "change_description": "New information on floods.",
            "parts": [
                {
                    "title": "Safety",
                    "slug": "safety",
                    "body": '<h2>Crime</h2><p>See <a href="#roads">roads</a>.</p>',
                }
            ],
        }
        | (details or {}),
    } | overrides
