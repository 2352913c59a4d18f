"""The `travel_advice` document of the GOV.UK Content API."""

from typing import Annotated

from pydantic import ConfigDict, Field, StringConstraints

from havenline.core.schemas import ApiModel, LongText, ShortText, Timestamp
from havenline.destinations.html_to_markdown import convert_html_to_markdown
from havenline.destinations.schemas import (
    MAX_SECTION_COUNT,
    AdviceRecord,
    BodyText,
    SectionWrite,
    WebUrl,
)

SITE_URL = "https://www.gov.uk"
PUBLISHER = "UK Foreign, Commonwealth & Development Office"
ATTRIBUTION = "Contains public sector information licensed under the Open Government Licence v3.0."
WARNINGS_BY_ALERT_STATUS = {
    "avoid_all_travel_to_whole_country": "Avoid all travel to the whole country.",
    "avoid_all_travel_to_parts": "Avoid all travel to parts of the country.",
    "avoid_all_but_essential_travel_to_whole_country": (
        "Avoid all but essential travel to the whole country."
    ),
    "avoid_all_but_essential_travel_to_parts": (
        "Avoid all but essential travel to parts of the country."
    ),
}


class GovUkModel(ApiModel):
    model_config = ConfigDict(alias_generator=None)


class GovUkPart(SectionWrite):
    slug: ShortText = ""


class GovUkCountry(GovUkModel):
    name: ShortText = ""


class GovUkAttachment(GovUkModel):
    url: WebUrl | None = None


class GovUkDetails(GovUkModel):
    country: GovUkCountry = GovUkCountry()
    summary: BodyText = ""
    parts: Annotated[tuple[GovUkPart, ...], Field(max_length=MAX_SECTION_COUNT)]
    alert_status: tuple[ShortText, ...] = ()
    change_description: LongText | None = None
    document: GovUkAttachment | None = None


class GovUkAdvice(GovUkModel):
    """`withdrawn_notice` is an empty object while the advice is current."""

    base_path: Annotated[str, StringConstraints(pattern=r"^(/[\w-]+)*$", max_length=200)] = ""
    public_updated_at: Timestamp
    withdrawn_notice: dict[str, object] | None = None
    details: GovUkDetails


def convert_govuk_advice(advice: GovUkAdvice, country_code: str) -> AdviceRecord:
    details = advice.details
    source_url = SITE_URL + advice.base_path
    summary_parts = [GovUkPart(title="Summary", body=details.summary)] if details.summary else []
    return AdviceRecord(
        country_code=country_code,
        parts=[
            SectionWrite(
                title=part.title,
                body=convert_html_to_markdown(part.body, f"{source_url}/{part.slug}"),
            )
            for part in [*summary_parts, *details.parts]
        ],
        public_updated_at=advice.public_updated_at,
        publisher=PUBLISHER,
        source_url=source_url,
        map_url=details.document.url if details.document else None,
        attribution=ATTRIBUTION,
        warnings=tuple(
            WARNINGS_BY_ALERT_STATUS.get(status, f"{status.replace('_', ' ').capitalize()}.")
            for status in details.alert_status
        ),
        latest_change=details.change_description or None,
        is_withdrawn=bool(advice.withdrawn_notice),
    )
