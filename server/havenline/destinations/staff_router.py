"""Assessments and advice are shared by all clients: any staff member reads, operators write."""

import asyncio
from typing import Annotated

from fastapi import APIRouter, Body, Depends, Query, UploadFile

from havenline.core.dependencies import Database
from havenline.core.schemas import CountryCode
from havenline.destinations import advice_sources, service
from havenline.destinations.advice_import import AdviceDocument, convert_advice, parse_advice_file
from havenline.destinations.countries import reject_other_country
from havenline.destinations.risk_import import parse_risk_file
from havenline.destinations.schemas import (
    AdviceRead,
    AdviceSourceList,
    AdviceSourceRead,
    AdviceSourceWrite,
    CountryList,
    RiskRead,
    RiskRecord,
    RiskWrite,
    StaffAdviceRead,
)
from havenline.imports.files import read_upload
from havenline.staff.dependencies import get_current_operator, get_current_staff

router = APIRouter(prefix="/staff", tags=["staff"], dependencies=[Depends(get_current_staff)])

OPERATOR_ONLY = [Depends(get_current_operator)]

AllowOtherCountry = Annotated[bool, Query(alias="allowOtherCountry")]


@router.get("/countries")
async def list_staff_countries(db: Database) -> CountryList:
    return CountryList(items=await service.list_countries(db))


@router.get("/countries/{code}/risk")
async def get_staff_risk(code: CountryCode, db: Database) -> RiskRead:
    return await service.get_risk(db, code)


@router.put("/countries/{code}/risk", dependencies=OPERATOR_ONLY)
async def replace_risk(code: CountryCode, risk: RiskWrite, db: Database) -> RiskRead:
    reject_other_country(code, risk.country_code)
    return await service.store_risk(db, RiskRecord.model_validate(dict(risk, country_code=code)))


@router.post("/countries/{code}/risk/import", dependencies=OPERATOR_ONLY)
async def import_risk(code: CountryCode, file: UploadFile, db: Database) -> RiskRead:
    record = await asyncio.to_thread(parse_risk_file, await read_upload(file), code)
    reject_other_country(code, record.country_code)
    return await service.store_risk(db, record)


@router.delete("/countries/{code}/risk", status_code=204, dependencies=OPERATOR_ONLY)
async def delete_risk(code: CountryCode, db: Database) -> None:
    await service.delete_risk(db, code)


@router.get("/countries/{code}/advice")
async def get_staff_advice(code: CountryCode, db: Database) -> AdviceRead:
    return await service.get_advice(db, code)


@router.put("/countries/{code}/advice", dependencies=OPERATOR_ONLY)
async def replace_advice(
    code: CountryCode,
    document: Annotated[AdviceDocument, Body()],
    db: Database,
    allow_other_country: AllowOtherCountry = False,
) -> StaffAdviceRead:
    record = await asyncio.to_thread(
        convert_advice, document, code, allow_other_country=allow_other_country
    )
    return await service.store_advice(db, record)


@router.post("/countries/{code}/advice/import", dependencies=OPERATOR_ONLY)
async def import_advice(
    code: CountryCode,
    file: UploadFile,
    db: Database,
    allow_other_country: AllowOtherCountry = False,
) -> StaffAdviceRead:
    record = await asyncio.to_thread(
        parse_advice_file, await read_upload(file), code, allow_other_country=allow_other_country
    )
    return await service.store_advice(db, record)


@router.delete("/countries/{code}/advice", status_code=204, dependencies=OPERATOR_ONLY)
async def delete_advice(code: CountryCode, db: Database) -> None:
    await service.delete_advice(db, code)


@router.get("/advice-sources", dependencies=OPERATOR_ONLY)
async def list_advice_sources(db: Database) -> AdviceSourceList:
    return AdviceSourceList(items=await advice_sources.list_sources(db))


@router.put("/advice-sources/{code}", dependencies=OPERATOR_ONLY)
async def replace_advice_source(
    code: CountryCode, source: AdviceSourceWrite, db: Database
) -> AdviceSourceRead:
    return await advice_sources.store_source(db, code, source.slug)


@router.delete("/advice-sources/{code}", status_code=204, dependencies=OPERATOR_ONLY)
async def delete_advice_source(code: CountryCode, db: Database) -> None:
    await advice_sources.delete_source(db, code)
