{% extends "admin/change_list.html" %}
{% load i18n %}

{% block result_list %}
  {% block list_tools %}{% endblock %}
  <div class="panel">
    {% if cl.query or cl.has_active_filters %}
      {% translate "No match" as empty_title %}
      {% translate "Clear the search and the filters to see the whole list." as empty_text %}
    {% else %}
      {% translate "Nothing is open" as empty_title %}
      {% translate "New ones appear here automatically." as empty_text %}
    {% endif %}
    {% include "desk/rows.html" with list_id="live-rows" label=opts.verbose_name_plural %}
  </div>
{% endblock %}

{% block pagination %}<div id="live-pagination" data-live-region data-shown-if="current">{{ block.super }}</div>{% endblock %}
