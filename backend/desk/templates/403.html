{% extends "desk/notice.html" %}
{% load i18n %}

{% block heading %}{% translate "No permission" %}{% endblock %}
{% block text %}{% translate "Your account cannot do this. Ask an administrator." %}{% endblock %}
