import asyncio

from typer.testing import CliRunner

from benchmarks.support.processes import build_environment
from havenline.cli import cli


class Cli:
    def __init__(self, settings):
        self.environment = build_environment(settings)

    async def run_command(self, *arguments):
        """Run in a thread, because a command starts its own event loop."""
        return await asyncio.to_thread(
            CliRunner().invoke,
            cli,
            [str(argument) for argument in arguments],
            env=self.environment,
            catch_exceptions=False,
        )
