{% extends "desk/notice.html" %}

{% block heading %}The desk is unavailable{% endblock %}
{% block text %}New rescue requests cannot be shown. This page tries again every 10 seconds.{% endblock %}
{% block head %}<meta http-equiv="refresh" content="10; url={% url 'admin:index' %}">{% endblock %}
