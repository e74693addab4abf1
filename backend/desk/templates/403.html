{% extends "desk/notice.html" %}

{% block heading %}No permission{% endblock %}
{% block text %}Your account cannot do this. Ask an administrator.{% endblock %}
