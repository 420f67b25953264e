{% extends "page.html" %}
{% from "components.html" import hero %}
{% block title %}No memorial has this code{% endblock %}
{% block content %}
{% call hero(self.title()) %}<p>A letter or number may be missing or mistyped.</p>{% endcall %}
{% include "code_form.html" %}
{% endblock %}
