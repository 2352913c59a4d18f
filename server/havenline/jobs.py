"""Everything that the worker runs. Each worker process runs every job, so jobs claim their rows."""

from datetime import timedelta
from typing import Any

from havenline.accounts.mail import ACCOUNT_TASKS
from havenline.accounts.retention import delete_expired_auth_records
from havenline.accounts.sessions import delete_ended_sessions
from havenline.alerts.acknowledgement import acknowledge_answered_alerts
from havenline.alerts.escalation import escalate_overdue_alerts
from havenline.alerts.notices import ALERT_TASKS
from havenline.alerts.sql_intake import complete_inserted_alerts
from havenline.check_in_timers.expiry import delete_old_timers, expire_overdue_timers
from havenline.check_in_timers.unregistration import TIMER_UNREGISTRATION_TASK
from havenline.core.scheduling import PeriodicJob, create_transactional_job
from havenline.destinations.advice_refresh import ADVICE_REFRESH_JOB
from havenline.locations.retention import LOCATION_RETENTION_JOB
from havenline.messages.fallback_mail import FALLBACK_MAIL_TASK, queue_fallback_mails
from havenline.outbox.service import OutboxTask
from havenline.unregistration.service import DEFERRED_ERASURE_JOB
from havenline.warnings.follow_up import WARNING_JOBS
from havenline.warnings.notices import OFFICER_NOTICE_TASK

OUTBOX_TASKS: list[OutboxTask[Any]] = [
    *ACCOUNT_TASKS,
    *ALERT_TASKS,
    FALLBACK_MAIL_TASK,
    OFFICER_NOTICE_TASK,
    TIMER_UNREGISTRATION_TASK,
]

PERIODIC_JOBS: list[PeriodicJob] = [
    ADVICE_REFRESH_JOB,
    DEFERRED_ERASURE_JOB,
    LOCATION_RETENTION_JOB,
    create_transactional_job(acknowledge_answered_alerts, timedelta(seconds=2)),
    create_transactional_job(complete_inserted_alerts, timedelta(seconds=2)),
    create_transactional_job(delete_ended_sessions, timedelta(seconds=2)),
    create_transactional_job(delete_expired_auth_records, timedelta(minutes=10)),
    create_transactional_job(escalate_overdue_alerts, timedelta(seconds=1)),
    create_transactional_job(queue_fallback_mails, timedelta(seconds=2)),
    *WARNING_JOBS,
    PeriodicJob("expire_overdue_timers", expire_overdue_timers, timedelta(seconds=1)),
    create_transactional_job(delete_old_timers, timedelta(hours=1)),
]
