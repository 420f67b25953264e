{% extends "page.html" %}
{% block title %}{{ memorial.full_name }} ({{ birth.format_year() }} – {{ passing.format_year() }}){% endblock %}
{% block head %}
{% for scheme in ("light", "dark") %}
<meta name="theme-color" media="(prefers-color-scheme: {{ scheme }})" content="{{ tokens.colors[scheme].hero }}">
{% endfor %}
{% endblock %}
{# Browsers refuse to preload a font from disk. #}
{% block preload %}{% if links %}{{ super() }}{% endif %}{% endblock %}
{% block styles %}{{ render_styles("memorial/hero.css", "memorial/memorial.css") }}{% endblock %}
{% block main_class %}memorial{% endblock %}
{% block footer_links %}
{% if links %}
<a href="mailto:{{ settings.support_email }}?subject={{ ('Report a memorial: ' ~ canonical_url)|urlencode }}">Report this page</a>
{% endif %}
{% endblock %}
