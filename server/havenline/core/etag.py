"""Conditional GET for content that the app caches."""

import hashlib
from typing import Annotated

from fastapi import Header, Response
from pydantic import BaseModel

IfNoneMatch = Annotated[str, Header(alias="If-None-Match")]


def create_conditional_response(if_none_match: str, content: BaseModel | str) -> Response:
    """Answer 304 when `if_none_match` names the ETag of `content`, a model or JSON text."""
    body = (content if isinstance(content, str) else content.model_dump_json()).encode()
    etag = f'"{hashlib.sha256(body).hexdigest()[:32]}"'
    headers = {"ETag": etag, "Cache-Control": "private, no-cache"}
    # A substring test also matches a list of ETags and the weak form that proxies produce.
    if etag in if_none_match:
        return Response(status_code=304, headers=headers)
    return Response(body, media_type="application/json", headers=headers)
