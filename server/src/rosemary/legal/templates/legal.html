{% extends "page.html" %}
{% from "components.html" import hero %}
{% block robots %}{% endblock %}
{% block styles %}
main { font-size: 1.0625rem; line-height: 1.5 }
main ul { display: grid; gap: 10px; padding-inline-start: 22px }
li::marker { color: var(--accent) }
dt { font-weight: 600 }
dl.card > dd { margin-top: 2px; color: var(--textSecondary) }
address { font-style: normal; white-space: pre-line }
{% endblock %}
{% block content %}
{% call hero(self.title(), "Updated January 2027") %}<p>{{ self.summary() }}</p>{% endcall %}
{% block sections %}{% endblock %}
<h2>How to reach us</h2>
<address class="card"><strong>{{ settings.operator_name }}</strong>
{{ settings.operator_address }}
<a href="mailto:{{ settings.support_email }}">{{ settings.support_email }}</a></address>
{% endblock %}
