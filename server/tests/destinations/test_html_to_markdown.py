import html

import pytest
from bs4 import BeautifulSoup
from hypothesis import given, settings
from hypothesis import strategies as st
from markdown_it import MarkdownIt

from havenline.destinations.html_to_markdown import convert_html_to_markdown

BASE_URL = "https://advice.example/kenya/health"

CONVERSIONS = {
    "heading": ("<h3>Crime <abbr>UN</abbr></h3>", "### Crime UN"),
    "paragraphs": ("<p>One\n two</p><p>Three</p>", "One two\n\nThree"),
    "emphasis": ("<p>Do<strong> not </strong>go</p>", "Do **not** go"),
    "line break": ("<p>Embassy<br>Nairobi</p>", "Embassy  \nNairobi"),
    "nested list": ("<ul><li>A<ul><li>B</li></ul></li><li>C</li></ul>", "- A\n\n  - B\n- C"),
    "ordered list": ('<ol start="3"><li>A</li><li>B</li></ol>', "3. A\n4. B"),
    "omitted end tags": ("<ul><li>A<li>B<li>C</ul>", "- A\n- B\n- C"),
    "callout": ('<div class="call-to-action"><p>Leave</p></div>', "> Leave"),
    "relative link": ('<a href="/visa">Visa</a>', "[Visa](https://advice.example/visa)"),
    "fragment link": ('<a href="#water">Water</a>', f"[Water]({BASE_URL}#water)"),
    "telephone link": ('<a href="tel:+254 20">Call</a>', "[Call](tel:+254%2020)"),
    "script link": ('<a href="javascript:run()">Run</a>', "Run"),
    "image": ('<img src="/map.png" alt="Map">', "[Map](https://advice.example/map.png)"),
    "script and comment": ("<script>run()</script><!-- draft --><p>Text</p>", "Text"),
    "unknown tag": ("<p><mark>Text</mark></p>", "Text"),
    "table": (
        "<table><caption>Fees</caption><tr><th>A</th><th>B</th></tr><tr><td>1|2</td></tr></table>",
        "Fees\n\n| A | B |\n| --- | --- |\n| 1\\|2 |  |",
    ),
    "merged cells": (
        '<table><tr><td rowspan="2">A</td><td>B</td></tr><tr><td>C</td></tr></table>',
        "| A | B |\n| --- | --- |\n| A | C |",
    ),
}


@pytest.mark.parametrize(("source", "expected"), CONVERSIONS.values(), ids=CONVERSIONS)
def test_html_converts_to_markdown(source, expected):
    assert convert_html_to_markdown(source, BASE_URL) == expected


def test_relative_link_without_base_url_becomes_text():
    assert convert_html_to_markdown('<a href="/visa">Visa</a>') == "Visa"


def test_deep_nesting_is_refused():
    with pytest.raises(ValueError, match="nesting"):
        convert_html_to_markdown("<div>" * 2000)


def test_wide_table_is_refused():
    with pytest.raises(ValueError, match="columns"):
        convert_html_to_markdown('<table><tr><td colspan="500">A</td></tr></table>')


@settings(derandomize=True, max_examples=200, deadline=None, database=None)
@given(st.text(alphabet="ab1 .)(#>=+-*_[]`<|~&;!\\:", max_size=20))
def test_text_that_resembles_markdown_renders_unchanged(text):
    markdown = convert_html_to_markdown(f"<p>{html.escape(text)}</p>")

    rendered = BeautifulSoup(MarkdownIt().render(markdown), "html.parser")

    assert rendered.get_text().split() == text.split()
