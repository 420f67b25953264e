{% from "components.html" import sprig, store_links %}
{% from "memorial/components.html" import section_heading %}
{{ section_heading("Tributes", memorial.comment_count) }}
<div class="cards">
{% for comment in memorial.comments.items %}
{% set author_name, rating = comment.author_name, comment.rating %}
<article class="card comment">
<header>
<span class="initial" style="background: {{ author_name|choose_initial_color }}" aria-hidden="true">{{ author_name|get_initial }}</span>
<div><h3><bdi>{{ author_name }}</bdi></h3><p class="caption">{{ comment.created_at|format_day }}</p></div>
{% if rating %}<span class="stars" role="img" aria-label="Rated this page {{ rating }} out of 5">{{ "★" * rating + "☆" * (5 - rating) }}</span>{% endif %}
</header>
<p class="reading multiline" dir="auto">{{ comment.text }}</p>
</article>
{% endfor %}
{% if links and links.next_comments_url %}<a class="button secondary" href="{{ links.next_comments_url }}">Earlier tributes</a>{% endif %}
</div>
{% if links %}
<div class="comment-prompt stack" id="leave-a-tribute">
{{ sprig() }}
<h3>{{ "Share a memory" if memorial.comment_count else "Share the first memory" }}</h3>
<p class="muted">Tributes are written in the Rosemary app. The family reads each one before it appears here.</p>
<div class="actions"><a class="button" href="{{ links.app_url }}">Leave a tribute</a></div>
{{ store_links(settings) }}
</div>
{% endif %}
