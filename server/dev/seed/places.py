"""Fictional hospitals, company places and security areas in Nairobi, Monterrey and Osaka.

Phone numbers are from a range reserved for fiction. The areas describe no real risk.
"""

from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from havenline.clients.models import ClientCompany
from havenline.core.clock import get_current_time
from havenline.places.models import Place, PlaceSource, PlaceType, Ring, SecurityArea


class SamplePlace(NamedTuple):
    country_code: str
    type: PlaceType
    name: str
    coordinates: tuple[float, float]
    address_text: str
    phone: str | None
    notes: str | None


class SampleArea(NamedTuple):
    country_code: str
    level: int
    label: str
    polygon: Ring
    holes: tuple[Ring, ...] = ()
    validity: timedelta | None = None


# The Kenyan hospitals are 2, 5 and 40 km from the preview's default position.
HOSPITALS = [
    SamplePlace(
        "KE",
        PlaceType.HOSPITAL,
        "Parkside Hospital",
        (-1.2756, 36.8316),
        "Third Avenue, Ngara, Nairobi",
        "+44 20 7946 0201",
        "Emergency department open 24 hours",
    ),
    SamplePlace(
        "KE",
        PlaceType.HOSPITAL,
        "Upper Hill Medical Centre",
        (-1.3224, 36.7902),
        "8 Jacaranda Road, Nairobi",
        "+44 20 7946 0202",
        "Open 24 hours. Trauma and intensive care.",
    ),
    SamplePlace(
        "KE",
        PlaceType.HOSPITAL,
        "Thika Road Hospital",
        (-1.0388, 37.0782),
        "Garissa Road, Thika",
        "+44 20 7946 0203",
        "Open 24 hours. Helicopter landing pad.",
    ),
    SamplePlace(
        "MX",
        PlaceType.HOSPITAL,
        "Hospital Cumbre Norte",
        (25.6902, -100.3301),
        "Avenida de los Nogales 410, Monterrey",
        "+44 20 7946 0204",
        "Open 24 hours. English spoken.",
    ),
    SamplePlace(
        "MX",
        PlaceType.HOSPITAL,
        "Clínica Santa Lucía del Valle",
        (25.6512, -100.3588),
        "Calzada del Roble 25, San Pedro Garza García",
        "+44 20 7946 0205",
        "Emergency department open 24 hours",
    ),
    SamplePlace(
        "JP",
        PlaceType.HOSPITAL,
        "Dojima Riverside Hospital",
        (34.6985, 135.4862),
        "2-4-8 Fukushima, Fukushima-ku, Osaka",
        "+44 20 7946 0206",
        "Open 24 hours. Interpreter on request.",
    ),
    SamplePlace(
        "JP",
        PlaceType.HOSPITAL,
        "Uemachi International Clinic",
        (34.6701, 135.5208),
        "6-1-3 Uehommachi, Tennoji-ku, Osaka",
        "+44 20 7946 0207",
        "Monday to Saturday, 8:00 to 20:00",
    ),
]

