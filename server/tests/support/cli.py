import asyncio

from typer.testing import CliRunner

from havenline.cli import cli


def build_environment(settings):
    return {
        "DATABASE_URL": str(settings.database_url),
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "SMTP_URL": str(settings.smtp_url),
        "MAIL_FROM": str(settings.mail_from),
    }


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
