{% from "memorial/components.html" import section_heading %}
{% if memorial.recordings %}
{{ section_heading("Recordings", memorial.media_counts.audio) }}
<div class="cards">
{% for item in memorial.recordings %}
<figure class="card recording">
<figcaption><span class="multiline" dir="auto">{{ item.caption or "Recording " ~ loop.index }}</span><span class="numeric muted">{{ item.duration_sec|format_duration }}</span></figcaption>
<audio controls preload="none" src="{{ item.url }}"></audio>
</figure>
{% endfor %}
</div>
{% endif %}
{% if memorial.gallery.items %}{% include "memorial/photos_and_videos.html" %}{% endif %}
