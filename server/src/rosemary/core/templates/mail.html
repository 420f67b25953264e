{% set colors = tokens.colors.light %}
{% set serif = "Newsreader, Georgia, serif" %}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ mail.subject }}</title>
</head>
<body style="margin: 0; padding: 28px 20px; background: {{ colors.background }}; color: {{ colors.text }}; font: 17px/26px -apple-system, 'Segoe UI', Roboto, sans-serif; overflow-wrap: anywhere">
  <div role="main" style="max-width: 520px; margin: 0 auto">
    <div style="padding: 28px; border-radius: 4px 28px 0 0; background: {{ colors.hero }}">
      <p style="margin: 0 0 8px; color: {{ colors.heroAccent }}; font: 13px/18px Menlo, Consolas, monospace; letter-spacing: 1.5px">ROSEMARY</p>
      <h1 dir="auto" style="margin: 0; color: {{ colors.onHero }}; font: 400 28px/34px {{ serif }}">{{ mail.heading }}</h1>
    </div>
    <div style="padding: 28px 28px 12px; border: 1px solid {{ colors.border }}; border-top: 0; border-radius: 0 0 4px 28px; background: {{ colors.surface }}">
      {% for paragraph in mail.paragraphs %}
      <p dir="auto" style="margin: 0 0 16px; white-space: pre-wrap">{{ paragraph }}</p>
      {% endfor %}
      {% if mail.code %}
      <p style="margin: 0 0 16px; padding: 16px 0; border-radius: 14px; background: {{ colors.primaryMuted }}; color: {{ colors.primary }}; font: 32px/40px Menlo, Consolas, monospace; letter-spacing: 6px; text-align: center">{{ mail.code }}</p>
      {% endif %}
      {% if mail.link %}
      <a href="{{ mail.link.url }}" style="display: block; margin: 0 0 16px; padding: 13px 20px; border-radius: 14px; background: {{ colors.primary }}; color: {{ colors.onPrimary }}; font-weight: 600; text-align: center; text-decoration: none">{{ mail.link.label }}</a>
      {% endif %}
      {% if mail.footnote %}
      <p style="margin: 0 0 16px; color: {{ colors.textSecondary }}; font-size: 15px; line-height: 22px">{{ mail.footnote }}</p>
      {% endif %}
    </div>
    <p style="margin: 20px 0 0; color: {{ colors.textSecondary }}; font-size: 14px; line-height: 20px; text-align: center">
      {% if mail.unsubscribe_url %}
      <a href="{{ mail.unsubscribe_url }}" style="color: inherit">Stop these emails</a><br>
      {% endif %}
      {{ settings.operator_name }} · <a href="mailto:{{ settings.support_email }}" style="color: inherit">{{ settings.support_email }}</a>
    </p>
  </div>
</body>
</html>
