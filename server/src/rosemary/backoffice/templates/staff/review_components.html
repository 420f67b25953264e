{% from "staff/components.html" import heading, post_form, search_form, tab with context %}
{% from "staff/labels.html" import report_reason_labels %}

{% macro reports_header(current_url, code="") %}
{% call heading("Memorials and tributes", "Reports") %}{{ search_form("/staff/reports", "code", "Memorial link or code", code) }}{% endcall %}
<nav class="tabs" aria-label="Reports">
  {{ tab("To review", "/staff/reports", current_url == "/staff/reports", reported_content_count) }}
  {{ tab("Taken down", "/staff/takedowns", current_url == "/staff/takedowns") }}
</nav>
{% endmacro %}

{% macro content_cells(row) %}
<td><span class="badge{{ ' warning' if row.comment_id else '' }}">{{ "Tribute" if row.comment_id else "Memorial" }}</span></td>
<td>
  <a class="row-link" href="/staff/{{ 'comments' if row.comment_id else 'memorials' }}/{{ row.comment_id or row.memorial_id }}"><bdi>{{ row.memorial_name }}</bdi></a>
  {% if row.comment_id %}<p class="caption"><bdi>{{ row.comment_text|truncate(70, end="…") }}</bdi></p>{% endif %}
</td>
{% endmacro %}

{% macro review_sidebar(url, noun, is_taken_down, consequence) %}
<div class="stack">
  <section class="card">
    <h2 class="overline">Open reports</h2>
    {% for report in reports %}
    <div{% if not loop.first %} class="divided"{% endif %}>
      <p><strong>{{ report_reason_labels[report.reason] }}</strong></p>
      {% if report.note %}<p class="user-text" dir="auto">{{ report.note }}</p>{% endif %}
      <p class="numeric muted">{{ report.created_at|format_time }}</p>
    </div>
    {% else %}
    <p class="muted">None</p>
    {% endfor %}
  </section>
  <section class="card controls">
    <h2 class="overline">Decision</h2>
    {% call post_form(url) %}
      {% if is_taken_down %}
      <p>This puts the {{ noun }} back as it was, and tells the memorial’s owner.</p>
      <button class="button" name="decision" value="reinstate">Reinstate</button>
      {% else %}
      {% if reports %}
      <p>If the {{ noun }} meets the terms, leave it as it is.</p>
      <button class="button secondary" name="decision" value="dismiss_reports">Dismiss reports</button>
      {% endif %}
      <details>
        <summary>Take down this {{ noun }}</summary>
        <div class="stack">
          <p>{{ consequence }} The memorial’s owner is told by email. You can reinstate it later.</p>
          <button class="button danger" name="decision" value="take_down">Take down</button>
        </div>
      </details>
      {% endif %}
    {% endcall %}
  </section>
</div>
{% endmacro %}
