{% from "memorial/components.html" import section_heading %}
{% from "memorial/photos.html" import photo_tiles, photo_viewers %}
{% set photos = memorial.gallery.items|select_kind("photo") %}
{% set videos = memorial.gallery.items|select_kind("video") %}
{% set next_page_url = links and links.next_gallery_url %}
<div id="photos">
{{ section_heading("Photos and videos", memorial.media_counts.photo + memorial.media_counts.video) }}
<div class="cards">
{% if photos %}{{ photo_tiles(photos) }}{% endif %}
{# A poster attribute always loads at once, so it is transparent, over a lazy image. #}
{% for item in videos %}
<figure class="card video">
<div style="aspect-ratio: {{ item.width }} / {{ item.height }}">
<img loading="lazy" src="{{ item.image.medium_url }}" alt="">
<video controls playsinline preload="none" src="{{ item.url }}" poster="data:image/svg+xml,%3Csvg%20xmlns='http://www.w3.org/2000/svg'/%3E"></video>
</div>
<figcaption><span class="multiline" dir="auto">{{ item.caption or "Video " ~ loop.index }}</span><span class="numeric muted">{{ item.duration_sec|format_duration }}</span></figcaption>
</figure>
{% endfor %}
{% if not memorial.gallery.items %}<p class="muted">There are no more photos or videos.</p>{% endif %}
{% if next_page_url %}<a class="button secondary" href="{{ next_page_url }}">More photos and videos</a>{% endif %}
</div>
{{ photo_viewers(photos, next_page_url) }}
</div>
