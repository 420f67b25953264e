{% extends "memorial/layout.html" %}
{% from "components.html" import sprig %}
{% from "memorial/components.html" import portrait %}
{% set life_dates = birth.format_date() ~ " – " ~ passing.format_date() %}
{% set sections = [
  ("story", "Story", "memorial/story.html", memorial.bio or memorial.obituary),
  ("timeline", "Timeline", "memorial/timeline.html", memorial.timeline_events),
  ("gallery", "Gallery", "memorial/gallery.html", memorial.gallery.items or memorial.recordings),
  ("tributes", "Tributes", "memorial/comments.html", memorial.comments.items or links),
]|selectattr(3)|list %}

{% block robots %}{% if memorial.visibility == "private" %}{{ super() }}{% endif %}{% endblock %}

{% block head %}
{{ super() }}
{% set description = (memorial.bio or "In loving memory. " ~ life_dates)|truncate(200, end="…") %}
<meta name="description" content="{{ description }}">
<meta property="og:type" content="profile">
<meta property="og:title" content="In loving memory of {{ memorial.full_name }}">
<meta property="og:description" content="{{ description }}">
{% if links %}
<meta property="og:site_name" content="Rosemary">
<meta property="og:url" content="{{ canonical_url }}">
<meta property="og:image" content="{{ settings.app_origin }}{{ memorial.photo.medium_url if memorial.photo else build_static_url('icon.png') }}">
<meta name="twitter:card" content="summary">
<link rel="canonical" href="{{ canonical_url }}">
{% endif %}
{# Centred text would shift if it were painted while only part of it had arrived. #}
<link rel="expect" href="#hero" blocking="render">
{% endblock %}

{# Only the hero's rules precede it, so that it is painted from the first packets. #}
{% block layout_styles %}{{ render_styles("base.css") }}{% endblock %}
{% block styles %}{{ render_styles("memorial/hero.css") }}{% endblock %}

{% block preload %}
{{ super() }}
{% if links and memorial.bio %}
<link rel="preload" as="font" href="{{ build_static_url('newsreader-italic-latin.woff2') }}" crossorigin>
{% endif %}
{% endblock %}

{% block header %}
<header class="hero memorial-hero" id="hero">
{{ sprig("hero-sprig") }}{{ sprig("hero-sprig mirrored") }}
{{ portrait(memorial) }}
<p class="overline">In loving memory</p>
<h1 dir="auto"{% if memorial.full_name|length > 40 %} class="long-name"{% endif %}>{{ memorial.full_name }}</h1>
<p class="hero-detail"><span>{{ birth.format_date() }}</span> – <span>{{ passing.format_date() }}</span></p>
{% if memorial.rating_count %}
<p class="hero-detail"><span class="stars" aria-hidden="true">★</span> {{ "%.1f"|format(memorial.rating_avg) }}<span class="visually-hidden"> out of 5</span> · page rated by {{ memorial.rating_count|format_count }} {{ "visitor" if memorial.rating_count == 1 else "visitors" }}</p>
{% endif %}
{% if links %}
<div class="actions">
{% if memorial.gallery.items %}<a class="button secondary" href="#photos">See photos</a>{% endif %}
<a class="button" href="#leave-a-tribute">Leave a tribute</a>
</div>
{% endif %}
</header>
{% endblock %}

{% block navigation %}
<style>{{ render_styles("page.css", "memorial/memorial.css") }}</style>
{% if sections|length > 1 %}
<nav class="tabs" aria-label="Sections">
{% for id, label, _, _ in sections %}<a href="#{{ id }}">{{ label }}</a>{% endfor %}
</nav>
{% endif %}
{% endblock %}

{% block content %}
{% for id, label, template_name, _ in sections %}
<section id="{{ id }}" aria-label="{{ label }}">
{% include template_name %}
</section>
{% endfor %}
{% endblock %}
