from havenline.core.schemas import ApiModel, PhoneNumber, RequiredShortText


class EmergencyNumber(ApiModel):
    label: RequiredShortText
    number: PhoneNumber


class CountrySummary(ApiModel):
    """`level` is null for a country that has no assessment."""

    country_code: str
    level: int | None = None
    emergency_numbers: tuple[EmergencyNumber, ...] = ()


class CountryList(ApiModel):
    items: list[CountrySummary]
