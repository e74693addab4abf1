{% extends "admin/change_list.html" %}
{% load i18n static %}

{% block extrastyle %}{{ block.super }}<link rel="stylesheet" href="{% static 'desk/toolbar.css' %}">{% endblock %}

{# The filters are above the list, so that its rows have the page's width. #}
{% block search %}{% include "desk/toolbar.html" %}{% endblock %}
{% block filters %}{% endblock %}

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

{% block pagination %}<div id="live-pagination" data-live-region>{{ block.super }}</div>{% endblock %}
