{% extends "admin/change_list.html" %}

{# monitor.js replaces the content of each live region. #}
{% block result_list %}
  <div id="live-results" data-live-region>
    {% if cl.result_count %}
      {{ block.super }}
    {% elif cl.query %}
      <p class="empty-state"><strong>No match</strong> Clear the search to see the whole list.</p>
    {% else %}
      <p class="empty-state">
        <strong>No {{ opts.verbose_name_plural }}</strong> New ones appear here automatically.
      </p>
    {% endif %}
  </div>
{% endblock %}

{% block pagination %}<div id="live-pagination" data-live-region>{{ block.super }}</div>{% endblock %}
