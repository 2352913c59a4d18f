"""Everything that the worker runs. Each worker process runs every job, so jobs claim their rows."""

from datetime import timedelta
from typing import Any

from havenline.alerts.acknowledgement import acknowledge_answered_alerts
from havenline.alerts.escalation import escalate_overdue_alerts
from havenline.alerts.notices import ALERT_TASKS
from havenline.core.scheduling import PeriodicJob, create_transactional_job
from havenline.outbox.service import OutboxTask

OUTBOX_TASKS: list[OutboxTask[Any]] = [
    *ALERT_TASKS,
]

PERIODIC_JOBS: list[PeriodicJob] = [
    create_transactional_job(acknowledge_answered_alerts, timedelta(seconds=2)),
    create_transactional_job(escalate_overdue_alerts, timedelta(seconds=1)),
]
