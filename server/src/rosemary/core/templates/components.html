{% macro sprig(class_name="sprig") -%}
<svg class="{{ class_name }}" viewBox="0 0 {{ tokens.sprig.width }} {{ tokens.sprig.height }}" aria-hidden="true"><use href="#sprig"/></svg>
{%- endmacro %}

{# The one hero card of a page. A call block adds content under the title. #}
{% macro hero(title, overline=none) %}
<div class="hero hero-card">
{{ sprig("hero-sprig") }}{{ sprig("hero-sprig mirrored") }}
<div class="arch"><div>{{ sprig() }}</div></div>
{% if overline %}<p class="overline">{{ overline }}</p>{% endif %}
<h1 dir="auto">{{ title }}</h1>
{% if caller is defined %}{{ caller() }}{% endif %}
</div>
{% endmacro %}

{# Further keyword arguments become attributes of the input. #}
{% macro field(name, label, type="text", value="", error=none) %}
<div class="field">
<label for="{{ name }}">{{ label }}</label>
<input id="{{ name }}" name="{{ name }}" type="{{ type }}" value="{{ value }}"{{ kwargs|xmlattr }}{% if error %} aria-invalid="true" aria-describedby="{{ name }}-error"{% endif %}>
{% if error %}<p class="field-error" id="{{ name }}-error">{{ error }}</p>{% endif %}
</div>
{% endmacro %}

{% macro store_links(settings) %}
{% if settings.app_store_url or settings.play_store_url %}
<div class="actions">
{% if settings.app_store_url %}<a class="button secondary" href="{{ settings.app_store_url }}">Get it for iPhone</a>{% endif %}
{% if settings.play_store_url %}<a class="button secondary" href="{{ settings.play_store_url }}">Get it for Android</a>{% endif %}
</div>
{% endif %}
{% endmacro %}
