{% extends "admin/base_site.html" %}
{% load i18n static %}

{# The desk has one theme, defined in theme.css. #}
{% block dark-mode-vars %}{% endblock %}

{# The last block of the head, so that these rules follow those of each page. #}
{% block responsive %}
  {{ block.super }}
  <link rel="icon" href="{% static 'desk/logo.svg' %}">
  <link rel="stylesheet" href="{% static 'desk/theme.css' %}">
  <link rel="stylesheet" href="{% static 'desk/header.css' %}">
  <link rel="stylesheet" href="{% static 'desk/controls.css' %}">
  <link rel="stylesheet" href="{% static 'desk/forms.css' %}">
  <link rel="stylesheet" href="{% static 'desk/lists.css' %}">
  <link rel="stylesheet" href="{% static 'desk/rows.css' %}">
  <link rel="stylesheet" href="{% static 'desk/panels.css' %}">
  <link rel="stylesheet" href="{% static 'desk/monitor.css' %}">
{% endblock %}

{% block header %}
  {% include "desk/header.html" %}
  {% if perms.rescue.view_rescue or perms.reports.view_report %}
    {% include "desk/monitor.html" %}
  {% endif %}
{% endblock %}

{% block nav-breadcrumbs %}{% endblock %}
