"""Emergency numbers of the countries for which no operator has written any.

Source: the short-number metadata of Google's libphonenumber (Apache License 2.0), read with
`ShortNumberInfo.isEmergencyNumber` from npm google-libphonenumber 3.2.49. It does not say which
service a number reaches, so only the three internationally known numbers are used.
"""

from functools import cache

from havenline.destinations.schemas import EmergencyNumber

COUNTRY_CODES_BY_NUMBER = {
    "112": """
        AD AE AL AO AT AU AX AZ BE BG BI BJ BQ BR BT BW BY CA CC CH CO CR CW CX CY CZ DE DK DO DZ
        EC EE ER ES FI FO FR GB GE GG GI GL GR HK HR HU ID IE IL IN IR IS IT JE JM JO KE KP KR KW
        KZ LB LI LK LS LT LU LV MC MD ME MK MQ MT MY NL NO NP NR PH PK PL PT RE RO RS RU RW SA SE
        SI SJ SK ST SY TJ TL TR TW TZ UA US VA VE VU XK YT ZA ZM ZW
    """,
    "911": """
        AG AI AR AS AW BB BM BQ BR BS BW BZ CA CL CR CW DM DO EC ET FJ FM GD GU GY IR JM JO KN KY
        LC LR MH MP MS MX NF NL PA PH PR PW PY SA SH SV TC TO TV US UY VC VE VG VI WS
    """,
    "999": """
        AE AG BD BH BW CK DM FK GB GG GH HK IE IM JE KE KN LB LC MO MS MU MW MY NU PL QA SA SB SC
        SD SG SH SL SO SS SZ TC TO TT TZ UG VC VG WS ZM ZW
    """,
}


@cache
def get_default_numbers(country_code: str) -> tuple[EmergencyNumber, ...]:
    return tuple(
        EmergencyNumber(label="Emergency", number=number)
        for number, country_codes in COUNTRY_CODES_BY_NUMBER.items()
        if country_code in country_codes.split()
    )
