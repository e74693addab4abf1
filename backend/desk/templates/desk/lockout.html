{% extends "desk/notice.html" %}
{% load i18n %}

{% block monitor %}{% endblock %}
{% block heading %}{% translate "Too many sign-in attempts" %}{% endblock %}
{% block text %}{% translate "Wait 15 minutes and try again, or ask an administrator to unlock your account." %}{% endblock %}
