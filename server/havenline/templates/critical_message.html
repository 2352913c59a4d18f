{% extends "layout.html" %}
{% block header_color %}#B91C1C{% endblock %}
{% block content %}
<p style="margin:0 0 8px;font-size:17px;line-height:24px;white-space:pre-line">{{ message.body }}</p>
<p style="margin:0 0 24px;color:#55657B">{{ message.sender_name or "Your security team" }}, {{ sent_time }}</p>
<p style="margin:0 0 16px">You get this e-mail because we could not reach Havenline on your phone. Open the app to tell your team whether you are safe.</p>
<p style="margin:0">If you need help now, call the hotline: <a href="tel:{{ message.hotline_number | replace(' ', '') }}" style="color:#2563EB;font-weight:600">{{ message.hotline_number }}</a></p>
{% endblock %}
