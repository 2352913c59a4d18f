"""Converts a publisher's HTML to the Markdown that the app renders."""

import re
import textwrap
from collections.abc import Iterable
from itertools import groupby
from urllib.parse import quote, urljoin

from bs4 import BeautifulSoup
from bs4.element import NavigableString, PageElement, PreformattedString, Tag

MAX_NESTING_DEPTH = 50
MAX_COLUMN_COUNT = 20

IGNORED_TAGS = ["head", "script", "style", "svg", "template"]
HEADING_TAGS = {"h1", "h2", "h3", "h4", "h5", "h6"}
BLOCK_TAGS = HEADING_TAGS | {
    "address", "article", "aside", "blockquote", "body", "caption", "dd", "details", "div", "dl",
    "dt", "figcaption", "figure", "footer", "header", "hr", "html", "li", "main", "nav", "ol", "p",
    "pre", "section", "summary", "table", "td", "th", "tr", "ul",
}  # fmt: skip
EMPHASIS_MARKERS = {"b": "**", "strong": "**", "em": "*", "i": "*", "del": "~~", "s": "~~"}
CALLOUT_CLASSES = {"application-notice", "call-to-action"}
# For each tag, the open tags that it ends. HTML lets authors omit those end tags.
IMPLIED_END_TAGS = {
    "li": {"li"},
    "p": {"p"},
    "td": {"td", "th"},
    "th": {"td", "th"},
    "tr": {"td", "th", "tr"},
}

ALLOWED_URL_PATTERN = re.compile(r"https?://|tel:|mailto:", re.IGNORECASE)
INLINE_SYNTAX_PATTERN = re.compile(r"[\\`*_\[\]<|~]|&(?=#?\w+;)|!$")
LINE_START_SYNTAX_PATTERN = re.compile(r"^(\d+(?=[.)](?: |$))|(?=[#>=+-]))", re.MULTILINE)
HARD_BREAK = "  \n"


def convert_html_to_markdown(html: str, base_url: str = "") -> str:
    """Relative links resolve against `base_url`. Raises ValueError if a limit is exceeded."""
    document = BeautifulSoup(html, "html.parser")
    for tag in document.find_all(IGNORED_TAGS):
        tag.extract()
    for tag in document.find_all(list(IMPLIED_END_TAGS)):
        while tag.parent and tag.parent.name in IMPLIED_END_TAGS[tag.name]:
            tag.parent.insert_after(tag)
    reject_deep_nesting(document)
    return render_blocks(document.children, base_url)


def reject_deep_nesting(document: Tag) -> None:
    tags = [document]
    for _depth in range(MAX_NESTING_DEPTH):
        tags = [child for tag in tags for child in tag.children if isinstance(child, Tag)]
    if tags:
        raise ValueError(f"HTML nesting reaches the limit of {MAX_NESTING_DEPTH} levels")


def is_block(node: PageElement) -> bool:
    return isinstance(node, Tag) and node.name in BLOCK_TAGS


def render_blocks(nodes: Iterable[PageElement], base_url: str) -> str:
    blocks: list[str] = []
    for are_blocks, group in groupby(nodes, is_block):
        if are_blocks:
            blocks.extend(render_block(tag, base_url) for tag in group if isinstance(tag, Tag))
        else:
            text = HARD_BREAK.join(render_lines(group, base_url))
            blocks.append(LINE_START_SYNTAX_PATTERN.sub(r"\1\\", text))
    return "\n\n".join(filter(None, blocks))


def render_block(tag: Tag, base_url: str) -> str:
    if tag.name in HEADING_TAGS:
        text = " ".join(render_lines(tag.children, base_url))
        return text and f"{'#' * int(tag.name[1])} {text}"
    if tag.name in ("ol", "ul"):
        return render_list(tag, base_url)
    if tag.name == "table":
        return render_table(tag, base_url)
    if tag.name == "hr":
        return "---"
    content = render_blocks(tag.children, base_url)
    is_callout = CALLOUT_CLASSES.intersection(tag.get_attribute_list("class"))
    if tag.name == "blockquote" or is_callout:
        return textwrap.indent(content, "> ", predicate=lambda _line: True)
    return content


