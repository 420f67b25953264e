{% macro photo_tiles(photos) %}
{% set photo_count = photos|length %}
<div class="tiles">
{% for number, item in photos|number_items %}
<a id="tile-{{ number }}" href="#photo-{{ number }}"><img loading="lazy" src="{{ item.image.small_url }}" srcset="{{ item|build_square_srcset }}" sizes="{% if photo_count == 1 %}min(90vw, 640px){% elif number == 1 or photo_count == 2 %}min(60vw, 420px){% else %}min(25vw, 160px){% endif %}" alt="{{ item.caption or 'Photo ' ~ number }}"></a>
{% endfor %}
</div>
{% endmacro %}

{# A viewer is displayed, and its image loaded, only while it is the URL's fragment. #}
{% macro photo_viewers(photos, next_page_url) %}
{% set photo_count = photos|length %}
{% for number, item in photos|number_items %}
{% set image = item.image %}
{% set small_url, large_url, caption = image.small_url, image.large_url, item.caption %}
<div class="viewer" id="photo-{{ number }}" role="dialog" aria-label="Photo {{ number }}" tabindex="-1">
<a class="icon-button close" href="#tile-{{ number }}" aria-label="Close"></a>
<picture style="--smallImage: url('{{ small_url }}'); --largeImage: url('{{ large_url }}')">
{# With scripting off, browsers ignore loading="lazy", so the style sheet loads the large image. #}
<source media="(scripting: none)" srcset="{{ small_url }}">
<source media="(max-width: 30rem)" srcset="{{ image.medium_url }}">
<img loading="lazy" src="{{ large_url }}" alt="Photo {{ number }}">
</picture>
{% if caption %}<p class="reading multiline" dir="auto">{{ caption }}</p>{% endif %}
{% if number > 1 %}<a class="icon-button previous" href="#photo-{{ number - 1 }}" aria-label="Previous photo"></a>{% endif %}
{% if number < photo_count or next_page_url %}<a class="icon-button next" href="{{ next_page_url ~ '#photo-1' if number == photo_count else '#photo-' ~ (number + 1) }}" aria-label="Next photo"></a>{% endif %}
</div>
{% endfor %}
{% endmacro %}
