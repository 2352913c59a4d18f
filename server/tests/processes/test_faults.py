from dataclasses import astuple

import pytest

from benchmarks.faults.cluster import FaultKind
from benchmarks.faults.run import run_faults
from benchmarks.support.database import terminate_connections


@pytest.fixture(autouse=True)
async def release_pooled_connections(settings):
    """The fault run's four processes need 82 of PostgreSQL's default 100 connections.

    The pools of the session's own server and fixtures keep up to 31 after earlier tests.
    """
    await terminate_connections(settings)


async def test_no_fault_loses_an_alert_a_mail_or_a_message():
    report = await run_faults(seed=1, alert_count=80, fault_count=len(FaultKind))

    assert not any(astuple(report.violations)), report
    assert (report.alert_count, report.alert_mail_count, report.message_count) == (80, 160, 160)
