{% extends "desk/notice.html" %}
{% load i18n %}

{% block heading %}{% translate "The desk is unavailable" %}{% endblock %}
{% block text %}{% translate "The bar above shows when the server answers again." %}{% endblock %}
