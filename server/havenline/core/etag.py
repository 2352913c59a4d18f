"""Conditional GET for content that the app caches."""

import hashlib

from fastapi import Request, Response
from pydantic import BaseModel


def create_conditional_response(request: Request, content: BaseModel) -> Response:
    """Answer 304 when the request's If-None-Match names the ETag of `content`, else 200."""
    body = content.model_dump_json().encode()
    etag = f'"{hashlib.sha256(body).hexdigest()[:32]}"'
    headers = {"ETag": etag, "Cache-Control": "private, no-cache"}
    # A substring test also matches a list of ETags and the weak form that proxies produce.
    if etag in request.headers.get("If-None-Match", ""):
        return Response(status_code=304, headers=headers)
    return Response(body, media_type="application/json", headers=headers)
