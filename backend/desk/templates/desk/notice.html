{% load static %}<!DOCTYPE html>
{# Needs no context and no database, so that it renders during an outage. #}
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Corsia operator desk</title>
    <link rel="icon" href="{% static 'desk/logo.svg' %}">
    <link rel="stylesheet" href="{% static 'desk/theme.css' %}">
    {% block head %}{% endblock %}
  </head>
  <body class="notice">
    <main>
      <img src="{% static 'desk/logo.svg' %}" alt="" width="64" height="64">
      <h1>{% block heading %}{% endblock %}</h1>
      <p>{% block text %}{% endblock %}</p>
      <a href="{% url 'admin:index' %}">Back to the desk</a>
    </main>
  </body>
</html>
