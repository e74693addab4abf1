{% extends "admin/actions.html" %}
{# A button for each action instead of Django's menu. Django runs the `action` at `index`. #}

{% block actions-form %}{{ action_form.select_across }}{% endblock %}

{% block actions-submit %}
  {% for name, label in action_form.fields.action.choices|slice:"1:" %}
    <input type="hidden" name="action" value="{{ name }}">
    <button class="action" name="index" value="{{ forloop.counter0 }}">{{ label }}</button>
  {% endfor %}
{% endblock %}
