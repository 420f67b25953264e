{% from "components.html" import sprig %}
<h2 class="visually-hidden">Story</h2>
{% if memorial.bio %}<p class="biography multiline" dir="auto">{{ memorial.bio }}</p>{% endif %}
{% if memorial.bio and memorial.obituary %}<div class="ornament">{{ sprig() }}</div>{% endif %}
{% if memorial.obituary %}
<div class="obituary reading stack">
{% for paragraph in memorial.obituary|split_paragraphs %}
<p class="multiline" dir="auto">{{ paragraph }}</p>
{% endfor %}
</div>
{% endif %}
