{% extends "desk/notice.html" %}

{% block heading %}Too many sign-in attempts{% endblock %}
{% block text %}Wait 15 minutes and try again, or ask an administrator to unlock your account.{% endblock %}
