"""Development defaults of the settings that a deployment must provide."""

import os

from havenline.core.settings import Settings


def create_dev_settings(database_url: str, smtp_port: int) -> Settings:
    return Settings(
        database_url=database_url,
        secret_key=os.environ.get("SECRET_KEY", "development-only-secret-key-0123456789"),
        smtp_url=f"smtp://127.0.0.1:{smtp_port}",
        mail_from="Havenline <no-reply@havenline.example>",
    )
