{% macro photo_tiles(photos) %}
{% set photo_count = photos|length %}
<div class="tiles">
{% for item in photos %}
<a id="tile-{{ loop.index }}" href="#photo-{{ loop.index }}"><img loading="lazy" src="{{ item.image.small_url }}" srcset="{{ item|build_square_srcset }}" sizes="{% if photo_count == 1 %}min(90vw, 640px){% elif loop.first or photo_count == 2 %}min(60vw, 420px){% else %}min(25vw, 160px){% endif %}" alt="{{ item.caption or 'Photo ' ~ loop.index }}"></a>
{% endfor %}
</div>
{% endmacro %}

{# A viewer is displayed, and its image loaded, only while it is the URL's fragment. #}
{% macro photo_viewers(photos, next_page_url) %}
{% for item in photos %}
{% set number, image = loop.index, item.image %}
<div class="viewer" id="photo-{{ number }}" role="dialog" aria-label="Photo {{ number }}" tabindex="-1">
<a class="icon-button close" href="#tile-{{ number }}" aria-label="Close"></a>
<picture style="--smallImage: url('{{ image.small_url }}'); --largeImage: url('{{ image.large_url }}')">
{# With scripting off, browsers ignore loading="lazy", so the style sheet loads the large image. #}
<source media="(scripting: none)" srcset="{{ image.small_url }}">
<source media="(max-width: 30rem)" srcset="{{ image.medium_url }}">
<img loading="lazy" src="{{ image.large_url }}" alt="Photo {{ number }}">
</picture>
{% if item.caption %}<p class="reading multiline" dir="auto">{{ item.caption }}</p>{% endif %}
{% if not loop.first %}<a class="icon-button previous" href="#photo-{{ number - 1 }}" aria-label="Previous photo"></a>{% endif %}
{% if not loop.last or next_page_url %}<a class="icon-button next" href="{{ next_page_url ~ '#photo-1' if loop.last else '#photo-' ~ (number + 1) }}" aria-label="Next photo"></a>{% endif %}
</div>
{% endfor %}
{% endmacro %}
