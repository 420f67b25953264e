{% from "memorial/components.html" import icon, section_heading %}
{% set photos = memorial.gallery.items|selectattr("kind", "eq", "photo")|list %}
{% set videos = memorial.gallery.items|selectattr("kind", "eq", "video")|list %}
{% set next_page_url = links and links.next_gallery_url %}
<div id="photos">
{{ section_heading("Photos and videos", memorial.media_counts.photo + memorial.media_counts.video) }}
<div class="cards">
{% if photos %}
<div class="tiles">
{% for item in photos %}
<a id="tile-{{ loop.index }}" href="#photo-{{ loop.index }}"><img loading="lazy" src="{{ item.image.small_url }}" srcset="{{ item|build_square_srcset }}" sizes="{{ 'min(90vw, 640px)' if loop.length == 1 else 'min(60vw, 420px)' if loop.first or loop.length == 2 else 'min(25vw, 160px)' }}" alt="{{ item.caption or 'Photo ' ~ loop.index }}"></a>
{% endfor %}
</div>
{% endif %}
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
{# A viewer is displayed, and its image loaded, only while it is the URL's fragment. #}
{% set close_icon, previous_icon, next_icon = icon("close"), icon("previous"), icon("next") %}
{% for item in photos %}
{% set number, image = loop.index, item.image %}
<div class="viewer" id="photo-{{ number }}" role="dialog" aria-label="Photo {{ number }}" tabindex="-1">
<a class="icon-button close" href="#tile-{{ number }}" aria-label="Close">{{ close_icon }}</a>
<picture style="--smallImage: url('{{ image.small_url }}'); --largeImage: url('{{ image.large_url }}')">
{# With scripting off, browsers ignore loading="lazy", so the style sheet loads the large image. #}
<source media="(scripting: none)" srcset="{{ image.small_url }}">
<source media="(max-width: 30rem)" srcset="{{ image.medium_url }}">
<img loading="lazy" src="{{ image.large_url }}" alt="Photo {{ number }}">
</picture>
{% if item.caption %}<p class="reading multiline" dir="auto">{{ item.caption }}</p>{% endif %}
{% if not loop.first %}<a class="icon-button previous" href="#photo-{{ number - 1 }}" aria-label="Previous photo">{{ previous_icon }}</a>{% endif %}
{% if not loop.last or next_page_url %}<a class="icon-button next" href="{{ next_page_url ~ '#photo-1' if loop.last else '#photo-' ~ (number + 1) }}" aria-label="Next photo">{{ next_icon }}</a>{% endif %}
</div>
{% endfor %}
</div>
