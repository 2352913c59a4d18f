"""Enforces a client's feature flags."""

from collections.abc import Collection

from havenline.clients.models import FeatureFlag
from havenline.core.errors import ApiError


def require_feature(feature_flags: Collection[str], flag: FeatureFlag) -> None:
    if flag not in feature_flags:
        raise ApiError(403, "feature_disabled", f"The client's feature flag {flag} is off.")
