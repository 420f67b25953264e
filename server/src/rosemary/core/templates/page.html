{# Blocks: title, head, robots, layout_styles, styles, header, preload, navigation, main_class ("wide"), content, footer_links. #}
{% from "components.html" import sprig %}
<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>{% block title %}{% endblock %} · Rosemary</title>
<meta name="color-scheme" content="light dark">
<meta name="format-detection" content="telephone=no">
{% block robots %}<meta name="robots" content="noindex">{% endblock %}
{% block head %}{% endblock %}
<link rel="icon" href="{{ build_static_url('icon.svg') }}">
<link rel="apple-touch-icon" href="{{ build_static_url('icon.png') }}">
<style>
{% block layout_styles %}{{ render_styles("base.css", "page.css") }}{% endblock %}
{% block styles %}{% endblock %}
</style>
</head>
<body>
{% block header %}
<header class="site-header"><a class="wordmark" href="{{ link_origin }}/">{{ sprig() }}Rosemary</a></header>
{% endblock %}
{# In the head, a font preload would delay Chromium's first paint. #}
{% block preload %}
{% for file_name in ("newsreader-normal-latin.woff2", "ibm-plex-mono-latin.woff2") %}
<link rel="preload" as="font" href="{{ build_static_url(file_name) }}" crossorigin>
{% endfor %}
{% endblock %}
<svg class="definitions" aria-hidden="true"><path id="sprig" d="{{ tokens.sprig.path }}"/></svg>
{% block navigation %}{% endblock %}
<main class="{% block main_class %}column{% endblock %}">
{% block content %}{% endblock %}
</main>
<footer class="site-footer">
<a class="wordmark" href="{{ link_origin }}/">{{ sprig() }}Rosemary</a>
<nav aria-label="About Rosemary">
{% block footer_links %}{% endblock %}
<a href="{{ link_origin }}/privacy">Privacy</a>
<a href="{{ link_origin }}/terms">Terms</a>
<a href="mailto:{{ settings.support_email }}">Support</a>
</nav>
</footer>
</body>
</html>
