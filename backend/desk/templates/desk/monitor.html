{% load i18n static %}
<section
  id="monitor"
  aria-label="{% translate 'Alarm' %}"
  data-alarm-url="{% url 'admin:alarm' %}"
  data-probe-url="{% url 'admin:jsi18n' %}"
  data-updated-text="{% translate 'Last updated' %}"
  data-checked-text="{% translate 'Alarm checked' %}"
  data-title-text="{% translate 'ALARM' %}"
  data-action-failure-text="{% translate 'The server did not answer. Check the row before you try again.' %}"
>
  <p id="monitor-alarm" role="alert"></p>
  <p id="monitor-failure" role="alert" hidden>
    <strong>{% translate "Cannot refresh." %}</strong>
    <span id="monitor-unreachable">{% translate "New rescue requests will not appear. Check the connection." %}</span>
    <span id="monitor-signed-out">
      {% translate "Your session has ended." %}
      <a href="{% url 'admin:login' %}?next={% url 'admin:index' %}" target="_blank">{% translate "Sign in again" %}</a>
    </span>
  </p>
  <noscript>{% translate "The alarm and the buttons need JavaScript." %}</noscript>
  <button id="monitor-sound" type="button" hidden>{% translate "Alarm sound is off. Turn it on" %}</button>
  <p id="monitor-time">{% translate "Checking for rescue requests…" %}</p>
</section>

<ul id="toasts" aria-live="polite"></ul>

<dialog id="confirmation" aria-labelledby="confirmation-question">
  <form method="dialog">
    <h2 id="confirmation-question"></h2>
    <p id="confirmation-selection"></p>
    <label id="confirmation-clearing">
      <input type="checkbox" name="clear_warning" checked>
      {% translate "Also clear the warning to drivers" %}
    </label>
    <div class="dialog-buttons">
      <button class="action" value="" autofocus>{% translate "Back" %}</button>
      <button class="action action--primary" value="confirm">{% translate "Confirm" %}</button>
    </div>
  </form>
</dialog>

<script type="module" src="{% static 'desk/monitor.js' %}"></script>
