{% extends "desk/notice.html" %}
{% load i18n %}

{% block heading %}{% translate "This page has expired" %}{% endblock %}
{% block text %}{% translate "Nothing was saved. Open the page again." %}{% endblock %}
