{% extends "staff/layout.html" %}
{% from "staff/components.html" import heading with context %}
{% from "staff/labels.html" import comment_status_labels %}
{% from "staff/review_components.html" import review_sidebar with context %}
{% set section = "reports" %}
{% block title %}Review a tribute{% endblock %}
{% block content %}
{% call heading("Review", "A tribute to " ~ memorial.full_name) %}
{% if comment.is_taken_down %}<span class="badge danger">Taken down</span>{% else %}<span class="badge">{{ comment_status_labels[comment.status] }}</span>{% endif %}
{% endcall %}
<div class="columns">
  <article class="card">
    <div>
      <p><strong><bdi>{{ comment.author_name }}</bdi></strong></p>
      <p class="numeric muted">{{ comment.created_at|format_time }}</p>
    </div>
    <p class="reading user-text" dir="auto">{{ comment.text }}</p>
  </article>
  {{ review_sidebar("/staff/comments/" ~ comment.id, "tribute", comment.is_taken_down, "It disappears at once, and the family cannot approve it again.") }}
</div>
{% endblock %}
