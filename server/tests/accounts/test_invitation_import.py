import json

import pytest

from havenline.accounts.models import Invitation
from tests.support.import_files import build_workbook_file

EXPECTED_EMAILS = ["ada@northwind.example", "ben@northwind.example"]


@pytest.fixture
def import_text(cli, client_company, tmp_path):
    async def run_import(text, *options):
        path = tmp_path / "staff.csv"
        path.write_text(text)
        return await cli.run_command(
            "import-invitations", path, "--client-id", client_company.id, *options
        )

    return run_import


async def list_invited_emails(database):
    return sorted(invitation.email for invitation in await database.list_rows(Invitation))


@pytest.mark.parametrize(
    "text",
    [
        "Name,Email\nAda,ada@northwind.example\nBen,ben@northwind.example\n",
        "Staff list\n\nNAME;E-MAIL\nAda; ADA@northwind.example \n\nBen;ben@northwind.example",
        "ada@northwind.example\nBen Ode <ben@northwind.example>\n",
        "Email,Work Email\na@x.example,ada@northwind.example\nb@x.example,ben@northwind.example",
    ],
)
async def test_csv_variants_give_the_same_invitations(import_text, database, text):
    result = await import_text(text)

    assert (result.exit_code, await list_invited_emails(database)) == (0, EXPECTED_EMAILS)


async def test_each_row_gets_a_result(import_text):
    result = await import_text("Email\nada@northwind.example\nben@mail.example\n")

    assert result.exit_code == 1
    assert "Invited ada@northwind.example" in result.stdout
    assert "Row 3 (ben@mail.example) rejected: email is not in the client's" in result.stderr


async def test_a_dry_run_prints_the_addresses_and_stores_nothing(import_text, database):
    result = await import_text("Email\nAda@northwind.example\n", "--dry-run")

    assert json.loads(result.stdout) == [{"email": "ada@northwind.example"}]
    assert await list_invited_emails(database) == []


async def test_a_missing_column_is_named(import_text):
    result = await import_text("Name,Phone\nAda,123\n")

    assert "has no email column" in result.stderr


async def test_a_workbook_is_imported_by_upload(operator, client_company, database):
    rows = [["Work e-mail"], *([email] for email in EXPECTED_EMAILS), ["unknown"]]
    file = build_workbook_file(Staff=rows)

    response = await operator.post(
        "/staff/invitations/import",
        data={"clientId": str(client_company.id)},
        files={"file": (file.name, file.content)},
    )

    assert [rejection["row"] for rejection in response.json()["rejections"]] == [4]
    assert await list_invited_emails(database) == EXPECTED_EMAILS
