{% extends "memorial/continuation.html" %}
{% block return_fragment %}photos{% endblock %}
{% block content %}<section>{% include "memorial/photos_and_videos.html" %}</section>{% endblock %}
