{% extends "layout.html" %}
{% block content %}
<p style="margin:0 0 16px">Enter this code in the app to {{ "sign in" if is_sign_in else "register" }}.</p>
<p style="margin:0 0 16px;padding:20px 8px;border-radius:14px;background:#F1F5F9;text-align:center;font:700 32px/40px Menlo,Consolas,monospace;letter-spacing:6px">{{ digits }}</p>
<p style="margin:0 0 16px">It is valid for 10 minutes, on the phone that asked for it.</p>
<p style="margin:0;padding-top:16px;border-top:1px solid #E2E8F0;color:#55657B;font-size:13px;line-height:18px">Never share this code. If you did not ask for it, you can ignore this e-mail.</p>
{% endblock %}
