{% extends "layout.html" %}
{% block content %}
<p style="margin:0 0 16px">{{ client_name }} gives you Havenline for your work trips: emergency help, destination risk and the way to the nearest hospital.</p>
<p style="margin:0">Install the Havenline app, choose <strong>Scan registration code</strong> and point the camera here.</p>
<p style="margin:8px 0;text-align:center"><img src="cid:{{ qr_content_id }}" width="220" height="220" alt="Your registration QR code"></p>
<p style="margin:0 0 8px;text-align:center;color:#55657B">Reading this on your phone?</p>
<p style="margin:0 0 24px;text-align:center"><a href="{{ link }}" style="display:inline-block;padding:14px 32px;border-radius:14px;background:#2563EB;color:#FFFFFF;font-weight:600;text-decoration:none">Open in Havenline</a></p>
<p style="margin:0 0 8px;text-align:center;color:#55657B">Or enter this code in the app</p>
<p style="margin:0 0 24px;padding:14px 8px;border-radius:14px;background:#F1F5F9;text-align:center;font:600 16px/24px Menlo,Consolas,monospace">{{ code }}</p>
<p style="margin:0 0 16px">This invitation is for you alone. It works once and is valid until <strong>{{ expires_at.day }} {{ expires_at.strftime("%B %Y, %H:%M") }} UTC</strong>.</p>
<p style="margin:0;padding-top:16px;border-top:1px solid #E2E8F0;color:#55657B;font-size:13px;line-height:18px">Your location stays yours. It is shared only when you choose, or in an emergency.</p>
{% endblock %}
