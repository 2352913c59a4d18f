"""Refuse an alert or a place whose coordinates, written with SQL, are NaN or out of range."""

from alembic import op
from sqlalchemy import text

revision = "0004"
down_revision = "0003"

ARE_COORDINATES_VALID = "lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180"
IS_POSITION_VALID = f"{ARE_COORDINATES_VALID} AND abs(accuracy_m) < 'Infinity'"


def upgrade() -> None:
    # The constraint would refuse every update of such an alert, including its resolution.
    op.execute(
        "UPDATE emergency_alerts "
        "SET lat = NULL, lng = NULL, accuracy_m = NULL, position_recorded_at = NULL "
        f"WHERE NOT ({ARE_COORDINATES_VALID})"
    )
    op.execute(f"UPDATE emergency_alerts SET accuracy_m = NULL WHERE NOT ({IS_POSITION_VALID})")
    op.create_check_constraint("position_range", "emergency_alerts", IS_POSITION_VALID)

    # A place needs coordinates, so an invalid one is kept as it is until staff correct it.
    has_invalid_place = op.get_bind().scalar(
        text(f"SELECT EXISTS (SELECT FROM places WHERE NOT ({ARE_COORDINATES_VALID}))")
    )
    op.create_check_constraint(
        "position_range", "places", ARE_COORDINATES_VALID, postgresql_not_valid=has_invalid_place
    )
