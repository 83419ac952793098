<!doctype html>
<html lang="{% if is_hebrew %}he{% else %}en{% endif %}">
<body style="margin: 0; padding: 32px 16px; background: #f6f3ee; color: #1f2a2e; font-family: Arial, sans-serif">
  <div dir="{% if is_hebrew %}rtl{% else %}ltr{% endif %}" style="max-width: 420px; margin: auto; padding: 32px; border-radius: 20px; background: #ffffff; text-align: center">
    <h1 style="margin: 0; font: bold 22px Georgia, serif">{{ title }}</h1>
    <p dir="ltr" style="margin: 24px 0; padding: 16px; border-radius: 16px; background: #e3f3f8; color: #0e7490; font-size: 34px; font-weight: bold; letter-spacing: 6px">{{ code }}</p>
    <p style="margin: 0 0 8px">{{ expiry }}</p>
    <p style="margin: 0; color: #5f6a6e; font-size: 13px">{{ warning }}</p>
  </div>
</body>
</html>
