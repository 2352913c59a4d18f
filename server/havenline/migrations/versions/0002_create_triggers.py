"""Create the triggers that fill derived columns, copy latest positions and publish changes.

They are triggers so that a row that a console writes with SQL is delivered like any other.
"""

from alembic import op

revision = "0002"
down_revision = "0001"

ASSIGN_CLIENT_ID = """
CREATE FUNCTION assign_client_id() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    SELECT client_id INTO NEW.client_id FROM users WHERE id = NEW.user_id;
    RETURN NEW;
END $$
"""

ASSIGN_MESSAGE_SEQUENCE = """
CREATE FUNCTION assign_message_sequence() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO message_counters AS counter (user_id, last_sequence)
    SELECT user_id, 1 FROM threads WHERE id = NEW.thread_id
    ON CONFLICT (user_id) DO UPDATE SET last_sequence = counter.last_sequence + 1
    RETURNING user_id, last_sequence INTO NEW.user_id, NEW.sequence;
    RETURN NEW;
END $$
"""

UPDATE_LAST_MESSAGE_TIME = """
CREATE FUNCTION update_last_message_time() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE threads SET last_message_at = NEW.sent_at
    WHERE id = NEW.thread_id AND last_message_at < NEW.sent_at;
    RETURN NULL;
END $$
"""

# A NOTIFY payload over 7,999 bytes fails the transaction, so one holds 75 ids of up to 100 bytes.
NOTIFY_CHANGED_ROWS = """
CREATE FUNCTION notify_changed_rows() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify(TG_ARGV[0], string_agg(id::text, ','))
    FROM (SELECT id, (row_number() OVER () - 1) / 75 AS chunk_index FROM changed_rows) AS numbered
    GROUP BY chunk_index ORDER BY chunk_index;
    RETURN NULL;
END $$
"""

# The messages of a broadcast have their own channel, so that they delay no reply in an alert. Its
# entries are `user_id/id`, so that a process loads only the messages of its own sockets.
NOTIFY_CREATED_MESSAGES = """
CREATE FUNCTION notify_created_messages() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify(channel, string_agg(entry, ','))
    FROM (
        SELECT
            CASE WHEN is_broadcast THEN 'message_broadcast' ELSE 'message_created' END AS channel,
            CASE WHEN is_broadcast THEN user_id || '/' || id ELSE id END AS entry,
            (row_number() OVER () - 1) / 50 AS chunk_index
        FROM changed_rows,
             LATERAL (SELECT kind IN ('warning', 'reminder', 'all_clear') AS is_broadcast) AS flags
    ) AS numbered
    GROUP BY channel, chunk_index ORDER BY chunk_index;
    RETURN NULL;
END $$
"""

NOTIFY_WARNING_SHARED = """
CREATE FUNCTION notify_warning_shared() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('warning_changed', NEW.warning_id::text);
    RETURN NULL;
END $$
"""

NOTIFY_ACCESS_REVOKED = """
CREATE FUNCTION notify_access_revoked() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('access_revoked', OLD.id::text);
    RETURN NULL;
END $$
"""

COPY_LATEST_POSITIONS = """
CREATE FUNCTION copy_latest_positions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO latest_positions AS latest
        (user_id, id, lat, lng, accuracy_m, country_code, recorded_at, reason)
    SELECT DISTINCT ON (user_id)
        user_id, id, lat, lng, accuracy_m, country_code, recorded_at, reason
    FROM changed_rows ORDER BY user_id, recorded_at DESC
    ON CONFLICT (user_id) DO UPDATE SET
        id = excluded.id, lat = excluded.lat, lng = excluded.lng, accuracy_m = excluded.accuracy_m,
        country_code = excluded.country_code, recorded_at = excluded.recorded_at,
        reason = excluded.reason
    WHERE latest.recorded_at < excluded.recorded_at;
    RETURN NULL;
END $$
"""

TRIGGERS = [
    """assign_client BEFORE INSERT ON emergency_alerts
       FOR EACH ROW WHEN (NEW.client_id IS NULL) EXECUTE FUNCTION assign_client_id()""",
    """copy_latest AFTER INSERT ON location_points REFERENCING NEW TABLE AS changed_rows
       FOR EACH STATEMENT EXECUTE FUNCTION copy_latest_positions()""",
    """assign_sequence BEFORE INSERT ON messages
       FOR EACH ROW EXECUTE FUNCTION assign_message_sequence()""",
    """notify_insert AFTER INSERT ON messages REFERENCING NEW TABLE AS changed_rows
       FOR EACH STATEMENT EXECUTE FUNCTION notify_created_messages()""",
    # A message of kind `warning` is inserted together with its thread, whose time is then current.
    """update_thread AFTER INSERT ON messages
       FOR EACH ROW WHEN (NEW.kind <> 'warning') EXECUTE FUNCTION update_last_message_time()""",
    """notify_insert AFTER INSERT ON warnings REFERENCING NEW TABLE AS changed_rows
       FOR EACH STATEMENT EXECUTE FUNCTION notify_changed_rows('warning_changed')""",
    """notify_update AFTER UPDATE ON warnings REFERENCING NEW TABLE AS changed_rows
       FOR EACH STATEMENT EXECUTE FUNCTION notify_changed_rows('warning_changed')""",
    """notify_insert AFTER INSERT ON warning_clients
       FOR EACH ROW EXECUTE FUNCTION notify_warning_shared()""",
    """notify_insert AFTER INSERT ON emergency_alerts REFERENCING NEW TABLE AS changed_rows
       FOR EACH STATEMENT EXECUTE FUNCTION notify_changed_rows('alert_changed')""",
    """notify_update AFTER UPDATE ON emergency_alerts REFERENCING NEW TABLE AS changed_rows
       FOR EACH STATEMENT EXECUTE FUNCTION notify_changed_rows('alert_changed')""",
    """notify_revocation AFTER DELETE ON user_sessions
       FOR EACH ROW EXECUTE FUNCTION notify_access_revoked()""",
    """notify_revocation AFTER UPDATE OF active ON users
       FOR EACH ROW WHEN (NOT NEW.active) EXECUTE FUNCTION notify_access_revoked()""",
    """notify_revocation AFTER UPDATE OF active ON client_companies
       FOR EACH ROW WHEN (NOT NEW.active) EXECUTE FUNCTION notify_access_revoked()""",
    """notify_revocation AFTER UPDATE OF revoked_at OR DELETE ON staff_members
       FOR EACH ROW EXECUTE FUNCTION notify_access_revoked()""",
]


def upgrade() -> None:
    for function in (
        COPY_LATEST_POSITIONS,
        ASSIGN_CLIENT_ID,
        ASSIGN_MESSAGE_SEQUENCE,
        UPDATE_LAST_MESSAGE_TIME,
        NOTIFY_CHANGED_ROWS,
        NOTIFY_CREATED_MESSAGES,
        NOTIFY_WARNING_SHARED,
        NOTIFY_ACCESS_REVOKED,
    ):
        op.execute(function)
    for trigger in TRIGGERS:
        op.execute(f"CREATE TRIGGER {trigger}")
