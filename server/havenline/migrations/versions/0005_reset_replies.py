"""Let an officer's further warning in a thread reset the traveller's earlier reply."""

from alembic import op

revision = "0005"
down_revision = "0004"

# An earlier "I'm safe" does not answer a new warning. A call for help stays.
RESET_REPLY_KIND = """
CREATE FUNCTION reset_reply_kind() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE threads SET reply_kind = NULL WHERE id = NEW.thread_id AND reply_kind <> 'needs_help';
    RETURN NULL;
END $$
"""

RESET_REPLY_TRIGGER = """
CREATE TRIGGER reset_reply AFTER INSERT ON messages FOR EACH ROW
WHEN (NEW.kind = 'text' AND NEW.severity <> 'info') EXECUTE FUNCTION reset_reply_kind()
"""


def upgrade() -> None:
    op.execute(RESET_REPLY_KIND)
    op.execute(RESET_REPLY_TRIGGER)
