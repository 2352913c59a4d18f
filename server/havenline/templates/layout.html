<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{ subject }}</title>
</head>
<body style="margin:0;padding:16px;background:#F1F5F9;color:#0F172A;font:15px/22px -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px;background:#FFFFFF;border-radius:16px;overflow:hidden">
  <tr>
    <td style="padding:24px;background:{% block header_color %}#1E3A8A{% endblock %};color:#FFFFFF">
      <div style="font-weight:600">Havenline</div>
      <h1 style="margin:12px 0 0;font-size:22px;line-height:28px">{% block heading %}{{ subject }}{% endblock %}</h1>
    </td>
  </tr>
  <tr>
    <td style="padding:24px">{% block content %}{% endblock %}</td>
  </tr>
</table>
</body>
</html>
