"""Sends the inputs of `build_inputs`, including values that an HTTP client refuses to encode."""

import json
from dataclasses import dataclass
from urllib.parse import quote

RAW_JSON_PLACEHOLDER = "<raw JSON>"


@dataclass(frozen=True)
class RawJson:
    """Text that is inserted into a JSON document without quoting."""

    text: str

    def __str__(self):
        return self.text


def encode_text(value):
    return str(value).encode(errors="surrogatepass")


def encode_json(document):
    raw_values = []

    def insert_placeholder(value):
        raw_values.append(value)
        return RAW_JSON_PLACEHOLDER

    text = json.dumps(document, default=insert_placeholder)
    for value in raw_values:
        text = text.replace(json.dumps(RAW_JSON_PLACEHOLDER), value.text, 1)
    return text


def encode_file(content):
    if isinstance(content, dict) and "markdown" in content:
        front_matter = encode_json(content["frontMatter"])
        return "upload.md", encode_text(f"---\n{front_matter}\n---\n{content['markdown']}")
    if isinstance(content, dict):
        return "upload.json", encode_json(content).encode()
    if isinstance(content, list):
        rows = [row if isinstance(row, list) else [row] for row in content]
        return "upload.csv", b"\n".join(b",".join(map(encode_text, row)) for row in rows)
    return "upload", encode_text(content)


def encode_url_component(value):
    # The HTTP client limits a URL to 64 KiB.
    return quote(encode_text(value)[:10_000], safe="")


def build_url(operation, inputs):
    path_values = {name: encode_url_component(value) for name, value in inputs["path"].items()}
    query = "&".join(
        f"{name}={encode_url_component(item)}"
        for name, value in inputs["query"].items()
        for item in (value if isinstance(value, list) else [value])
        if item is not None
    )
    return f"{operation.path.format_map(path_values)}?{query}"


async def send_inputs(caller, operation, inputs):
    options = {}
    if "json" in inputs:
        options["content"] = encode_json(inputs["json"])
        options["headers"] = {"Content-Type": "application/json"}
    if "form" in inputs:
        options["files"] = {
            name: encode_file(value) if name == "file" else (None, encode_text(value))
            for name, value in inputs["form"].items()
            if value is not None
        }
    return await caller.request(operation.method, build_url(operation, inputs), **options)
