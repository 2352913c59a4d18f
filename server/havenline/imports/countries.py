"""Looks up a country by its ISO 3166-1 code, or by its English or German name."""

import gettext
import re
import unicodedata
from functools import cache

import pycountry

from havenline.core.schemas import KOSOVO_COUNTRY_CODE

# Common names that ISO 3166 does not list.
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


def find_country_code(code_or_name: str) -> str | None:
    return build_country_index().get(normalize_country_name(code_or_name))
