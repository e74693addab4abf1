{% extends "admin/change_list.html" %}
{# For a list without checkboxes or inputs, which a refresh would reset. #}

{% block result_list %}<div id="live-table" data-live-region>{{ block.super }}</div>{% endblock %}
