{% set colors = tokens.colors.light %}
{% set dark_colors = tokens.colors.dark %}
{% set serif = "Newsreader, Georgia, serif" %}
<!doctype html>
<html lang="en" dir="ltr">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ mail.subject }}</title>
  {# The light colours are inline, because some mail clients drop a style element. #}
  <style>
    @media (prefers-color-scheme: dark) {
      body { background: {{ dark_colors.background }} !important; color: {{ dark_colors.text }} !important }
      .hero { background: {{ dark_colors.hero }} !important }
      .card { border-color: {{ dark_colors.border }} !important; background: {{ dark_colors.surface }} !important }
      .code { background: {{ dark_colors.primaryMuted }} !important; color: {{ dark_colors.primary }} !important }
      .button { background: {{ dark_colors.primary }} !important; color: {{ dark_colors.onPrimary }} !important }
      .caption { color: {{ dark_colors.textSecondary }} !important }
    }
  </style>
</head>
<body style="margin: 0; padding: 24px 16px; background: {{ colors.background }}; color: {{ colors.text }}; font: 17px/26px -apple-system, 'Segoe UI', Roboto, sans-serif; overflow-wrap: anywhere">
  <div role="main" style="max-width: 520px; margin: 0 auto">
    <div class="hero" style="padding: 28px 22px; border-radius: 4px 28px 0 0; background: {{ colors.hero }}">
      <p style="margin: 0 0 8px; color: {{ colors.heroAccent }}; font: 13px/18px Menlo, Consolas, monospace; letter-spacing: 1.5px">ROSEMARY</p>
      <h1 style="margin: 0; color: {{ colors.onHero }}; font: 400 26px/32px {{ serif }}; text-wrap: balance">{{ mail.heading }}</h1>
    </div>
    <div class="card" style="padding: 24px 22px 8px; border: 1px solid {{ colors.border }}; border-top: 0; border-radius: 0 0 4px 28px; background: {{ colors.surface }}">
      {% for paragraph in mail.paragraphs %}
      <p style="margin: 0 0 16px; white-space: pre-wrap">{{ paragraph }}</p>
      {% endfor %}
      {% for section in mail.sections %}
      <div class="card" style="padding: 16px 0; border-top: 1px solid {{ colors.border }}">
        <h2 style="margin: 0 0 4px; font: 400 20px/26px {{ serif }}">{{ section.label }}</h2>
        {% if section.text %}
        <p class="caption" style="margin: 0; color: {{ colors.textSecondary }}; font-size: 15px; line-height: 22px; white-space: pre-wrap">{{ section.text }}</p>
        {% endif %}
        {% if section.verbatim_text %}
        <p class="code" style="margin: 8px 0 0; padding: 12px 16px; border-radius: 12px; background: {{ colors.primaryMuted }}; color: {{ colors.primary }}; font: 16px/24px Menlo, Consolas, monospace; white-space: pre-wrap">{{ section.verbatim_text }}</p>
        {% endif %}
      </div>
      {% endfor %}
      {% if mail.code %}
      <p class="code" style="margin: 0 0 16px; padding: 16px 0; border-radius: 14px; background: {{ colors.primaryMuted }}; color: {{ colors.primary }}; font: 32px/40px Menlo, Consolas, monospace; letter-spacing: 6px; text-align: center">{{ mail.code }}</p>
      {% endif %}
      {% if mail.link %}
      <a href="{{ mail.link.url }}" class="button" style="display: block; margin: 0 0 16px; padding: 13px 20px; border-radius: 14px; background: {{ colors.primary }}; color: {{ colors.onPrimary }}; font-weight: 600; text-align: center; text-decoration: none">{{ mail.link.label }}</a>
      {% endif %}
      {% if mail.footnote %}
      <p class="caption" style="margin: 0 0 16px; color: {{ colors.textSecondary }}; font-size: 15px; line-height: 22px">{{ mail.footnote }}</p>
      {% endif %}
    </div>
    <p class="caption" style="margin: 20px 0 0; color: {{ colors.textSecondary }}; font-size: 14px; line-height: 20px; text-align: center">
      {% if mail.unsubscribe_url %}
      <a href="{{ mail.unsubscribe_url }}" style="color: inherit">Stop these emails</a><br>
      {% endif %}
      {{ settings.operator_name }}<br>
      <a href="mailto:{{ settings.support_email }}" style="color: inherit">{{ settings.support_email }}</a>
    </p>
  </div>
</body>
</html>
