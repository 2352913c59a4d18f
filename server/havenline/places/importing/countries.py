"""Countries as files state them: by ISO 3166 code, or by English or German name."""

import gettext
import re
import unicodedata
from functools import cache
from typing import Annotated

import pycountry
from pydantic import AfterValidator

from havenline.core.schemas import KOSOVO_COUNTRY_CODE

COUNTRY_COLUMNS = [
    *("country code", "country", "iso2", "iso a2", "iso3", "iso a3", "iso code", "iso"),
    *("country name", "addr country", "land", "iso 3166 2", "geo subdivision", "subdivision code"),
]
SUBDIVISION_CODE_PATTERN = re.compile(r"([A-Z]{2})-[A-Z0-9]{1,3}", re.IGNORECASE)

# Everyday names that ISO 3166 does not list.
ALTERNATIVE_NAMES = {
    "AE": ["UAE"],
    "BN": ["Brunei"],
    "CD": ["DR Congo", "DRC", "Democratic Republic of the Congo", "Congo-Kinshasa"],
    "CG": ["Congo-Brazzaville"],
    "CI": ["Ivory Coast"],
    "CV": ["Cape Verde"],
    "FM": ["Micronesia"],
    "GB": ["UK", "Great Britain", "England", "Scotland", "Wales", "Northern Ireland"],
    "MM": ["Burma"],
    "MO": ["Macau"],
    "PS": ["Palestine"],
    "RU": ["Russia", "Russland"],
    "SZ": ["Swaziland"],
    "TL": ["East Timor"],
    "TR": ["Turkey"],
    "VA": ["Vatican", "Vatican City"],
    KOSOVO_COUNTRY_CODE: [KOSOVO_COUNTRY_CODE, "XKX", "Kosovo"],
}


def normalize_country_name(name: str) -> str:
    decomposed_name = unicodedata.normalize("NFKD", name.casefold()).replace("&", "and")
    return re.sub(r"^the |\W", "", decomposed_name)


@cache
def build_country_index() -> dict[str, str]:
    german = gettext.translation("iso3166-1", pycountry.LOCALES_DIR, languages=["de"])
    codes = {name: code for code, names in ALTERNATIVE_NAMES.items() for name in names}
    for country in pycountry.countries:
        fields = dict(country)
        names = [fields[key] for key in ("name", "common_name", "official_name") if key in fields]
        for name in (country.alpha_2, country.alpha_3, *names, *map(german.gettext, names)):
            codes[name] = country.alpha_2
    return {normalize_country_name(name): code for name, code in codes.items()}


def find_country_code(text: str) -> str | None:
    subdivision = SUBDIVISION_CODE_PATTERN.fullmatch(text)
    return build_country_index().get(
        normalize_country_name(subdivision[1] if subdivision else text)
    )


def parse_country(text: str) -> str:
    code = find_country_code(text)
    if code is None:
        raise ValueError(f"country {text[:60]!r} is not an ISO 3166 code or a country name")
    return code


def resolve_country(text: str, default_code: str | None) -> str:
    if text:
        return parse_country(text)
    if default_code is None:
        raise ValueError("country is missing; add it or set the country option")
    return default_code


def find_outline_country(name: str, feature_id: str) -> str | None:
    """Recognise a country's outline. The id must agree, because "Georgia" is also a US state."""
    country = pycountry.countries.get(alpha_2=find_country_code(name) or "")
    if country and feature_id.zfill(3) in (country.numeric, country.alpha_3):
        return str(country.alpha_2)
    return None


CountryCodeOrName = Annotated[str, AfterValidator(parse_country)]
