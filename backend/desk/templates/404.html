{% extends "desk/notice.html" %}
{% load i18n %}

{% block heading %}{% translate "Page not found" %}{% endblock %}
{% block text %}{% translate "Check the address." %}{% endblock %}
