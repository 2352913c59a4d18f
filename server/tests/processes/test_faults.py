from dataclasses import astuple

from benchmarks.faults.cluster import FaultKind
from benchmarks.faults.run import run_faults


async def test_no_fault_loses_an_alert_a_mail_or_a_message():
    report = await run_faults(seed=1, alert_count=80, fault_count=len(FaultKind))

    assert not any(astuple(report.violations)), report
    assert (report.alert_count, report.alert_mail_count, report.message_count) == (80, 160, 160)
