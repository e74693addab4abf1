{% load i18n static %}{% get_current_language as language %}<!DOCTYPE html>
{# Needs no context and no database, so that it renders during an outage. #}
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% translate "Corsia operator desk" %}</title>
    <link rel="icon" href="{% static 'desk/logo.svg' %}">
    <link rel="stylesheet" href="{% static 'desk/theme.css' %}">
    <link rel="stylesheet" href="{% static 'desk/monitor.css' %}">
  </head>
  <body class="notice">
    {% block monitor %}{% include "desk/monitor.html" %}{% endblock %}
    <main>
      <img src="{% static 'desk/logo.svg' %}" alt="" width="64" height="64">
      <h1>{% block heading %}{% endblock %}</h1>
      <p>{% block text %}{% endblock %}</p>
      <a href="{% url 'admin:index' %}">{% translate "Back to the desk" %}</a>
    </main>
  </body>
</html>
