{% extends "admin/object_history.html" %}
{% load i18n %}

{% block content %}
  <div id="content-main">
    <div id="change-history" class="module">
      <table>
        <thead>
          <tr>
            <th scope="col">{% translate "Time" %}</th>
            <th scope="col">{% translate "Source or user" %}</th>
            <th scope="col">{% translate "Change" %}</th>
          </tr>
        </thead>
        <tbody>
          {% for change in object.changes.all %}
            <tr>
              <th scope="row">{{ change.changed_at|date:"DATETIME_FORMAT" }}</th>
              <td>{{ change.author }}</td>
              <td>
                {% for label, old_value, new_value in change.format_values %}
                  <div>
                    {{ label|capfirst }}: {% if old_value %}{{ old_value }} →{% endif %}
                    <strong>{{ new_value|default:"–" }}</strong>
                  </div>
                {% endfor %}
              </td>
            </tr>
          {% endfor %}
          {% with first_change=object.changes.last %}
            {# What precedes the event's own history is only in the admin's log. #}
            {% for entry in action_list reversed %}
              {% if not first_change or entry.action_time < first_change.changed_at %}
                <tr>
                  <th scope="row">{{ entry.action_time|date:"DATETIME_FORMAT" }}</th>
                  <td>{{ entry.user.get_username }}</td>
                  <td>{{ entry.get_change_message }}</td>
                </tr>
              {% endif %}
            {% endfor %}
          {% endwith %}
        </tbody>
      </table>
    </div>
  </div>
{% endblock %}
