{% extends "layout.html" %}
{% block content %}
{% set text %}{% include "sign_in.txt" %}{% endset %}
{% for paragraph in text.split("\n\n") %}
<p style="margin:0 0 {{ 0 if loop.last else 16 }}px">{{ paragraph }}</p>
{% endfor %}
{% endblock %}