def get_count_attribute(tag: Tag, name: str) -> int:
    value = str(tag.get(name, ""))
    return int(value) if re.fullmatch(r"[1-9][0-9]{0,3}", value) else 1


def render_list(tag: Tag, base_url: str) -> str:
    contents = filter(None, (render_blocks([child], base_url) for child in tag.children))
    items = []
    for number, content in enumerate(contents, start=get_count_attribute(tag, "start")):
        marker = f"{number}. " if tag.name == "ol" else "- "
        items.append(marker + textwrap.indent(content, " " * len(marker)).lstrip())
    return "\n".join(items)


def read_table_rows(table: Tag, base_url: str) -> list[list[str]]:
    """Markdown has no merged cells, so a merged cell's text repeats in each position it covers."""
    row_tags = [row for row in table.find_all("tr") if row.find_parent("table") is table]
    rows: list[dict[int, str]] = [{} for _row_tag in row_tags]
    for row_index, row_tag in enumerate(row_tags):
        start = 0
        for cell in row_tag.find_all(["td", "th"], recursive=False):
            while start in rows[row_index]:
                start += 1
            end = start + get_count_attribute(cell, "colspan")
            if end > MAX_COLUMN_COUNT:
                raise ValueError(f"an HTML table exceeds the limit of {MAX_COLUMN_COUNT} columns")
            text = " ".join(render_lines(cell.children, base_url))
            for row in rows[row_index : row_index + get_count_attribute(cell, "rowspan")]:
                row.update(dict.fromkeys(range(start, end), text))
    column_count = max((max(row) + 1 for row in rows if row), default=0)
    return [[row.get(index, "") for index in range(column_count)] for row in rows if row]


def render_table(table: Tag, base_url: str) -> str:
    caption = render_blocks(table.find_all("caption", recursive=False), base_url)
    rows = read_table_rows(table, base_url)
    if not rows:
        return render_blocks(table.children, base_url)
    rows.insert(1, ["---"] * len(rows[0]))
    lines = "\n".join(f"| {' | '.join(row)} |" for row in rows)
    return f"{caption}\n\n{lines}".lstrip()


def render_lines(nodes: Iterable[PageElement], base_url: str) -> list[str]:
    """Return the non-empty lines of inline content, which `<br>` separates."""
    text = "".join(render_inline(node, base_url) for node in nodes)
    return [" ".join(line.split()) for line in text.split("\n") if line.strip()]


def escape_text(text: str) -> str:
    return INLINE_SYNTAX_PATTERN.sub(r"\\\g<0>", re.sub(r"\s+", " ", text))


def render_inline(node: PageElement, base_url: str) -> str:
    if not isinstance(node, Tag):
        is_text = isinstance(node, NavigableString) and not isinstance(node, PreformattedString)
        return escape_text(str(node)) if is_text else ""
    if node.name == "br":
        return "\n"
    if node.name == "img":
        # The app loads no images, so the description links to the image unless it is in a link.
        description = escape_text(str(node.get("alt", "")))
        return (
            description
            if node.find_parent("a")
            else render_link(description, node.get("src"), base_url)
        )
    text = "".join(render_inline(child, base_url) for child in node.children)
    if node.name == "a":
        return render_link(text, node.get("href"), base_url)
    if marker := EMPHASIS_MARKERS.get(node.name):
        return wrap_text(text, marker, marker)
    return f"\n{text}\n" if is_block(node) else text


def wrap_text(text: str, prefix: str, suffix: str) -> str:
    """Markdown delimiters must touch the text, so surrounding whitespace stays outside them."""
    content = text.strip()
    return text.replace(content, f"{prefix}{content}{suffix}", 1) if content else text


def render_link(text: str, target: object, base_url: str) -> str:
    """Return plain `text` if `target` does not resolve to an http(s), tel or mailto URL."""
    try:
        url = urljoin(base_url, str(target).strip()) if target else ""
    except ValueError:
        return text
    if not ALLOWED_URL_PATTERN.match(url):
        return text
    return wrap_text(text, "[", f"]({quote(url, safe='%/:?#@!$&+,;=')})")
