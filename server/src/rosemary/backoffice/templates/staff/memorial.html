{% extends "staff/layout.html" %}
{% from "staff/components.html" import heading with context %}
{% from "staff/review_components.html" import review_sidebar with context %}
{% set section = "reports" %}
{% block title %}Review a memorial{% endblock %}
{% block content %}
{% call heading("Review · " ~ memorial.qr_slug, memorial.full_name) %}
{% if memorial.taken_down_at %}<span class="badge danger">Taken down</span>
{% elif memorial.deleted_at %}<span class="badge warning">Deleted by its owner</span>
{% else %}<span class="badge">{{ memorial.visibility|capitalize }}</span>{% endif %}
{% endcall %}
<div class="columns">
  <div class="stack">
    <section class="card">
      <h2 class="overline">Story</h2>
      <p class="muted">{{ memorial.birth.format_date() }} – {{ memorial.passing.format_date() }}</p>
      {% for text in [memorial.bio, memorial.obituary] if text %}<p class="reading user-text" dir="auto">{{ text }}</p>{% endfor %}
    </section>
    {% if timeline_events %}
    <section class="card">
      <h2 class="overline">Timeline</h2>
      {% for event in timeline_events %}
      <div>
        <p class="numeric muted">{{ event.partial_date.format_date() }}</p>
        <h3 dir="auto">{{ event.title }}</h3>
        <p class="user-text" dir="auto">{{ event.description }}</p>
      </div>
      {% endfor %}
    </section>
    {% endif %}
    {% if media_items %}
    <section class="card">
      <h2 class="overline">Photos, videos and recordings</h2>
      <div class="media">
        {% for item in media_items %}
        {% set url = "/staff/media/" ~ item.id %}
        <figure class="{{ item.kind }}">
          {% if item.kind == "photo" %}
          <a href="{{ url }}/large.webp"><img src="{{ url }}/small.webp" alt="Photo {{ loop.index }}" loading="lazy"></a>
          {% elif item.kind == "video" %}
          <video src="{{ url }}/video.mp4" poster="{{ url }}/small.webp" controls preload="none"></video>
          {% else %}
          <audio src="{{ url }}/audio.m4a" controls preload="none"></audio>
          {% endif %}
          <figcaption class="caption" dir="auto">{{ "Profile photo" if item.is_profile_photo else item.caption }}</figcaption>
        </figure>
        {% endfor %}
      </div>
    </section>
    {% endif %}
    {% if comments.items %}
    <section class="card" id="comments">
      <h2 class="overline">Tributes</h2>
      {% for comment in comments.items %}
      <div{% if not loop.first %} class="divided"{% endif %}>
        <p class="heading"><strong><bdi>{{ comment.author_name }}</bdi></strong><a href="/staff/comments/{{ comment.id }}">Review this tribute</a></p>
        <p class="reading user-text" dir="auto">{{ comment.text }}</p>
      </div>
      {% endfor %}
      {% if comments.next_cursor %}<a class="button secondary" href="?cursor={{ comments.next_cursor|urlencode }}#comments">Older tributes</a>{% endif %}
    </section>
    {% endif %}
  </div>
  {{ review_sidebar("/staff/memorials/" ~ memorial.id, "memorial", memorial.taken_down_at, "Nobody can open it, and its plaques stop working.") }}
</div>
{% endblock %}
