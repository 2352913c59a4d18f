{% extends "layout.html" %}
{% block header_color %}{{ "#B91C1C" if is_urgent else super() }}{% endblock %}
{% block content %}
<p style="margin:0 0 16px">{{ explanation }}</p>
<table width="100%" cellpadding="0" cellspacing="0">
  {% for label, value in facts.items() if value %}
  <tr>
    <th scope="row" align="left" valign="top" style="padding:8px 16px 8px 0;border-top:1px solid #E2E8F0;color:#55657B;font-weight:400">{{ label }}</th>
    <td style="padding:8px 0;border-top:1px solid #E2E8F0;font-weight:600">{{ value }}</td>
  </tr>
  {% endfor %}
</table>
{% endblock %}
