{% extends "desk/submission_list.html" %}
{% load i18n %}

{% block result_list %}
  {% with is_selectable=can_change %}{{ block.super }}{% endwith %}
{% endblock %}

{% block list_tools %}
  {% if can_change %}
    <div class="list-tools">
      <label><input type="checkbox" id="select-all"> {% translate "Select all" %}</label>
      <button
        class="action"
        formaction="{% url 'admin:rescue_close_selected' %}"
        data-action
        data-confirmation="{% translate 'Close the selected requests?' %}"
        data-lists-selection
        data-offers-clearing
      >{% translate "Close selected…" %}</button>
    </div>
  {% endif %}
{% endblock %}
