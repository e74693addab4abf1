{% extends "admin/base_site.html" %}
{% load static %}

{# The desk has one theme, defined in theme.css. #}
{% block dark-mode-vars %}{% endblock %}

{# The last block of the head, so that these rules follow those of each page. #}
{% block responsive %}
  {{ block.super }}
  <link rel="icon" href="{% static 'desk/logo.svg' %}">
  <link rel="stylesheet" href="{% static 'desk/theme.css' %}">
  <link rel="stylesheet" href="{% static 'desk/controls.css' %}">
  <link rel="stylesheet" href="{% static 'desk/submissions.css' %}">
  <link rel="stylesheet" href="{% static 'desk/monitor.css' %}">
{% endblock %}

{% block branding %}
  <div id="site-name">
    <a href="{% url 'admin:index' %}">
      <img src="{% static 'desk/logo.svg' %}" alt="" width="36" height="36">
      <strong>Corsia</strong> Operator desk
    </a>
  </div>
{% endblock %}

{% block header %}
  {{ block.super }}
  {% if perms.rescue.view_rescue %}{% include "desk/monitor.html" %}{% endif %}
{% endblock %}