COMPANY_PLACES = [
    SamplePlace(
        "KE",
        PlaceType.OFFICE,
        "Northwind Nairobi office",
        (-1.29, 36.8293),
        "6th floor, 14 Riverside Drive, Nairobi",
        "+44 20 7946 0123",
        "Guarded 24 hours. Bring your badge.",
    ),
    SamplePlace(
        "KE",
        PlaceType.HOTEL,
        "Jacaranda Garden Suites",
        (-1.27, 36.806),
        "22 Mvuli Lane, Westlands, Nairobi",
        "+44 20 7946 0124",
        "Approved hotel. Airport pick-up on request.",
    ),
    SamplePlace(
        "KE",
        PlaceType.EMBASSY,
        "Nordic consular office",
        (-1.301, 36.819),
        "3 Baobab Close, Upper Hill, Nairobi",
        "+44 20 7946 0125",
        "Monday to Friday, 9:00 to 15:00",
    ),
    SamplePlace(
        "KE",
        PlaceType.OTHER,
        "Assembly point",
        (-1.2965, 36.8035),
        "Sports club car park, Valley Road, Nairobi",
        None,
        "Meet here if the office is evacuated.",
    ),
    SamplePlace(
        "KE",
        PlaceType.OTHER,
        "Northwind equipment depot",
        (-1.268, 36.853),
        "Gate 2, Twelfth Street, Nairobi",
        "+44 20 7946 0127",
        "Daylight visits only, with a company driver.",
    ),
    SamplePlace(
        "MX",
        PlaceType.OFFICE,
        "Northwind Monterrey office",
        (25.6668, -100.3092),
        "Piso 12, Paseo del Acero 300, Monterrey",
        "+44 20 7946 0128",
        "Monday to Friday, 8:00 to 18:00",
    ),
    SamplePlace(
        "MX",
        PlaceType.HOTEL,
        "Hotel Mirador del Río",
        (25.6705, -100.3352),
        "Calle Encinos 77, Monterrey",
        "+44 20 7946 0129",
        "Approved hotel with guarded parking.",
    ),
    SamplePlace(
        "MX",
        PlaceType.EMBASSY,
        "Nordic consulate Monterrey",
        (25.6555, -100.324),
        "Loma Alta 18, Monterrey",
        "+44 20 7946 0130",
        "By appointment",
    ),
    SamplePlace(
        "MX",
        PlaceType.OTHER,
        "Approved car service",
        (25.6868, -100.312),
        "Avenida del Parque 902, Monterrey",
        "+44 20 7946 0131",
        "Book two hours ahead.",
    ),
    SamplePlace(
        "JP",
        PlaceType.OFFICE,
        "Northwind Osaka office",
        (34.6862, 135.5035),
        "18th floor, 3-5-7 Awajimachi, Chuo-ku, Osaka",
        "+44 20 7946 0132",
        "Reception is open from 8:30 to 18:00.",
    ),
    SamplePlace(
        "JP",
        PlaceType.HOTEL,
        "Umeda Garden Hotel",
        (34.7052, 135.499),
        "1-9-2 Shibata, Kita-ku, Osaka",
        "+44 20 7946 0133",
        "Approved hotel",
    ),
    SamplePlace(
        "JP",
        PlaceType.EMBASSY,
        "Nordic consulate Osaka",
        (34.679, 135.4935),
        "1-2-6 Shinmachi, Nishi-ku, Osaka",
        "+44 20 7946 0134",
        "Monday to Friday, 10:00 to 16:00",
    ),
    SamplePlace(
        "JP",
        PlaceType.OTHER,
        "Earthquake assembly point",
        (34.689, 135.519),
        "West lawn, Otemae, Chuo-ku, Osaka",
        None,
        "Meet here once the shaking has stopped.",
    ),
]

AREAS = [
    SampleArea(
        "KE",
        4,
        "Eastern market district",
        [[-1.265, 36.839], [-1.262, 36.857], [-1.279, 36.862], [-1.287, 36.85], [-1.28, 36.838]],
    ),
    SampleArea(
        "KE",
        3,
        "Demonstration route",
        [[-1.306, 36.797], [-1.304, 36.81], [-1.314, 36.815], [-1.321, 36.806], [-1.316, 36.796]],
        validity=timedelta(days=5),
    ),
    SampleArea(
        "KE",
        2,
        "Northern forest trails",
        [[-1.235, 36.812], [-1.231, 36.836], [-1.25, 36.84], [-1.259, 36.826], [-1.253, 36.811]],
        holes=([[-1.236, 36.826], [-1.235, 36.833], [-1.241, 36.834], [-1.242, 36.827]],),
    ),
    SampleArea(
        "MX",
        4,
        "Freight yards",
        [[25.703, -100.32], [25.706, -100.3], [25.694, -100.296], [25.691, -100.317]],
    ),
    SampleArea(
        "MX",
        5,
        "Southern hillside",
        [[25.655, -100.315], [25.657, -100.298], [25.644, -100.294], [25.639, -100.31]],
    ),
    SampleArea(
        "JP",
        2,
        "Flood risk on the lower river",
        [[34.691, 135.468], [34.69, 135.484], [34.678, 135.485], [34.674, 135.467]],
        validity=timedelta(days=90),
    ),
]


def build_place(sample: SamplePlace, source: PlaceSource, client_id: UUID | None = None) -> Place:
    lat, lng = sample.coordinates
    return Place(
        client_id=client_id,
        country_code=sample.country_code,
        type=sample.type,
        source=source,
        name=sample.name,
        lat=lat,
        lng=lng,
        address_text=sample.address_text,
        phone=sample.phone,
        notes=sample.notes,
    )


def build_area(sample: SampleArea) -> SecurityArea:
    return SecurityArea(
        country_code=sample.country_code,
        level=sample.level,
        label=sample.label,
        polygon=sample.polygon,
        holes=list(sample.holes),
        valid_until=get_current_time() + sample.validity if sample.validity else None,
    )


async def seed_provider_places(db: AsyncSession) -> None:
    db.add_all(build_place(sample, PlaceSource.PROVIDER) for sample in HOSPITALS)
    db.add_all(build_area(sample) for sample in AREAS)


async def seed_company_places(db: AsyncSession, client: ClientCompany) -> None:
    db.add_all(build_place(sample, PlaceSource.COMPANY, client.id) for sample in COMPANY_PLACES)
