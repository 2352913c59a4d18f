"""Let a broadcast reserve the sequence numbers of all its messages in one statement."""

from alembic import op

revision = "0003"
down_revision = "0002"

# Each counter stays locked until the commit. One lock order prevents deadlocks of broadcasts.
INCREMENT_MESSAGE_COUNTERS = """
CREATE FUNCTION increment_message_counters(user_ids uuid[])
RETURNS SETOF message_counters LANGUAGE plpgsql AS $$
BEGIN
    RETURN QUERY
    INSERT INTO message_counters AS counter (user_id, last_sequence)
    SELECT user_id, 1 FROM unnest(user_ids) AS user_id ORDER BY user_id
    ON CONFLICT (user_id) DO UPDATE SET last_sequence = counter.last_sequence + 1
    RETURNING *;
END $$
"""

ASSIGN_MESSAGE_SEQUENCE = """
CREATE OR REPLACE FUNCTION assign_message_sequence() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    SELECT user_id, last_sequence INTO NEW.user_id, NEW.sequence
    FROM increment_message_counters(ARRAY(SELECT user_id FROM threads WHERE id = NEW.thread_id));
    RETURN NEW;
END $$
"""

# Without the setting, a given sequence is replaced, because the counter would not cover it.
ASSIGN_SEQUENCE_TRIGGER = """
CREATE OR REPLACE TRIGGER assign_sequence BEFORE INSERT ON messages FOR EACH ROW
WHEN (NEW.sequence IS NULL OR current_setting('havenline.is_broadcast', true) IS DISTINCT FROM 'on')
EXECUTE FUNCTION assign_message_sequence()
"""


def upgrade() -> None:
    op.execute(INCREMENT_MESSAGE_COUNTERS)
    op.execute(ASSIGN_MESSAGE_SEQUENCE)
    op.execute(ASSIGN_SEQUENCE_TRIGGER)
