{% from "memorial/components.html" import section_heading %}
{{ section_heading("Timeline") }}
<ol class="timeline">
{% for event in memorial.timeline_events %}
<li>
<p class="overline">{{ event|format_event_date }}</p>
<h3 dir="auto">{{ event.title }}</h3>
{% if event.description %}<p class="muted multiline" dir="auto">{{ event.description }}</p>{% endif %}
</li>
{% endfor %}
</ol>
