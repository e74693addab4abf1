{% extends "desk/notice.html" %}

{% block heading %}Page not found{% endblock %}
{% block text %}Check the address.{% endblock %}
