{% extends "memorial/continuation.html" %}
{% block return_fragment %}tributes{% endblock %}
{% block content %}<section>{% include "memorial/comments.html" %}</section>{% endblock %}
